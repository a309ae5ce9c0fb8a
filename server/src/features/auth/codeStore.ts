import {sql} from 'kysely';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  LINK_CODE_LENGTH,
  LINK_LIFETIME_HOURS,
} from '#contract/auth/rules';
import {HOUR_MS, MINUTE_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {CODE_PURPOSES, type CodePurpose} from './codeMail.ts';

export const CODE_ATTEMPTS = 5;
/** Of those, from other IP addresses than the one that asked: a phone may change network. */
const ATTEMPTS_BY_OTHERS = 2;

/** A code does only what its mail said, so nobody is talked out of one under another name. */
export function subjectOf({signer}: Deps, purpose: CodePurpose, email: string): string {
  return signer.sign('code-subject', `${purpose} ${email}`);
}

export function askerOf({signer}: Deps, ip: string): string {
  return signer.sign('code-asker', ip);
}

/** Derived from the server's secret, so neither the table nor the queue holds one. */
export function codesOf({signer}: Deps, id: string): {digits: string; linkCode: string} {
  const hex = (purpose: string) =>
    Buffer.from(signer.sign(purpose, id), 'base64url').toString('hex');
  const number = BigInt(`0x${hex('code')}`) % 10n ** BigInt(CODE_LENGTH);
  return {
    digits: String(number).padStart(CODE_LENGTH, '0'),
    linkCode: hex('link-code').slice(0, LINK_CODE_LENGTH),
  };
}

export function linkCutOff({clock}: Deps): Date {
  return later(clock.now(), -LINK_LIFETIME_HOURS * HOUR_MS);
}

/** Counts a guess against every code that it may be compared with, and resolves to those. */
export function chargeGuess(deps: Deps, subject: string, asker: string): Promise<{id: string}[]> {
  const byOther = sql<boolean>`(asker is distinct from ${asker})`;
  const open = deps.db
    .selectFrom('authCodes')
    .select('id')
    .where('subject', '=', subject)
    .where('sentAt', '>', later(deps.clock.now(), -CODE_LIFETIME_MINUTES * MINUTE_MS))
    .where('guessesLeft', '>', 0)
    .where(sql<boolean>`(not ${byOther} or guesses_by_others < ${ATTEMPTS_BY_OTHERS})`)
    .orderBy('id')
    .forUpdate();
  return deps.db
    .updateTable('authCodes')
    .set({
      guessesLeft: sql`guesses_left - 1`,
      guessesByOthers: sql`guesses_by_others + ${byOther}::int`,
    })
    .where('id', 'in', open)
    .returning('id')
    .execute();
}

export function liveLinks(deps: Deps, subject: string): Promise<{id: string}[]> {
  return deps.db
    .selectFrom('authCodes')
    .select('id')
    .where('subject', '=', subject)
    .where('sentAt', '>', linkCutOff(deps))
    .execute();
}

/** True the first time only. A mail's digits and its link are used up together. */
export async function useUp(db: Db, id: string): Promise<boolean> {
  const {numUpdatedRows} = await db
    .updateTable('authCodes')
    .set({used: true, guessesLeft: 0})
    .where('id', '=', id)
    .where('used', '=', false)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function forgetCodesOf(db: Db, deps: Deps, email: string): Promise<void> {
  const subjects = CODE_PURPOSES.map(purpose => subjectOf(deps, purpose, email));
  const theirs = db.selectFrom('authCodes').select('id').where('subject', 'in', subjects);
  await db.deleteFrom('authCodes').where('id', 'in', theirs.orderBy('id').forUpdate()).execute();
}
