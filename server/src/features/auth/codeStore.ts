import {sql} from 'kysely';
import {CODE_LIFETIME_MINUTES} from '#contract/auth/rules';
import {MINUTE_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';

export function codeCutOff({clock}: Deps): Date {
  return later(clock.now(), -CODE_LIFETIME_MINUTES * MINUTE_MS);
}

export async function forgetCodeOf(db: Db, email: string): Promise<void> {
  const key = `verification:sign-in-otp-${email}`;
  await db.deleteFrom('authCodes').where('key', '=', key).execute();
}

/** Where better-auth keeps codes, which expire by our clock. */
export function codeStore(deps: Deps) {
  const {db, clock} = deps;
  const liveCode = (key: string) => sql`
    select value from auth_codes
    where key = ${key} and value is not null and created_at > ${codeCutOff(deps)}`;

  return {
    async get(key: string) {
      const {rows} = await sql<{value: string}>`${liveCode(key)}`.execute(db);
      return rows[0]?.value ?? null;
    },
    // The row stays, so that a code which is put back after a wrong guess keeps its age.
    async getAndDelete(key: string) {
      const {rows} = await sql<{value: string}>`
        update auth_codes set value = null from (${liveCode(key)} for update) taken
        where key = ${key} returning taken.value`.execute(db);
      return rows[0]?.value ?? null;
    },
    async set(key: string, value: string) {
      await db
        .insertInto('authCodes')
        .values({key, value, createdAt: clock.now()})
        .onConflict(conflict => conflict.column('key').doUpdateSet({value}))
        .execute();
    },
    async delete(key: string) {
      await db.deleteFrom('authCodes').where('key', '=', key).execute();
    },
    increment: () => Promise.reject(new Error('Attempts are limited by `limitRate`.')),
  };
}
