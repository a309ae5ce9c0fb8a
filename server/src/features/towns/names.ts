import {allTowns, type Town} from './towns.ts';

/** One of the names by which a town is found. */
interface Name {
  /** A `searchKey` without its spaces. */
  key: string;
  town: Town;
  kind: keyof typeof STRENGTHS;
}

const HOME_ADVANTAGE = 200;
const CITY_POPULATION = 100_000;
const SMALLEST_POPULATION = 500;

/** How strongly a name counts against its town's population, typed whole and only begun. */
const STRENGTHS = {
  own: {whole: 10_000, begun: 1},
  ownOfSmallTownAbroad: {whole: 1000, begun: 1},
  laterWords: {whole: 0.1, begun: 0.1},
  district: {whole: 1, begun: 0.002},
  other: {whole: 1, begun: 0.002},
  // "Geneva" means Genève, though a small town in Illinois has that very name.
  otherAbroad: {whole: 200, begun: 0.002},
};

/** Names are filed by this many first letters, so a search reads one drawer and never the list. */
export const FILED_LETTERS = 3;

/** A drawer is in the list's order, so those left out are small and appear with the next letter. */
const BEGUN_MAX = 200;

let drawers: Map<string, Name[]> | undefined;

function fileNames(): Map<string, Name[]> {
  const filed = new Map<string, Name[]>();
  const file = (name: Name, letters = FILED_LETTERS) => {
    const label = name.key.slice(0, letters);
    const drawer = filed.get(label);
    if (!drawer) filed.set(label, [name]);
    else if (label.length === FILED_LETTERS || label === name.key || drawer.length < BEGUN_MAX)
      drawer.push(name);
  };
  for (const town of allTowns()) {
    const isKnown = town.country === 'PL' || town.population >= CITY_POPULATION;
    for (const ownKey of town.ownKeys.split('|')) {
      const words = ownKey.split(' ');
      const name: Name = {
        key: words.join(''),
        town,
        kind: isKnown ? 'own' : 'ownOfSmallTownAbroad',
      };
      // One or two letters suggest only the towns whose own name begins so.
      for (let letters = 1; letters <= FILED_LETTERS; letters++) file(name, letters);
      for (let first = 1; first < words.length; first++)
        file({key: words.slice(first).join(''), town, kind: 'laterWords'});
    }
    for (const key of town.otherKeys.split('|')) {
      // A very short one is more often the beginning of another name.
      const kind = town.country !== 'PL' && key.length > FILED_LETTERS ? 'otherAbroad' : 'other';
      if (key) file({key, town, kind});
    }
    for (const key of town.districtKeys.split('|')) if (key) file({key, town, kind: 'district'});
  }
  return filed;
}

function drawerOf(key: string): Name[] {
  drawers ??= fileNames();
  return drawers.get(key.slice(0, FILED_LETTERS)) ?? [];
}

/** Poland is well ahead of the world. */
function prominenceOf({population, country}: Town): number {
  return Math.max(population, SMALLEST_POPULATION) * (country === 'PL' ? HOME_ADVANTAGE : 1);
}

/** Reports a town, and how likely it is meant, for each of its names that begins with the key. */
export function forEachNamed(
  key: string,
  report: (town: Town, weight: number, isWhole: boolean) => void,
): void {
  let begun = 0;
  for (const {key: name, town, kind} of drawerOf(key)) {
    const isWhole = name === key;
    if (!isWhole && (begun === BEGUN_MAX || !name.startsWith(key))) continue;
    if (!isWhole) begun++;
    report(town, prominenceOf(town) * STRENGTHS[kind][isWhole ? 'whole' : 'begun'], isWhole);
  }
}

export function isWholeName(key: string): boolean {
  return drawerOf(key).some(name => name.key === key);
}

const LONGEST_ENDING = 3;

/** How many letters of the name its inflected form lacks; Infinity if it is no form of it. */
function lettersLost(form: string, name = ''): number {
  let stem = 0;
  while (stem < name.length && form[stem] === name[stem]) stem++;
  const isForm =
    stem >= FILED_LETTERS && Math.max(form.length, name.length) - stem <= LONGEST_ENDING;
  return isForm ? name.length - stem : Infinity;
}

/** The town that Polish words name in any grammatical case: "Krakowa", "Nowym Sączem". */
export function townInflectedAs(words: string[]): Town | undefined {
  let best: {town?: Town; weight: number} = {weight: 0};
  for (const {town, kind} of drawerOf(words[0] ?? '')) {
    if (kind !== 'own') continue;
    const name = town.ownKeys.slice(town.ownKeys.indexOf('|') + 1).split(' ');
    const lost = words.reduce((sum, word, at) => sum + lettersLost(word, name[at]), 0);
    const weight = prominenceOf(town) / 10 ** lost;
    if (weight > best.weight) best = {town, weight};
  }
  return best.town;
}
