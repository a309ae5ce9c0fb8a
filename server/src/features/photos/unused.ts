import {DAY_MS} from '#contract/common/calendar';
import {UNUSED_PHOTO_DAYS} from '#contract/photos/limits';
import type {PhotoView} from '#contract/photos/views';
import {later} from '../../services/clock.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {eraseLater} from './files.ts';
import {presentPrivatePhoto} from './signedUrls.ts';

const SWEEP_BATCH = 200;

export async function unusedPhotos(deps: Deps, userId: string): Promise<PhotoView[]> {
  const photos = await deps.db
    .selectFrom('photos')
    .select(['id', 'blurhash', 'crop'])
    .where('userId', '=', userId)
    .where('position', 'is', null)
    .orderBy('createdAt')
    .execute();
  return photos.map(photo => presentPrivatePhoto(deps, photo));
}

function sweepBatch(deps: Deps, uploadedBefore: Date): Promise<number> {
  return deps.db.transaction().execute(async tx => {
    const stale = tx
      .selectFrom('photos')
      .select('id')
      .where('position', 'is', null)
      .where('createdAt', '<', uploadedBefore)
      .limit(SWEEP_BATCH)
      .forUpdate()
      .skipLocked();
    const swept = await tx.deleteFrom('photos').where('id', 'in', stale).returning('id').execute();
    await eraseLater(tx, deps, swept);
    return swept.length;
  });
}

export const sweepUnusedPhotos: Job = {
  name: 'photos.sweep-unused',
  cron: '20 3 * * *',
  async run(deps) {
    const uploadedBefore = later(deps.clock.now(), -UNUSED_PHOTO_DAYS * DAY_MS);
    let swept = SWEEP_BATCH;
    while (swept >= SWEEP_BATCH) swept = await sweepBatch(deps, uploadedBefore);
  },
};
