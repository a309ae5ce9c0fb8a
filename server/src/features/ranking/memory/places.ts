import {EARTH_RADIUS_KM, kmOfChord, townById, unitVector, type Point} from '../../towns/index.ts';

export interface Area {
  centre: Point;
  km: number;
}

export interface Home extends Point {
  cityId: string;
}

// Members stand at their town's centre, so distance is worked out per town and never per member.
// Towns are numbered as they are first met.
const numbers = new Map<string, number>();
const vectors: number[] = [];
const countries: (string | null)[] = [];

/** A map cell is about 55 km each way in Poland. Smaller ones leave more slots empty. */
const CELL_DEGREES = {lat: 0.5, lng: 0.8};
const cellNumbers = new Map<string, number>();
const cellOfTown: number[] = [];

function cellNumber({lat, lng}: Point): number {
  const key = `${Math.floor(lat / CELL_DEGREES.lat)} ${Math.floor(lng / CELL_DEGREES.lng)}`;
  if (!cellNumbers.has(key)) cellNumbers.set(key, cellNumbers.size);
  return cellNumbers.get(key)!;
}

export function cellOf(town: number): number {
  return cellOfTown[town]!;
}

export function countryOf(town: number): string | null {
  return countries[town] ?? null;
}

export function townNumber({cityId, lat, lng}: Home): number {
  let number = numbers.get(cityId);
  if (number === undefined) {
    number = numbers.size;
    numbers.set(cityId, number);
    vectors.push(...unitVector({lat, lng}));
    countries.push(townById(cityId)?.country ?? null);
    cellOfTown.push(cellNumber({lat, lng}));
  }
  return number;
}

function squaredChord(town: number, x: number, y: number, z: number): number {
  const at = town * 3;
  const dx = vectors[at]! - x;
  const dy = vectors[at + 1]! - y;
  const dz = vectors[at + 2]! - z;
  return dx * dx + dy * dy + dz * dz;
}

export function kmBetween(from: number, to: number): number {
  const at = from * 3;
  const chord = Math.sqrt(squaredChord(to, vectors[at]!, vectors[at + 1]!, vectors[at + 2]!));
  return kmOfChord(chord);
}

/** Each holds 1 at the numbers that it is true of. */
export interface Reach {
  townsInside: Uint8Array;
  cellsWithTownInside: Uint8Array;
  cellsWithTownOutside: Uint8Array;
}

/** The towns in both the area and the country. Null is everywhere. */
export function reachOf(area: Area | null, country: string | null): Reach {
  const townsInside = new Uint8Array(numbers.size);
  const cellsWithTownInside = new Uint8Array(cellNumbers.size);
  const cellsWithTownOutside = new Uint8Array(cellNumbers.size);
  if (area || country) {
    const [x, y, z] = unitVector(area?.centre ?? {lat: 0, lng: 0});
    const limit = area ? (2 * Math.sin(area.km / (2 * EARTH_RADIUS_KM))) ** 2 : Infinity;
    for (let town = 0; town < townsInside.length; town++) {
      const isInside =
        squaredChord(town, x, y, z) <= limit && (!country || countries[town] === country);
      townsInside[town] = Number(isInside);
      (isInside ? cellsWithTownInside : cellsWithTownOutside)[cellOf(town)] = 1;
    }
  } else {
    townsInside.fill(1);
    cellsWithTownInside.fill(1);
  }
  return {townsInside, cellsWithTownInside, cellsWithTownOutside};
}
