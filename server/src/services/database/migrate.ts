import fs from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {FileMigrationProvider, Migrator} from 'kysely/migration';
import {SettingsError, type Settings} from '../settings.ts';
import type {Db} from './database.ts';

/** Safe when several servers start together: Kysely holds an advisory lock while it migrates. */
export async function migrate(db: Db): Promise<void> {
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(import.meta.dirname, 'migrations'),
    import: file => import(pathToFileURL(file).href),
  });
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error)
    throw new Error('The database in DATABASE_URL could not be reached or migrated.', {
      cause: error,
    });
}

/** The first server to use a database stamps it, so demo sign-in can never open real accounts. */
export async function claimDatabase(db: Db, mode: Settings['mode']): Promise<void> {
  await db
    .insertInto('installation')
    .values({mode})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const stamp = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
  if (stamp.mode !== mode) {
    throw new SettingsError(
      `DATABASE_URL: this is a ${stamp.mode} database, which the ${mode} server will not open.`,
    );
  }
}
