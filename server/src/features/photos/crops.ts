import {meChanged} from '#contract/account/me';
import {DAY_MS} from '#contract/common/calendar';
import type {Crop} from '#contract/photos/crop';
import {CROPS_PER_DAY} from '#contract/photos/limits';
import type {PhotoView} from '#contract/photos/views';
import type {Deps} from '../../services/deps.ts';
import {cropImage} from '../../services/images/index.ts';
import {mediaStore} from '../../services/media/index.ts';
import {limitRate} from '../../services/rateLimit.ts';
import {notFound} from '../../services/refusal.ts';
import {photoKey, readPhoto} from './files.ts';
import {presentPrivatePhoto} from './signedUrls.ts';

/** Cuts the small sizes again from the one that moderators see whole, so it needs no review. */
export async function applyCrop(
  deps: Deps,
  userId: string,
  id: string,
  crop: Crop,
): Promise<PhotoView> {
  await deps.db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  await limitRate(deps, {name: 'photo-crop', max: CROPS_PER_DAY, windowMs: DAY_MS}, userId);
  const {card, thumb} = await cropImage(await readPhoto(deps, id, 'full'), crop);

  // The row's lock makes another crop, or the photo's removal, wait until both files are written.
  return deps.db.transaction().execute(async tx => {
    const photo = await tx
      .updateTable('photos')
      .set({crop})
      .where('id', '=', id)
      .returning(['id', 'blurhash', 'crop'])
      .executeTakeFirstOrThrow(notFound);
    const store = deps.use(mediaStore);
    await store.put(photoKey(id, 'card'), card);
    await store.put(photoKey(id, 'thumb'), thumb);
    await deps.events.publish(tx, [userId], meChanged, {});
    return presentPrivatePhoto(deps, photo);
  });
}
