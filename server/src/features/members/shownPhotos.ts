import {expressionBuilder, sql} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Db, Tables} from '../../services/database/database.ts';

/** Whether those who may see its owner see a photo, for a query with `photos` in scope. */
export const isShownPhoto = sql<boolean>`(
  photos.position is not null and photos.review_status = 'approved')`;

/** Whether any other member may see a photo, for a query with `photos` in scope. */
export const isPublishedPhoto = sql<boolean>`(${isShownPhoto} and exists (
  select from users as owner join profiles as owned on owned.user_id = owner.id
  where owner.id = photos.user_id and owner.status = 'active'
    and owned.taken_down_at is null and owned.approved_revision_id is not null))`;

export async function isPhotoPublished(db: Db, id: string): Promise<boolean> {
  const photo = db.selectFrom('photos').select('id').where('id', '=', id).where(isPublishedPhoto);
  return (await photo.executeTakeFirst()) !== undefined;
}

const eb = expressionBuilder<Tables, 'profiles'>();

// The rest are for a query with `profiles` in scope.
const shownPhotos = eb
  .selectFrom('photos')
  .select(['id', 'blurhash', 'crop'])
  .whereRef('photos.userId', '=', 'profiles.userId')
  .where(isShownPhoto)
  .orderBy('position');

export const mainPhoto = jsonObjectFrom(shownPhotos.limit(eb.lit(1)));

export const hasShownPhoto = sql<boolean>`(${shownPhotos.clearSelect().select('id').limit(eb.lit(1))} is not null)`;
