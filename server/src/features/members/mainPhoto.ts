import {sql} from 'kysely';

/** The main photo that others see, for a query with `users` in scope. */
export const mainPhoto = sql<{id: string; blurhash: string} | null>`(
  select json_build_object('id', id, 'blurhash', blurhash) from photos
  where user_id = users.id and position is not null and review_status = 'approved'
  order by position limit 1)`;
