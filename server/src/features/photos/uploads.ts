import {DAY_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {photoErrors} from '#contract/photos/endpoints';
import {UPLOADS_PER_DAY} from '#contract/photos/limits';
import {PHOTO_SIZES, type PhotoView} from '#contract/photos/views';
import type {Deps} from '../../services/deps.ts';
import {processImage, type ProcessedImage} from '../../services/images/index.ts';
import {mediaStore} from '../../services/media/index.ts';
import type {RateLimit} from '../../services/rateLimit.ts';
import {Refusal} from '../../services/refusal.ts';
import {eraseLater, photoKey} from './files.ts';
import {markLookalikes} from './lookalikes.ts';
import {presentPhoto} from './signedUrls.ts';

export const UPLOAD_RATE: RateLimit = {
  name: 'photo-upload',
  max: UPLOADS_PER_DAY,
  windowMs: DAY_MS,
};

export async function acceptImage(bytes: Uint8Array): Promise<ProcessedImage> {
  const result = await processImage(bytes);
  if ('problem' in result) throw new Refusal(photoErrors[result.problem]);
  return result;
}

/** The row comes first, so that no crash leaves a file that nothing points to. */
export async function storePhoto(
  deps: Deps,
  userId: string,
  {files, blurhash, perceptualHash}: ProcessedImage,
): Promise<PhotoView> {
  const {db, clock} = deps;
  const bits = BigInt.asUintN(64, perceptualHash).toString(2).padStart(64, '0');
  const photo = await db
    .insertInto('photos')
    .values({userId, blurhash, perceptualHash: bits, createdAt: clock.now()})
    .returning(['id', 'blurhash'])
    .executeTakeFirstOrThrow();

  const store = deps.use(mediaStore);
  const writes = PHOTO_SIZES.map(size => store.put(photoKey(photo.id, size), files[size]));
  try {
    await Promise.all([...writes, markLookalikes(db, photo.id)]);
    // The account may have been deleted while the photo was being decoded or written.
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .where('status', '<>', 'deleted')
      .executeTakeFirstOrThrow(() => new Refusal(commonErrors.unauthorized));
  } catch (error) {
    await Promise.allSettled(writes);
    await db.transaction().execute(async tx => {
      await tx.deleteFrom('photos').where('id', '=', photo.id).execute();
      await eraseLater(tx, deps, [photo]);
    });
    throw error;
  }
  return presentPhoto(deps, photo);
}
