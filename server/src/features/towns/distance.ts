export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;

export function unitVector({lat, lng}: Point): [number, number, number] {
  const [latitude, longitude] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  const radius = Math.cos(latitude);
  return [radius * Math.cos(longitude), radius * Math.sin(longitude), Math.sin(latitude)];
}

/** The way over the surface between two points whose unit vectors are so far apart. */
export function kmOfChord(chord: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord / 2));
}

export function distanceKm(from: Point, to: Point): number {
  const [start, end] = [unitVector(from), unitVector(to)];
  return kmOfChord(Math.hypot(...start.map((value, axis) => value - end[axis]!)));
}
