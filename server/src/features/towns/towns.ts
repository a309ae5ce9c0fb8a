import {TOWN_NOT_CHOSEN} from '#contract/profile/rules';
import {invalidField} from '../../services/refusal.ts';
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
  /** The `searchKey` of its name. */
  key: string;
  /** Those of its other spellings and its districts, with a bar between them. */
  otherKeys: string;
}

function townOf(row: string): Town {
  const [id = '', name = '', country = '', region = '', lat, lng, population, ...keys] =
    row.split(';');
  const [key = '', otherKeys = ''] = keys;
  const figures = {lat: Number(lat), lng: Number(lng), population: Number(population)};
  return {id, name, country, region, ...figures, key, otherKeys};
}

const towns = list.towns.map(townOf);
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
