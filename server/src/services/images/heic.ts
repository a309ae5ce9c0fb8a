import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {crc32, deflateSync} from 'node:zlib';
import sharp from 'sharp';
import {PHOTO_FULL_EDGE} from '#contract/photos/limits';
import type {ImageHeader} from './inspect.ts';

const PNG_HEADER_BYTES = 33;
const WASM_PAGE_BYTES = 65_536;

/** sharp cannot be told the profile of raw pixels, but it honours one inside a PNG. */
function withColourProfile(png: Buffer, profile: Uint8Array): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

interface Plane {
  data: Uint8Array;
  width: number;
  height: number;
  stride: number;
}

/** The part that we use. The published types describe the C functions, not these bindings. */
interface Libheif {
  heif_colorspace_RGB: unknown;
  heif_chroma_interleaved_RGB: unknown;
  heif_chroma_interleaved_RGBA: unknown;
  heif_context_alloc(): unknown;
  heif_context_read_from_memory(context: unknown, bytes: Uint8Array): unknown;
  heif_js_context_get_primary_image_handle(context: unknown): unknown;
  heif_js_decode_image2(handle: unknown, space: unknown, chroma: unknown): {channels?: Plane[]};
}

interface Heap {
  buffer: ArrayBuffer;
  grow(pages: number): number;
}

// Node's types leave it to the browser's.
declare const WebAssembly: {
  Module: new (binary: Uint8Array) => object;
  Instance: new (module: object, imports: object) => {exports: object};
  Memory: new () => Heap;
};

/** Its heap stops at `maxBytes`, so a file whose header understates its picture fails to decode. */
function loadLibheif(maxBytes: number): Libheif {
  const require = createRequire(import.meta.url);
  const binary = readFileSync(require.resolve('libheif-js/libheif-wasm/libheif.wasm'));
  const create = require('libheif-js/libheif-wasm/libheif.js') as (options: object) => Libheif;
  return create({
    instantiateWasm(imports: object, ready: (instance: object) => void) {
      const instance = new WebAssembly.Instance(new WebAssembly.Module(binary), imports);
      const heap = Object.values(instance.exports).find(
        one => one instanceof WebAssembly.Memory,
      ) as Heap;
      const grow = heap.grow.bind(heap);
      heap.grow = pages => {
        if (heap.buffer.byteLength + pages * WASM_PAGE_BYTES > maxBytes) throw new RangeError();
        return grow(pages);
      };
      ready(instance);
      return instance.exports;
    },
  });
}

/** The pixels stay in the decoder's heap, since a copy would nearly double the memory. */
function pixelsOf(bytes: Uint8Array, {hasAlpha, memoryBytes}: ImageHeader) {
  const heif = loadLibheif(memoryBytes - bytes.length);
  const context = heif.heif_context_alloc();
  heif.heif_context_read_from_memory(context, bytes);
  const [plane] =
    heif.heif_js_decode_image2(
      heif.heif_js_context_get_primary_image_handle(context),
      heif.heif_colorspace_RGB,
      hasAlpha ? heif.heif_chroma_interleaved_RGBA : heif.heif_chroma_interleaved_RGB,
    ).channels ?? [];
  if (!plane) throw new Error('The file holds no image that can be decoded');

  const {data, width, height, stride} = plane;
  const channels = hasAlpha ? 4 : 3;
  const rowBytes = width * channels;
  // Rows are padded, which sharp does not expect.
  for (let row = 1; row < height; row++)
    data.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);
  return {data: data.subarray(0, height * rowBytes), raw: {width, height, channels} as const};
}

/** The decoder has already turned the pixels upright, so the result carries no orientation. */
export async function heicToPng(bytes: Uint8Array, header: ImageHeader): Promise<Buffer> {
  const {data, raw} = pixelsOf(bytes, header);
  const png = await sharp(data, {raw})
    .resize(PHOTO_FULL_EDGE, PHOTO_FULL_EDGE, {fit: 'inside', withoutEnlargement: true})
    .png({compressionLevel: 0})
    .toBuffer();
  return header.colourProfile ? withColourProfile(png, header.colourProfile) : png;
}
