import {crc32, deflateSync} from 'node:zlib';
import decode from 'heic-decode';
import sharp from 'sharp';
import {PHOTO_FULL_EDGE, PHOTO_MAX_PIXELS} from '#contract/photos/limits';

const PNG_HEADER_BYTES = 33;

/** sharp cannot be told the profile of raw pixels, but it honours one inside a PNG. */
function withColourProfile(png: Buffer, profile: Uint8Array): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

/** What `decode.all` returns; its published types leave out the sizes and `dispose`. */
type HeicImages = {width: number; height: number; decode(): ReturnType<typeof decode>}[] & {
  dispose(): void;
};

async function pixelsOf(bytes: Uint8Array) {
  const images = (await decode.all({buffer: bytes})) as HeicImages;
  try {
    // The header that was inspected describes the primary image, which need not be the first.
    const image = images.find(({width, height}) => width * height <= PHOTO_MAX_PIXELS);
    if (!image) throw new Error('The file holds no image of an acceptable size');
    return await image.decode();
  } finally {
    images.dispose();
  }
}

/** The decoder has already turned the pixels upright, so the result carries no orientation. */
export async function heicToPng(bytes: Uint8Array, profile?: Uint8Array): Promise<Buffer> {
  const {width, height, data} = await pixelsOf(bytes);
  const png = await sharp(data, {raw: {width, height, channels: 4}})
    .resize(PHOTO_FULL_EDGE, PHOTO_FULL_EDGE, {fit: 'inside', withoutEnlargement: true})
    .png({compressionLevel: 0})
    .toBuffer();
  return profile ? withColourProfile(png, profile) : png;
}
