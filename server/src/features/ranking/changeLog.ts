import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../services/database/database.ts';
import type {Job} from '../../services/deps.ts';

/**
 * How far a server has read the log that triggers fill. It is a snapshot and not a row number,
 * because a transaction can take an early number and commit after later ones have been read.
 */
export interface Bookmark {
  snapshot: string;
  trims: number;
  /** Transaction ids can be reused after a crash, a failover or a restore. */
  databaseStart: string;
}

const trims = sql`coalesce((select trims from ranking_trims), 0)`;
const databaseStart = sql`pg_postmaster_start_time()::text`;
const bookmarkColumns = sql`
  pg_current_snapshot()::text as snapshot, ${trims} as trims, ${databaseStart} as database_start`;

// The upper bound leaves out rows restored from another cluster, whose ids mean nothing here.
function isLoggedSince({snapshot}: Bookmark): RawBuilder<boolean> {
  return sql`transaction_id >= pg_snapshot_xmin(${snapshot})
    and transaction_id < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(transaction_id, ${snapshot})`;
}

function changesSince(bookmark: Bookmark) {
  return sql`
    select member_id from ranking_changes where ${isLoggedSince(bookmark)} order by transaction_id`;
}

/** Whether the log still holds all that happened between two bookmarks. */
function isUnbroken(from: Bookmark, to: Bookmark): boolean {
  return to.trims <= from.trims + 1 && to.databaseStart === from.databaseStart;
}

/** An expression, so that a request asks it in a round trip that it makes anyway. */
export function hasMovedOn(bookmark: Bookmark): RawBuilder<boolean> {
  return sql`(
    ${trims} <> ${bookmark.trims}
    or ${databaseStart} <> ${bookmark.databaseStart}
    or (${changesSince(bookmark)} limit 1) is not null)`;
}

export async function currentBookmark(db: Db): Promise<Bookmark> {
  const {rows} = await sql<Bookmark>`select ${bookmarkColumns}`.execute(db);
  return rows[0]!;
}

const CHANGES_MAX = 50_000;

/** Who changed since the bookmark; null if the log cannot tell, or reloading is the quicker way. */
export async function readChanges(
  db: Db,
  since: Bookmark,
): Promise<{memberIds: string[]; bookmark: Bookmark} | null> {
  const {rows} = await sql<Bookmark & {changes: string[]}>`
    select ${bookmarkColumns}, array(${changesSince(since)} limit ${CHANGES_MAX}) as changes`.execute(
    db,
  );
  const {changes, ...bookmark} = rows[0]!;
  const complete = changes.length < CHANGES_MAX && isUnbroken(since, bookmark);
  return complete ? {memberIds: [...new Set(changes)], bookmark} : null;
}

/**
 * Deletes what the previous run marked and marks the rest. A server that has seen one run has
 * therefore read everything that the next one deletes.
 */
export const trimChangeLog: Job = {
  name: 'ranking.trim-log',
  cron: '*/10 * * * *',
  run: ({db}) =>
    db.transaction().execute(async tx => {
      await sql`insert into ranking_trims (trims) values (1)
        on conflict (only_row) do update set trims = ranking_trims.trims + 1`.execute(tx);
      await sql`delete from ranking_changes where marked`.execute(tx);
      await sql`update ranking_changes set marked = true`.execute(tx);
    }),
};
