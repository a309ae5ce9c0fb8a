import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {setImmediate} from 'node:timers/promises';
import {crc32} from 'node:zlib';
import sharp, {type Sharp} from 'sharp';
import {expect, test} from 'vitest';
import {CARD_MAX_BYTES} from '#contract/photos/limits';
import {admission} from '../../src/services/admission.ts';
import {heicToPng} from '../../src/services/images/heic.ts';
import {processImage, type ProcessedImage} from '../../src/services/images/index.ts';
import {portrait} from '../support/photos.ts';

const RED = [217, 42, 52];
const WHITE = [255, 255, 255];

function blank(width: number, height: number, background = '#ffffff'): Sharp {
  return sharp({create: {width, height, channels: 4, background}});
}

/** Lying on its side, with the half that belongs at the top on the left. */
async function sideways(): Promise<Sharp> {
  const half = await blank(64, 64, `rgb(${RED.join()})`).png().toBuffer();
  const picture = await blank(128, 64)
    .composite([{input: half, left: 0, top: 0}])
    .png()
    .toBuffer();
  return sharp(picture).removeAlpha();
}

async function processed(bytes: Uint8Array): Promise<ProcessedImage> {
  const result = await processImage(bytes);
  if ('problem' in result) throw new Error(result.problem);
  return result;
}

async function expectColour(file: Uint8Array, top: number, colour: number[], tolerance = 6) {
  const pixel = await sharp(file).extract({left: 32, top, width: 1, height: 1}).raw().toBuffer();
  const distance = Math.max(...colour.map((channel, at) => Math.abs(channel - pixel[at]!)));
  expect(distance, `${[...pixel].join()} for ${colour.join()}`).toBeLessThanOrEqual(tolerance);
}

async function expectUprightAndBare({files}: ProcessedImage) {
  expect(await sharp(files.full).metadata()).toMatchObject({width: 64, height: 128});
  await expectColour(files.full, 32, RED);
  await expectColour(files.full, 96, WHITE);
  for (const file of Object.values(files)) {
    const {format, exif, xmp, icc} = await sharp(file).metadata();
    expect({format, exif, xmp, icc}).toEqual({format: 'webp'});
  }
}

test.for(['jpeg', 'png', 'webp', 'avif'] as const)(
  'a rotated %s in Display P3 with a location comes out upright, in sRGB and bare',
  async format => {
    const file = await (
      await sideways()
    )
      .withMetadata({orientation: 6})
      .withIccProfile('p3')
      .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '50/1 3/1 41/1'}})
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Kraków</x:xmpmeta>')
      .toFormat(format, {quality: 100, effort: 1})
      .toBuffer();
    expect((await sharp(file).metadata()).exif).toBeDefined();
    await expectUprightAndBare(await processed(file));
  },
);

test('so does a HEIC, which is not turned twice', async () => {
  // sharp cannot write HEIC. This is the picture of `sideways`, encoded with libheif.
  const file = readFileSync(new URL('rotated-p3.heic', import.meta.url));
  await expectUprightAndBare(await processed(file));
});

test('a HEIC of 48 megapixels, in tiles as an iPhone makes it, is accepted', async () => {
  const {files} = await processed(readFileSync(new URL('48mp.heic', import.meta.url)));
  expect(await sharp(files.full).metadata()).toMatchObject({width: 1600, height: 1200});
});

test('a HEIC cannot take more memory than its header was admitted for', async () => {
  const file = readFileSync(new URL('48mp.heic', import.meta.url));
  const header = {isHeic: true, hasAlpha: false, colourProfile: undefined, memoryBytes: 50e6};
  await expect(heicToPng(file, header)).rejects.toThrow();
});

test('decodes start in order, as far as they fit the memory and the places', async () => {
  const admit = admission(10, 2);
  const started = [];
  const decodes = [6, 6, 1, 1].map((bytes, at) => {
    const end = Promise.withResolvers<void>();
    const done = admit(bytes, () => (started.push(at), end.promise)).catch(() => {});
    return {...end, done};
  });
  await setImmediate();
  expect(started).toEqual([0]);

  decodes[0].reject(new Error('damaged'));
  await decodes[0].done;
  expect(started).toEqual([0, 1, 2]);

  decodes[2].resolve();
  await decodes[2].done;
  expect(started).toEqual([0, 1, 2, 3]);
});

test('transparency turns white, and CMYK, greyscale and 16 bits turn into sRGB', async () => {
  const clear = await processed(await blank(64, 64, '#00000000').png().toBuffer());
  await expectColour(clear.files.full, 32, WHITE);

  const grey = blank(64, 64, '#d0d0d0').removeAlpha();
  for (const file of [
    grey.clone().withIccProfile('cmyk').toColourspace('cmyk').jpeg(),
    grey.clone().toColourspace('b-w').jpeg(),
    grey.clone().toColourspace('rgb16').png(),
  ]) {
    await expectColour(
      (await processed(await file.toBuffer())).files.full,
      32,
      [208, 208, 208],
      20,
    );
  }
});

test('the largest size is uncropped, and a card keeps to its budget even for noise', async () => {
  const raw = {width: 640, height: 800, channels: 3} as const;
  const noise = randomBytes(640 * 800 * 3).map(byte => (byte < 128 ? 0 : 255));
  const {files} = await processed(await sharp(noise, {raw}).png({compressionLevel: 0}).toBuffer());
  expect(files.card.length).toBeLessThanOrEqual(CARD_MAX_BYTES);

  const wide = await processed(await blank(3200, 2400).jpeg().toBuffer());
  expect(await sharp(wide.files.full).metadata()).toMatchObject({width: 1600, height: 1200});
  expect(await sharp(wide.files.card).metadata()).toMatchObject({width: 640, height: 800});
  await processed(await blank(1, 20_000).png().toBuffer());
});

test('what is not a whole photo of a sensible size is named for what it is', async () => {
  const jpeg = await portrait();
  const giant = await blank(8, 8).png().toBuffer();
  giant.writeUInt32BE(11_000, 16);
  giant.writeUInt32BE(10_001, 20);
  giant.writeUInt32BE(crc32(giant.subarray(12, 29)), 29);
  const heic = readFileSync(new URL('rotated-p3.heic', import.meta.url));

  const problems = [
    [Buffer.alloc(0), 'not_an_image'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'not_an_image'],
    [await blank(8, 8).tiff().toBuffer(), 'not_an_image'],
    [jpeg.subarray(0, 20), 'damaged_image'],
    [jpeg.subarray(0, -600), 'damaged_image'],
    [heic.subarray(0, -60), 'damaged_image'],
    [giant, 'too_many_pixels'],
    [readFileSync(new URL('108mp.heic', import.meta.url)), 'too_many_pixels'],
  ] as const;
  for (const [bytes, problem] of problems) expect(await processImage(bytes)).toEqual({problem});
});

test('the perceptual hash survives resizing and recompression, but tells pictures apart', async () => {
  const original = await portrait();
  const {perceptualHash} = await processed(original);
  async function bitsChangedBy(change: Sharp) {
    const other = await processed(await change.jpeg({quality: 50}).toBuffer());
    return BigInt.asUintN(64, perceptualHash ^ other.perceptualHash)
      .toString(2)
      .replaceAll('0', '').length;
  }
  expect(
    await bitsChangedBy(sharp(original).resize(150).modulate({brightness: 0.9})),
  ).toBeLessThanOrEqual(6);
  expect(await bitsChangedBy(sharp(original).rotate(90))).toBeGreaterThan(20);
});
