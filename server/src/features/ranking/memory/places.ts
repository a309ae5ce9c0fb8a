interface Point {
  lat: number;
  lng: number;
}

export interface Area {
  centre: Point;
  km: number;
}

const EARTH_RADIUS_KM = 6371;

function unitVector({lat, lng}: Point): [number, number, number] {
  const [latitude, longitude] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  const radius = Math.cos(latitude);
  return [radius * Math.cos(longitude), radius * Math.sin(longitude), Math.sin(latitude)];
}

export interface Home extends Point {
  cityId: string;
}

// Members stand at their town's centre, so distance is worked out per town and never per member.
// Towns are numbered as they are first met.
const numbers = new Map<string, number>();
const vectors: number[] = [];

export function townNumber({cityId, lat, lng}: Home): number {
  let number = numbers.get(cityId);
  if (number === undefined) {
    number = numbers.size;
    numbers.set(cityId, number);
    vectors.push(...unitVector({lat, lng}));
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
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
}

/** 1 at the number of each town inside the area; null is everywhere. */
export function townsIn(area: Area | null): Uint8Array {
  const towns = new Uint8Array(numbers.size);
  if (!area) return towns.fill(1);
  const [x, y, z] = unitVector(area.centre);
  const limit = (2 * Math.sin(area.km / (2 * EARTH_RADIUS_KM))) ** 2;
  for (let town = 0; town < towns.length; town++) {
    if (squaredChord(town, x, y, z) <= limit) towns[town] = 1;
  }
  return towns;
}
