/** What filters and deal-breakers know of a height, in centimetres. */
// prettier-ignore
export const HEIGHT_RANGES = [
  'under_155', '155_159', '160_164', '165_169', '170_174',
  '175_179', '180_184', '185_189', '190_194', 'from_195',
] as const;
export type HeightRange = (typeof HEIGHT_RANGES)[number];

const SECOND_RANGE_FROM_CM = 155;
const RANGE_CM = 5;

export function heightRangeOf(heightCm: number | null | undefined): HeightRange | null {
  if (!heightCm) return null;
  const place = 1 + Math.floor((heightCm - SECOND_RANGE_FROM_CM) / RANGE_CM);
  return HEIGHT_RANGES[Math.min(Math.max(place, 0), HEIGHT_RANGES.length - 1)]!;
}
