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
    const oneBitAway = Array.from({length}, (_, bit) => 1 << bit);
    // The index alone answers this, so the many photos that merely share a part are never read.
    return sql`
      select id, ${DISTANCE} as distance from photos other
      where position is not null and ${DISTANCE} <= ${sql.lit(MAX_DISTANCE)}
        and ${partOf('other')} = any(array(
          select ${partOf('own')} # flip from unnest(${[0, ...oneBitAway]}::integer[]) as flip))`;
  });
  const {rows} = await sql<SimilarPhoto>`
    select own.id as photo_id, match.user_id as other_user_id, match.id, match.blurhash
    from photos own cross join lateral (
      select id, user_id, blurhash from (${sql.join(probes, sql` union `)}) near join photos using (id)
      where photos.user_id <> own.user_id
      order by distance, photos.created_at
      limit ${sql.lit(MATCHES_PER_PHOTO)}) match
    where own.user_id = ${userId} and own.position is not null
    order by own.position`.execute(db);
  return rows;
}
