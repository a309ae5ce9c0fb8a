import sharp from 'sharp';
import {PHOTO_MAX_PIXELS} from '#contract/photos/limits';
import {DECODING_BUDGET_BYTES, decodingBytes} from './memory.ts';

export type ImageProblem = 'not_an_image' | 'too_many_pixels' | 'damaged_image';

export interface ImageHeader {
  isHeic: boolean;
  hasAlpha: boolean;
  colourProfile: Uint8Array | undefined;
  /** What decoding it may take. */
  memoryBytes: number;
}

// JPEG, PNG, WebP, and the container of AVIF and HEIC. sharp would also parse SVG and TIFF.
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(avi[fs]|he[iv][cx]|m[is]f1))/s;

/** Reads the header only, so a refusal does not wait for other members' photos. */
export async function inspectImage(
  bytes: Uint8Array,
): Promise<ImageHeader | {problem: ImageProblem}> {
  if (!SIGNATURES.test(String.fromCharCode(...bytes.subarray(0, 12)))) {
    return {problem: 'not_an_image'};
  }
  const metadata = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(() => null);
  if (!metadata) return {problem: 'damaged_image'};
  if (metadata.width * metadata.height > PHOTO_MAX_PIXELS) return {problem: 'too_many_pixels'};
  const memoryBytes = decodingBytes(metadata, bytes.length);
  if (memoryBytes > DECODING_BUDGET_BYTES) return {problem: 'too_many_pixels'};
  const {compression, hasAlpha, icc} = metadata;
  return {isHeic: compression === 'hevc', hasAlpha, colourProfile: icc, memoryBytes};
}
