import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '#contract/common/calendar';
import type {Language} from '#contract/common/wording';
import {later} from '../../services/clock.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {lockMailbox, mailboxOf, ownerOf} from '../users/index.ts';
import {codeMail, type CodePurpose} from './codeMail.ts';
import {CODE_ATTEMPTS, codesOf, subjectOf} from './codeStore.ts';

export interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  language: Language;
}

/** Release 0.1.0 queued the bare request. */
interface QueuedCode extends CodeRequest {
  /** Makes every attempt at the mail carry the same code. */
  id?: string;
  asker?: string;
  /** The mailbox has had its codes for the day. */
  linkOnly?: boolean;
}

/**
 * However often strangers ask, the newest mail holds a link with an hour or more to live.
 * Only the plain address and those with accounts get this, since a stranger can invent `+tags`.
 */
async function isOwedLink(tx: Tx, deps: Deps, {email, purpose}: CodeRequest): Promise<boolean> {
  await lockMailbox(tx, email);
  if (email !== mailboxOf(email) && !(await ownerOf(tx, email))) return false;
  const newest = await tx
    .selectFrom('authCodes')
    .select('used')
    .where('subject', '=', subjectOf(deps, purpose, email))
    .where('sentAt', '>', later(deps.clock.now(), -HOUR_MS))
    .where('mailFailed', '=', false)
    .orderBy('sentAt', 'desc')
    .orderBy('used')
    .limit(1)
    .executeTakeFirst();
  return !newest || newest.used;
}

export const mailCode: Job<QueuedCode> = {
  name: 'auth.mail-code',
  // Nobody is still waiting for a code after a few minutes.
  options: {retryLimit: 12, retryDelayMax: 45, deleteAfterSeconds: 60},
  // A worker waits for its whole batch, in which one recipient may stall.
  workers: 4,
  async run(deps, {id = randomUUID(), asker, linkOnly, ...request}) {
    const {db, clock, mailer, settings} = deps;
    const due = await db.transaction().execute(async tx => {
      const sending = {sentAt: clock.now(), mailFailed: false};
      const retried = tx.updateTable('authCodes').set(sending).where('id', '=', id);
      if (await retried.returning('id').executeTakeFirst()) return true;
      if (linkOnly && !(await isOwedLink(tx, deps, request))) return false;
      const subject = subjectOf(deps, request.purpose, request.email);
      const guessesLeft = linkOnly ? 0 : CODE_ATTEMPTS;
      await tx
        .insertInto('authCodes')
        .values({id, subject, asker, guessesLeft, ...sending})
        .execute();
      return true;
    });
    if (!due) return;

    const {digits, linkCode} = codesOf(deps, id);
    try {
      await mailer.send(
        codeMail(settings.publicUrl, request, {digits: linkOnly ? null : digits, linkCode}),
      );
    } catch (error) {
      await db.updateTable('authCodes').set({mailFailed: true}).where('id', '=', id).execute();
      throw error;
    }
  },
};
