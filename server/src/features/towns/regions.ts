import {LANGUAGES, type Language} from '#contract/common/wording';
import {searchKey} from './searchKey.ts';
import type {Town} from './towns.ts';

const countryNames = Object.fromEntries(
  [...LANGUAGES, 'uk', 'ru'].map(language => [
    language,
    new Intl.DisplayNames(language, {type: 'region'}),
  ]),
) as Record<Language, Intl.DisplayNames>;

/** What people call a country, besides its official names. */
const COUNTRY_NICKNAMES: Record<string, string> = {
  GB: 'UK Great Britain England Scotland Wales Northern Ireland Anglia Szkocja Walia Irlandia Północna',
  US: 'USA America Ameryka США',
  NL: 'Holland Holandia Niderlandy Nederland',
  DE: 'Deutschland',
  CZ: 'Czech Republic Česko',
  AE: 'UAE ZEA',
  ES: 'España',
  IT: 'Italia',
  CH: 'Schweiz Suisse',
  AT: 'Österreich',
  NO: 'Norge',
  SE: 'Sverige',
  TR: 'Turkey',
};

// prettier-ignore
const STATES: Record<string, string> = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California Kalifornia',
  CO: 'Colorado Kolorado', CT: 'Connecticut', DE: 'Delaware', FL: 'Florida Floryda', GA: 'Georgia',
  HI: 'Hawaii Hawaje', ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas',
  KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine', MD: 'Maryland', MA: 'Massachusetts', MI: 'Michigan',
  MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri', MT: 'Montana', NE: 'Nebraska', NV: 'Nevada',
  NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico', NY: 'New York', NC: 'North Carolina',
  ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma', OR: 'Oregon', PA: 'Pennsylvania Pensylwania',
  RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota', TN: 'Tennessee', TX: 'Texas Teksas',
  UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington', WV: 'West Virginia', WI: 'Wisconsin',
  WY: 'Wyoming',
};

// Asking Intl for a name is slow, so it is asked once for each region.
const wordsByCountry = new Map<string, Map<string, string>>();

/** The words for a town's region and country, each after a space. */
export function regionWordsOf({country, region}: Town): string {
  let regions = wordsByCountry.get(country);
  if (!regions) wordsByCountry.set(country, (regions = new Map<string, string>()));
  let words = regions.get(region);
  if (words === undefined) {
    const state = country === 'US' ? STATES[region.slice(0, 2)] : '';
    const official = Object.values(countryNames).map(names => names.of(country));
    const names = [region, state, country, COUNTRY_NICKNAMES[country], ...official];
    regions.set(region, (words = ` ${searchKey(names.join(' '))}`));
  }
  return words;
}

/** What tells a town from its namesakes: the voivodeship at home, the country abroad. */
export function regionLabel({country, region}: Town, language: Language): string {
  if (country === 'PL') return region;
  return [region, countryNames[language].of(country)].filter(Boolean).join(', ');
}
