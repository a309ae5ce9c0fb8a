import type {Metadata} from 'sharp';

const MB = 2 ** 20;

/** What all decodes together may take. With the uploads that wait, it keeps a server under 1 GB. */
export const DECODING_BUDGET_BYTES = 500 * MB;

/** The scaled-down picture and its encoders. */
const RENDERING_BYTES = 30 * MB;
/** A decoder that streams still holds about this many rows. */
const ROWS_IN_FLIGHT = 1024;

function pixelBytes(header: Metadata): number {
  const {format, width, height, channels, depth, isProgressive, hasAlpha} = header;
  const pixels = width * height;
  const sampleBytes = depth === 'uchar' ? 1 : 2;
  const rows = width * Math.min(height, ROWS_IN_FLIGHT) * channels * sampleBytes;

  if (format === 'jpeg') {
    // A progressive file is held whole, as two-byte coefficients.
    const samples = header.chromaSubsampling === '4:2:0' ? 1.5 : channels;
    return isProgressive ? pixels * samples * 2 : Math.min(rows, 16 * MB);
  }
  if (format === 'png') return 4 * rows + (isProgressive ? pixels * channels * sampleBytes : 0);
  if (format === 'webp') return pixels * 5;
  if (header.compression === 'hevc') {
    // A phone's HEIC takes 8 or 9 bytes a pixel. A camera's richer one gets 16, as far as they fit.
    return Math.max(
      pixels * (6 + 1.6 * sampleBytes + (hasAlpha ? 4 : 0)),
      Math.min(pixels * 16, 280 * MB),
    );
  }
  return pixels * channels * sampleBytes * 5;
}

/** The most memory that decoding this file should take, from measurements of each decoder. */
export function decodingBytes(header: Metadata, fileBytes: number): number {
  // The file is copied on each side of the pipe to the decoder, and the copies linger.
  // A HEIC's estimate is a hard limit on its heap, so it needs less to spare.
  const copies = header.compression === 'hevc' ? 4 : 6;
  return RENDERING_BYTES + copies * fileBytes + pixelBytes(header);
}
