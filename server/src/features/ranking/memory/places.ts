interface Point {
  lat: number;
  lng: number;
}

export interface Area {
  centre: Point;
  km: number;
}

const EARTH_RADIUS_KM = 6371;
/** In degrees: about 28 km each way in Poland. */
const CELL = {lat: 0.25, lng: 0.4};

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
const cells: number[] = [];

export function townNumber({cityId, lat, lng}: Home): number {
  let number = numbers.get(cityId);
  if (number === undefined) {
    number = numbers.size;
    numbers.set(cityId, number);
    vectors.push(...unitVector({lat, lng}));
    cells.push(Math.floor((lat + 90) / CELL.lat) * 1000 + Math.floor((lng + 180) / CELL.lng));
  }
  return number;
}

/** The map cell that a town lies in. */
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
  /** The cells with such a town. */
  cells: Set<number>;
}

export function reachOf(area: Area): Reach {
  const [x, y, z] = unitVector(area.centre);
  const limit = (2 * Math.sin(area.km / (2 * EARTH_RADIUS_KM))) ** 2;
  const reach = {towns: new Uint8Array(cells.length), cells: new Set<number>()};
  for (let town = 0; town < cells.length; town++) {
    if (squaredChord(town, x, y, z) > limit) continue;
    reach.towns[town] = 1;
    reach.cells.add(cellOf(town));
  }
  return reach;
}
