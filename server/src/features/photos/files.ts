import {sql} from 'kysely';
import {PHOTO_SIZES, type PhotoSize} from '#contract/photos/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {mediaStore} from '../../services/media/index.ts';
import {notFound} from '../../services/refusal.ts';

/** The first two digits keep any one folder of a local store small. */
export function photoKey(id: string, size: PhotoSize): string {
  return `photos/${id.slice(0, 2)}/${id}-${size}.webp`;
}

/** A photo's files belong to its row, or else to a hold. */
export async function isPhotoKept(db: Db, id: string): Promise<boolean> {
  const {rows} = await sql`
    select 1 from photos where id = ${id}
    union all select 1 from photo_holds where photo_id = ${id} limit 1`.execute(db);
  return rows.length > 0;
}

export async function readPhoto(deps: Deps, id: string, size: PhotoSize): Promise<Buffer> {
  const bytes = await deps.use(mediaStore).get(photoKey(id, size));
  if (!bytes) throw notFound();
  return bytes;
}

export const erasePhotoFiles: Job<{photoIds: string[]}> = {
  name: 'photos.erase',
  async run(deps, {photoIds}) {
    const store = deps.use(mediaStore);
    for (const id of photoIds) {
      if (await isPhotoKept(deps.db, id)) continue;
      await Promise.all(PHOTO_SIZES.map(size => store.remove(photoKey(id, size))));
    }
  },
};

/** Call it in the transaction that deletes the photos' rows or holds. */
export async function eraseLater(db: Db, deps: Deps, photos: {id: string}[]): Promise<void> {
  if (photos.length === 0) return;
  await deps.queue.enqueue(db, erasePhotoFiles, {photoIds: photos.map(photo => photo.id)});
}
