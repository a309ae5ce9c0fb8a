import type {Settings} from '../settings.ts';
import type {Db} from './database.ts';
import {guardLeavers} from './guardLeavers.ts';
import {claimDatabase, migrate} from './migrate.ts';

/** Migrates the database and stamps it. One that belongs to the other mode is refused untouched. */
export async function prepareDatabase(db: Db, mode: Settings['mode']): Promise<void> {
  const stamp = await db
    .selectFrom('installation')
    .select('mode')
    .executeTakeFirst()
    // A new database has no such table, and `migrate` explains any other failure.
    .catch(() => undefined);
  if (!stamp || stamp.mode === mode) await migrate(db);
  await claimDatabase(db, mode);
  await guardLeavers(db);
}
