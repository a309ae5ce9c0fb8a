import {POLISH_EXONYMS} from '#contract/catalogue/townLabels';
import type {Language} from '#contract/common/wording';
import {searchKey} from './searchKey.ts';
import {allTowns, type Town} from './towns.ts';

interface Entry {
  town: Town;
  /** Empty unless Polish has a name of its own for a city abroad. */
  polishKey: string;
  /** The town's key without its spaces. */
  joinedKey: string;
  /** Each between bars. */
  otherKeys: string;
}

const SUGGESTIONS = 10;
const REGION_WORDS_MAX = 3;

const countryNames = {
  en: new Intl.DisplayNames('en', {type: 'region'}),
  pl: new Intl.DisplayNames('pl', {type: 'region'}),
};

const entries: Entry[] = allTowns().map(town => ({
  town,
  polishKey: searchKey(POLISH_EXONYMS[town.name] ?? ''),
  joinedKey: town.key.replaceAll(' ', ''),
  otherKeys: `|${town.otherKeys}|`,
}));

/** How strongly a match counts against a town's population; 0 for no match. */
function matcher(key: string): (entry: Entry) => number {
  const [laterWord, otherStart, otherWhole] = [` ${key}`, `|${key}`, `|${key}|`];
  const joined = key.replaceAll(' ', '');
  return entry => {
    if (entry.town.key === key || entry.polishKey === key) return 1000;
    if (entry.town.key.startsWith(key) || entry.polishKey.startsWith(key)) return 1;
    if (entry.otherKeys.includes(otherStart)) {
      return entry.otherKeys.includes(otherWhole) ? 0.5 : 0.002;
    }
    if (entry.joinedKey.startsWith(joined)) return 0.2;
    return entry.town.key.includes(laterWord) ? 0.1 : 0;
  };
}

/** The likeliest first, with Poland well ahead of the world. */
function townsNamed(key: string): Town[] {
  const strengthOf = matcher(key);
  const matches = [];
  for (const entry of entries) {
    const strength = strengthOf(entry);
    if (strength === 0) continue;
    const {town} = entry;
    const weight = strength * Math.max(town.population, 500) * (town.country === 'PL' ? 200 : 1);
    matches.push({town, weight});
  }
  return matches.sort((a, b) => b.weight - a.weight).map(match => match.town);
}

function liesIn({country, region}: Town, words: string[]): boolean {
  const names = [region, country, countryNames.en.of(country), countryNames.pl.of(country)];
  const place = ` ${searchKey(names.join(' '))}`;
  return words.every(word => place.includes(` ${word}`));
}

/** The likeliest towns for what has been typed so far, which may end in a region or country. */
export function searchTowns(typed: string): Town[] {
  const words = searchKey(typed)
    .replace(/ wlkp\b/, ' wielkopolsk')
    .replace(/ n /, ' nad ')
    .replace(/ woj(ewodztwo)?\b/, '')
    .split(' ');
  if (!words[0]) return allTowns().slice(0, SUGGESTIONS);

  const shortest = Math.max(1, words.length - REGION_WORDS_MAX);
  for (let length = words.length; length >= shortest; length--) {
    const region = words.slice(length);
    const named = townsNamed(words.slice(0, length).join(' '));
    const found = region.length > 0 ? named.filter(town => liesIn(town, region)) : named;
    if (found.length > 0) return found.slice(0, SUGGESTIONS);
  }
  return [];
}

/** What tells a town from its namesakes: the voivodeship at home, the country abroad. */
export function regionLabel({country, region}: Town, language: Language): string {
  if (country === 'PL') return region;
  return [region, countryNames[language].of(country)].filter(Boolean).join(', ');
}
