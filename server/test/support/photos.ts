import sharp from 'sharp';
import {getPhotoFile, uploadPhoto} from '#contract/photos/endpoints';
import {PHOTO_SIZES, type PhotoView} from '#contract/photos/views';
import type {Actor} from '../../inProcess/actor.ts';
import type {Input} from '../../inProcess/client.ts';
import {mediaStore} from '../../src/services/media/index.ts';
import type {World} from './world.ts';

/** A small JPEG of a head and shoulders. */
export function portrait(): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="300">
    <rect width="240" height="300" fill="#dce6d8"/>
    <circle cx="110" cy="115" r="60" fill="#e0b394"/>
    <ellipse cx="125" cy="300" rx="105" ry="110" fill="#8e2c48"/></svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

export async function upload(actor: Actor, file?: Buffer): Promise<PhotoView> {
  return actor.call(uploadPhoto, {file: file ?? (await portrait())});
}

/** The call that a photo's signed URL stands for. */
export function fileCall(
  signedUrl: string,
): Required<Pick<Input<typeof getPhotoFile>, 'params' | 'query'>> {
  const {pathname, searchParams} = new URL(signedUrl, 'http://localhost');
  const [id = '', size] = pathname.split('/').slice(-2);
  return {
    params: {id, size: PHOTO_SIZES.find(name => name === size)!},
    query: {expires: searchParams.get('expires'), signature: searchParams.get('signature')!},
  };
}

export function storedKeys(world: World): Promise<string[]> {
  return Array.fromAsync(world.deps.use(mediaStore).keys('photos/'));
}
