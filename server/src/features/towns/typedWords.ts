import {searchKey} from './searchKey.ts';

/** More than any town's name with its region. It bounds the work of a search. */
const WORDS_MAX = 8;

const SPELLED_OUT: [RegExp, string][] = [
  [/ wlkp\b/g, ' wielkopolsk'],
  [/ n /g, ' nad '],
  [/\bbial(?:egostoku|ymstoku|ymstokiem)\b/g, 'bialystok'],
  // House numbers, postcodes and the words that only announce a region.
  [/\S*\d\S*|\bwoj(?:ewodztwo)?\b(?= )| woj(?:ewodztwo)?$|^m st /g, ''],
];

/** The first two digits of the postcodes that belong to one city alone. */
// prettier-ignore
const POSTAL_CITIES: [RegExp, string][] = [
  [/^0[0-4]/, 'warszawa'], [/^10/, 'olsztyn'], [/^15/, 'bialystok'], [/^20/, 'lublin'],
  [/^25/, 'kielce'], [/^3[01]/, 'krakow'], [/^35/, 'rzeszow'], [/^40/, 'katowice'],
  [/^45/, 'opole'], [/^5[0-4]/, 'wroclaw'], [/^6[01]/, 'poznan'], [/^65/, 'zielona gora'],
  [/^7[01]/, 'szczecin'], [/^80/, 'gdansk'], [/^85/, 'bydgoszcz'], [/^9[0-4]/, 'lodz'],
];
const POLISH_POSTCODE = /^\d\d \d{3}$/;

/** The words that may name a place, in the form of a `searchKey`. */
export function wordsOf(typed: string): string[] {
  const key = searchKey(typed);
  const postalCity = POLISH_POSTCODE.test(key) && POSTAL_CITIES.find(([code]) => code.test(key));
  const plain = postalCity
    ? postalCity[1]
    : SPELLED_OUT.reduce((text, [short, long]) => text.replace(short, long), key);
  return plain.split(' ').filter(Boolean).slice(0, WORDS_MAX);
}
