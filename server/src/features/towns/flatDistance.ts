interface Point {
  lat: number;
  lng: number;
}

const KM_PER_DEGREE = 111.2;

/** As if the earth were flat, which is enough to tell which of some towns is nearest. */
export function flatKm(from: Point, to: Point): number {
  const narrowing = Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, narrowing * (to.lng - from.lng));
}
