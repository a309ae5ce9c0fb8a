import {allTowns} from '../../towns/index.ts';

export interface Point {
  lat: number;
  lng: number;
}

export interface Area {
  centre: Point;
  km: number;
}

export const EARTH_RADIUS_KM = 6371;

function unitVector({lat, lng}: Point): [number, number, number] {
  const [latitude, longitude] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  const radius = Math.cos(latitude);
  return [radius * Math.cos(longitude), radius * Math.sin(longitude), Math.sin(latitude)];
}

// Members stand at their town's centre, so distance is worked out per town and never per member.
const towns = allTowns();
const vectors = Float64Array.from(towns.flatMap(unitVector));
const cells = Int32Array.from(
  towns,
  ({lat, lng}) => Math.floor(lat + 90) * 361 + Math.floor(lng + 180),
);
const numbers = new Map(towns.map((town, number) => [town.id, number]));

export function townNumber(cityId: string): number {
  const number = numbers.get(cityId);
  if (number === undefined) throw new Error(`Town ${cityId} is missing from the list of towns`);
  return number;
}

/** The map cell, one degree each way, that a town lies in. */
export function cellOf(town: number): number {
  return cells[town]!;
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
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
}

export interface Reach {
  /** 1 at the number of each town inside the area. */
  towns: Uint8Array;
  /** The cells with such a town; null for everywhere. */
  cells: Set<number> | null;
}

const EVERYWHERE: Reach = {towns: new Uint8Array(towns.length).fill(1), cells: null};

export function reachOf(area: Area | null): Reach {
  if (!area) return EVERYWHERE;
  const [x, y, z] = unitVector(area.centre);
  const limit = (2 * Math.sin(area.km / (2 * EARTH_RADIUS_KM))) ** 2;
  const reach = {towns: new Uint8Array(towns.length), cells: new Set<number>()};
  for (let town = 0; town < towns.length; town++) {
    if (squaredChord(town, x, y, z) > limit) continue;
    reach.towns[town] = 1;
    reach.cells.add(cellOf(town));
  }
  return reach;
}
