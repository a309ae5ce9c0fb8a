import {expressionBuilder, sql} from 'kysely';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Tables} from '../../services/database/database.ts';

/** Whether those who may see its owner see a photo, for a query with `photos` in scope. */
export const isShownPhoto = sql<boolean>`(
  photos.position is not null and photos.review_status = 'approved')`;

const eb = expressionBuilder<Tables, 'profiles'>();

// The rest are for a query with `profiles` in scope.
const shownPhotos = eb
  .selectFrom('photos')
  .select(['id', 'blurhash'])
  .whereRef('photos.userId', '=', 'profiles.userId')
  .where(isShownPhoto)
  .orderBy('position');

export const mainPhoto = jsonObjectFrom(shownPhotos.limit(eb.lit(1)));

export const hasShownPhoto = sql<boolean>`(${shownPhotos.clearSelect().select('id').limit(eb.lit(1))} is not null)`;
