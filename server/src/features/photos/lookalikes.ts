import {sql, type RawBuilder} from 'kysely';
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

/** The tables whose hashes have those indexes. */
type Hashed = 'photos' | 'selfie_hashes';

export function hashAsBits(hash: bigint): string {
  return BigInt.asUintN(64, hash).toString(2).padStart(64, '0');
}

interface SimilarPhoto {
  photoId: string;
  otherUserId: string;
  id: string;
  blurhash: string;
}

const probesOf = (hashed: Hashed) =>
  PARTS.map(({start, length}) => {
    const partOf = (table: string) =>
      sql.raw(`substring(${table}.perceptual_hash from ${start + 1} for ${length})::integer`);
    const flips = [0, ...Array.from({length}, (_, bit) => 1 << bit)];
    // The index alone answers this, so the many photos that merely share a part are never read.
    return sql`
    select id from ${sql.table(hashed)} other
    where ${DISTANCE} <= ${sql.lit(MAX_DISTANCE)} and ${partOf('other')} = any(array(
      select ${partOf('own')} # flip from unnest(${sql.lit(`{${flips.join()}}`)}::integer[]) as flip))`;
  });

/**
 * Other accounts' pictures that nearly match the one in scope as `own`. Hashes that differ in at most
 * five bits differ in at most one within some part, so 67 index probes find them all.
 */
export function lookalikesIn(hashed: Hashed): RawBuilder<unknown> {
  return sql`${sql.table(hashed)} other
    where id = any(array(${sql.join(probesOf(hashed), sql` union all `)})) and user_id <> own.user_id`;
}

const LOOKALIKES = lookalikesIn('photos');

/** Run once the photo is committed, so that of two that arrive together, one finds the other. */
export async function markLookalikes(db: Db, photoId: string): Promise<void> {
  // PostgreSQL expects thousands of matches, and would plan anew each time if given a bare value.
  await sql`
    update photos set may_have_lookalike = true where id in (
      select id from photos where not may_have_lookalike and id = any(array(
        select unnest(array[own.id, match.id])
        from photos own, lateral (select id from ${LOOKALIKES}) match
        where own.id = (select ${photoId}::uuid)))
      order by id for no key update)`.execute(db);
}

/** The nearest matches, on other profiles, of the photos on this member's. */
export async function similarPhotos(db: Db, userId: string): Promise<SimilarPhoto[]> {
  const {rows} = await sql<SimilarPhoto>`
    select own.id as photo_id, match.user_id as other_user_id, match.id, match.blurhash
    from photos own cross join lateral (
      select id, user_id, blurhash from ${LOOKALIKES} and position is not null
      order by ${DISTANCE}, created_at
      limit ${sql.lit(MATCHES_PER_PHOTO)}) match
    where own.user_id = (select ${userId}::uuid) and own.position is not null
      and own.may_have_lookalike
    order by own.position`.execute(db);
  return rows;
}
