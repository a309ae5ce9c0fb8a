import {sql} from 'kysely';
import type {Db} from '../../services/database/database.ts';

/** The three indexed parts of a 64-bit hash, as the migration cuts them. */
const PARTS = [
  {start: 0, length: 21},
  {start: 21, length: 21},
  {start: 42, length: 22},
];
const DISTANCE = sql`bit_count(other.perceptual_hash # own.perceptual_hash)`;
const MAX_DISTANCE = 5;
const MATCHES_PER_PHOTO = 3;

export interface SimilarPhoto {
  photoId: string;
  otherUserId: string;
  id: string;
  blurhash: string;
}

/**
 * Other accounts' photos that nearly match this member's. Hashes that differ in at most five bits
 * differ in at most one within some part, so 67 index probes a photo find them all.
 */
export async function similarPhotos(db: Db, userId: string): Promise<SimilarPhoto[]> {
  const probes = PARTS.map(({start, length}) => {
    const partOf = (table: string) =>
      sql.raw(`substring(${table}.perceptual_hash from ${start + 1} for ${length})::integer`);
    const flips = [0, ...Array.from({length}, (_, bit) => 1 << bit)];
    // The index alone answers this, so the many photos that merely share a part are never read.
    return sql`
      select id from photos other
      where position is not null and ${DISTANCE} <= ${sql.lit(MAX_DISTANCE)}
        and ${partOf('other')} = any(array(
          select ${partOf('own')} # flip from unnest(${sql.lit(`{${flips.join()}}`)}::integer[]) as flip))`;
  });
  // PostgreSQL expects thousands of matches. Given the member as a value, it would plan this anew
  // each time, and for a plain `union` it would set up a large hash table.
  const {rows} = await sql<SimilarPhoto>`
    select own.id as photo_id, match.user_id as other_user_id, match.id, match.blurhash
    from photos own cross join lateral (
      select id, user_id, blurhash from photos other
      where id = any(array(${sql.join(probes, sql` union all `)})) and user_id <> own.user_id
      order by ${DISTANCE}, created_at
      limit ${sql.lit(MATCHES_PER_PHOTO)}) match
    where own.user_id = (select ${userId}::uuid) and own.position is not null
    order by own.position`.execute(db);
  return rows;
}
