import {DAY_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {photoErrors} from '#contract/photos/endpoints';
import {NEWCOMER_UPLOADS_PER_DAY, UPLOADS_PER_DAY} from '#contract/photos/limits';
import {PHOTO_SIZES, type PhotoView} from '#contract/photos/views';
import type {Deps} from '../../services/deps.ts';
import {processImage, type ProcessedImage} from '../../services/images/index.ts';
import {mediaStore} from '../../services/media/index.ts';
import {limitRate} from '../../services/rateLimit.ts';
import {Refusal} from '../../services/refusal.ts';
import {eraseLater, photoKey} from './files.ts';
import {hashAsBits, markLookalikes} from './lookalikes.ts';
import {presentPrivatePhoto} from './signedUrls.ts';

/** Counts one upload, be it a photo or a selfie. */
export async function limitUploads(deps: Deps, userId: string): Promise<void> {
  const approved = await deps.db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', userId)
    .where('firstApprovedAt', 'is not', null)
    .executeTakeFirst();
  const max = approved ? UPLOADS_PER_DAY : NEWCOMER_UPLOADS_PER_DAY;
  await limitRate(deps, {name: 'photo-upload', max, windowMs: DAY_MS}, userId);
}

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
  const bits = hashAsBits(perceptualHash);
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
  return presentPrivatePhoto(deps, photo);
}
