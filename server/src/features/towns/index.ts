import type {Language} from '#contract/common/wording';
import {TOWN_NOT_CHOSEN} from '#contract/profile/rules';
import {invalidField} from '../../services/refusal.ts';
import {searchKey} from './searchKey.ts';
import list from './towns.json' with {type: 'json'};

export interface Town {
  /** The GeoNames id. */
  id: string;
  name: string;
  /** ISO 3166 code. */
  country: string;
  /** The voivodeship in Poland and the state in the USA; empty elsewhere. */
  region: string;
  lat: number;
  lng: number;
  population: number;
}

interface Entry {
  town: Town;
  key: string;
  /** Other spellings and city districts, each between bars. */
  otherKeys: string;
}

const SUGGESTIONS = 10;

function entryOf(row: string): Entry {
  const [id = '', name = '', country = '', region = '', lat, lng, population, key = '', others] =
    row.split(';');
  const figures = {lat: Number(lat), lng: Number(lng), population: Number(population)};
  return {town: {id, name, country, region, ...figures}, key, otherKeys: `|${others}|`};
}

const entries = list.towns.map(entryOf);
const towns = entries.map(entry => entry.town);
const byId = new Map(towns.map(town => [town.id, town]));

export function townById(id: string): Town | undefined {
  return byId.get(id);
}

export function requireTown(cityId: string): Town {
  const town = byId.get(cityId);
  if (!town) throw invalidField('cityId', TOWN_NOT_CHOSEN);
  return town;
}

/** Poland first and then the world, each from the most populous down. */
export function allTowns(): readonly Town[] {
  return towns;
}

/** How strongly a match counts against a town's population; 0 for no match. */
function matcher(key: string): (entry: Entry) => number {
  const [laterWord, otherStart, otherWhole] = [` ${key}`, `|${key}`, `|${key}|`];
  return entry => {
    if (entry.key.startsWith(key)) return entry.key === key ? 1000 : 1;
    if (entry.otherKeys.includes(otherStart)) {
      return entry.otherKeys.includes(otherWhole) ? 0.5 : 0.002;
    }
    return entry.key.includes(laterWord) ? 0.1 : 0;
  };
}

/** The likeliest towns for what has been typed so far, with Poland well ahead of the world. */
export function searchTowns(typed: string): Town[] {
  const key = searchKey(typed);
  if (!key) return towns.slice(0, SUGGESTIONS);
  const strengthOf = matcher(key);
  const matches = [];
  for (const entry of entries) {
    const strength = strengthOf(entry);
    if (strength === 0) continue;
    const {town} = entry;
    const weight = strength * Math.max(town.population, 500) * (town.country === 'PL' ? 200 : 1);
    matches.push({town, weight});
  }
  matches.sort((a, b) => b.weight - a.weight);
  return matches.slice(0, SUGGESTIONS).map(match => match.town);
}

const countryNames = {
  en: new Intl.DisplayNames('en', {type: 'region'}),
  pl: new Intl.DisplayNames('pl', {type: 'region'}),
};

/** What tells a town from its namesakes: the voivodeship at home, the country abroad. */
export function regionLabel({country, region}: Town, language: Language): string {
  if (country === 'PL') return region;
  return [region, countryNames[language].of(country)].filter(Boolean).join(', ');
}
