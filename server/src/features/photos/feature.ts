import type {Db} from '../../services/database/database.ts';
import {on} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {mediaSettings, mediaStore} from '../../services/media/index.ts';
import {memberDeleting} from '../signals.ts';
import {eraseLater, erasePhotoFiles, readPhoto} from './files.ts';
import {sweepUnusedPhotos} from './uploads.ts';

function photosOf(db: Db, userId: string) {
  return db
    .selectFrom('photos')
    .select(['id', 'position', 'reviewStatus', 'rejectReason', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('position')
    .execute();
}

const archiveName = (id: string) => `photos/${id}.webp`;

export const feature: Feature = {
  settings: [mediaSettings],
  jobs: [erasePhotoFiles, sweepUnusedPhotos],

  reactions: [
    on(memberDeleting, async (tx, deps, {userId}) =>
      eraseLater(tx, deps, await photosOf(tx, userId)),
    ),
  ],

  async exportData({db}, userId) {
    const photos = await photosOf(db, userId);
    return {photos: photos.map(photo => ({...photo, file: archiveName(photo.id)}))};
  },

  async exportFiles(deps, userId) {
    const photos = await photosOf(deps.db, userId);
    return photos.map(({id}) => ({name: archiveName(id), read: () => readPhoto(deps, id, 'full')}));
  },

  start(deps, http) {
    const store = deps.use(mediaStore);
    http.addHook('onClose', () => store.close());
  },
};
