import {encode as encodeBlurhash} from 'blurhash';
import sharp, {type Sharp} from 'sharp';
import {regionOf, type Crop} from '#contract/photos/crop';
import {
  CARD_MAX_BYTES,
  PHOTO_ASPECT,
  PHOTO_FULL_EDGE,
  PHOTO_MAX_PIXELS,
} from '#contract/photos/limits';
import type {PhotoSize} from '#contract/photos/views';
import type {ImageHeader, ImageProblem} from './inspect.ts';
import {perceptualHash, SAMPLE_EDGE} from './perceptualHash.ts';

export const WORKER_URL = import.meta.url;

// The cache would keep decoded pictures alive, and no picture comes twice.
sharp.cache(false);

export interface RenderTask extends ImageHeader {
  bytes: Uint8Array;
}

export interface ProcessedImage {
  files: Record<PhotoSize, Uint8Array>;
  blurhash: string;
  perceptualHash: bigint;
}

const THUMB_EDGE = 192;
const EFFORT = 2;

/** Tried in turn. The last one fits the budget even for pure noise. */
const CARD_STEPS = [
  {width: 640, quality: 72},
  {width: 600, quality: 50},
  {width: 480, quality: 42},
  {width: 360, quality: 35},
  {width: 200, quality: 30},
];

async function decode(task: RenderTask) {
  // The HEIC decoder is large, and most workers never need it.
  const input = task.isHeic
    ? await (await import('./heic.ts')).heicToPng(task.bytes, task)
    : task.bytes;
  return sharp(input, {autoOrient: true, failOn: 'error', limitInputPixels: PHOTO_MAX_PIXELS})
    .resize(PHOTO_FULL_EDGE, PHOTO_FULL_EDGE, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: '#ffffff'})
    .toColourspace('srgb')
    .raw({depth: 'uchar'})
    .toBuffer({resolveWithObject: true});
}

async function cardOf(picture: Sharp): Promise<Buffer> {
  let card: Buffer = Buffer.alloc(0);
  for (const {width, quality} of CARD_STEPS) {
    card = await picture
      .clone()
      .resize(width, width / PHOTO_ASPECT, {withoutEnlargement: true})
      .webp({quality, effort: EFFORT})
      .toBuffer();
    if (card.length <= CARD_MAX_BYTES) break;
  }
  return card;
}

export type SmallSizes = Record<'card' | 'thumb', Uint8Array>;

async function smallSizesOf(picture: Sharp): Promise<SmallSizes> {
  const card = await cardOf(picture);
  // In a portrait the face is nearer the top.
  const thumb = await sharp(card)
    .resize(THUMB_EDGE, THUMB_EDGE, {position: 'top', withoutEnlargement: true})
    .webp({quality: 75, effort: EFFORT})
    .toBuffer();
  return {card, thumb};
}

export async function renderCrop({
  full,
  crop,
}: {
  full: Uint8Array;
  crop: Crop;
}): Promise<SmallSizes> {
  const picture = sharp(full);
  return smallSizesOf(picture.extract(regionOf(await picture.metadata(), crop)));
}

/** Every size is made from bare pixels, so no metadata can reach it. */
async function render(task: RenderTask): Promise<ProcessedImage | {problem: ImageProblem}> {
  const decoded = await decode(task).catch(() => null);
  if (!decoded) return {problem: 'damaged_image'};
  const {width, height, channels} = decoded.info;
  const picture = sharp(decoded.data, {raw: {width, height, channels}});

  const full = await picture.clone().webp({quality: 80, effort: EFFORT}).toBuffer();
  const {card, thumb} = await smallSizesOf(picture);
  const sample = await picture
    .resize(SAMPLE_EDGE, SAMPLE_EDGE, {fit: 'fill'})
    .ensureAlpha()
    .raw()
    .toBuffer();

  return {
    files: {full, card, thumb},
    blurhash: encodeBlurhash(new Uint8ClampedArray(sample), SAMPLE_EDGE, SAMPLE_EDGE, 3, 4),
    perceptualHash: perceptualHash(sample),
  };
}

/** Runs in the decoder's process, which gives its memory back before the next picture is admitted. */
export default function renderAndRelease(task: RenderTask): ReturnType<typeof render> {
  // What the pipe left behind, of this file and the last.
  globalThis.gc?.();
  return render(task).finally(() => globalThis.gc?.({execution: 'async'}));
}
