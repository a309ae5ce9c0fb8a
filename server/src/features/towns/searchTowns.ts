import {flatKm} from './flatDistance.ts';
import {FILED_LETTERS, forEachNamed, isWholeName, townInflectedAs} from './names.ts';
import {regionWordsOf} from './regions.ts';
import {Shortlist, SUGGESTIONS} from './shortlist.ts';
import {allTowns, type Town} from './towns.ts';
import {wordsOf} from './typedWords.ts';

/** "Wieliczka k. Krakowa", "Zarzecze, gm. Nisko", "okolice Poznania". */
const NEAR = /^(?:k|kolo|pod|obok|blisko|ok|okolic[ae]|gm|gmina|pow|powiat|near)$/;

/** What makes some of the words a likelier name than the others. */
const BONUS = {comesFirst: 100, eachWord: 30, eachRegionWord: 1000};

/** Reads every run of the words as a name, and the rest as its region or as unknown. */
function townsAmong(words: string[]): Town[] {
  const [explained, guessed] = [new Shortlist(), new Shortlist()];
  for (let first = 0; first < words.length; first++) {
    for (let end = first + 1; end <= words.length; end++) {
      const key = words.slice(first, end).join('');
      const rest = words.toSpliced(first, end - first).map(word => ` ${word}`);
      if (rest.length > 0 && key.length < FILED_LETTERS && first > 0) continue;
      const bonus = (first === 0 ? BONUS.comesFirst : 1) * BONUS.eachWord ** (end - first);
      forEachNamed(key, (town, weight, isWhole) => {
        // A middle word, or a letter or two, that merely begins some name says too little.
        const isSlight = key.length < FILED_LETTERS || (first > 0 && end < words.length);
        if (isSlight && !isWhole && rest.length > 0) return;
        const known = countIn(regionWordsOf(town), rest);
        if (key.length < FILED_LETTERS && known < rest.length) return;
        const list = known === rest.length ? explained : guessed;
        list.offer(town, weight * bonus * BONUS.eachRegionWord ** (list === guessed ? known : 0));
      });
    }
  }
  return explained.towns.length > 0 ? explained.towns : guessed.towns;
}

function countIn(text: string, parts: string[]): number {
  return parts.reduce((count, part) => count + Number(text.includes(part)), 0);
}

/** Of the towns with just this name, the nearest to the neighbour first. */
function namesakesNear(words: string[], neighbour: Town): Town[] {
  const nearest = new Shortlist();
  forEachNamed(words.join(''), (town, _, isWhole) => {
    if (isWhole) nearest.offer(town, 1 / (1 + flatKm(neighbour, town)));
  });
  return nearest.towns;
}

/**
 * The likeliest towns for what has been typed so far, which may also hold a postcode, district,
 * region, country or neighbouring town, and words that mean nothing here.
 */
export function searchTowns(typed: string): Town[] {
  if (!typed.trim()) return allTowns().slice(0, SUGGESTIONS);
  const words = wordsOf(typed);
  if (isWholeName(words.join(''))) return townsAmong(words);
  // The last "near" that has something after it, since Koło is a town too.
  const near = words.slice(0, -1).findLastIndex(word => NEAR.test(word));
  const neighbour = townInflectedAs(words.slice(near + 1));
  const name = near >= 0 && neighbour ? words.slice(0, near) : words;

  const namesakes = near > 0 && neighbour ? namesakesNear(name, neighbour) : [];
  const found = namesakes.length > 0 ? namesakes : townsAmong(name);
  // A hamlet that the list lacks is best placed at its neighbour.
  return found.length === 0 && neighbour ? [neighbour] : found;
}
