import {invalidField} from '../../services/refusal.ts';
import list from './towns.json' with {type: 'json'};

export interface Town {
  /** The GeoNames id. */
  id: string;
  name: string;
  /** ISO 3166 code. */
  country: string;
  /** The voivodeship in Poland, the state in the USA, and for a namesake a larger town nearby. */
  region: string;
  lat: number;
  lng: number;
  population: number;
  /** The `searchKey` of its name and of its Polish name, with a bar between them. */
  ownKeys: string;
  /** Those of its other spellings and abbreviations, without spaces. */
  otherKeys: string;
  /** Those of its districts, without spaces. */
  districtKeys: string;
}

function townOf(row: string): Town {
  const [id = '', name = '', country = '', region = '', lat, lng, population, ...keys] =
    row.split(';');
  const [ownKeys = '', otherKeys = '', districtKeys = ''] = keys;
  return {
    id,
    name,
    country,
    region,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
    ownKeys,
    otherKeys,
    districtKeys,
  };
}

const towns = list.towns.map(townOf);
const byId = new Map(towns.map(town => [town.id, town]));

export function townById(id: string): Town | undefined {
  return byId.get(id);
}

export function requireTown(cityId: string): Town {
  const town = byId.get(cityId);
  if (!town) throw invalidField('cityId', 'profile:townNotChosen');
  return town;
}

/** Poland first and then the world, each from the most populous down. */
export function allTowns(): readonly Town[] {
  return towns;
}
