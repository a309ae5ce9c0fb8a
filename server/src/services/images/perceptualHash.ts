export const SAMPLE_EDGE = 32;
const FREQUENCIES = [1, 2, 3, 4, 5, 6, 7, 8];

function cosineTerm(samples: number[], frequency: number): number {
  const step = (Math.PI * frequency) / SAMPLE_EDGE;
  return samples.reduce((sum, sample, at) => sum + sample * Math.cos(step * (at + 0.5)), 0);
}

/**
 * Each of 64 bits says whether one low frequency of the picture is above their median, which
 * resizing, recompression and changes of brightness barely move. Signed, to fit a SQL `bigint`.
 */
export function perceptualHash(rgba: Uint8Array): bigint {
  const rows = Array.from({length: SAMPLE_EDGE}, (_row, y) =>
    Array.from({length: SAMPLE_EDGE}, (_column, x) => {
      const at = 4 * (y * SAMPLE_EDGE + x);
      const [red = 0, green = 0, blue = 0] = rgba.subarray(at, at + 3);
      return 0.299 * red + 0.587 * green + 0.114 * blue;
    }),
  );
  const terms = FREQUENCIES.flatMap(across => {
    const column = rows.map(row => cosineTerm(row, across));
    return FREQUENCIES.map(down => cosineTerm(column, down));
  });
  const median = terms.toSorted((a, b) => a - b)[terms.length / 2] ?? 0;
  const bits = terms.reduce((hash, term) => (hash << 1n) | (term >= median ? 1n : 0n), 0n);
  return BigInt.asIntN(64, bits);
}
