import {createHash} from 'node:crypto';
import {EncryptJWT, jwtDecrypt} from 'jose';
import {DAY_MS, MINUTE_MS} from '#contract/common/calendar';
import {HEADERS} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import {later} from '../clock.ts';
import type {Deps, Job} from '../deps.ts';
import {invalidField, Refusal} from '../refusal.ts';

declare module '../database/database.ts' {
  interface Tables {
    /** Names no member, and only the sender's key opens an answer. Without one, the write runs. */
    receipts: {id: string; sealedAnswer: string | null; expiresAt: Date};
  }
}

const KEPT_MS = 7 * DAY_MS;
/** After this, the server that began the write is taken to have died. */
const RUNNING_MS = MINUTE_MS;

const digest = (...parts: unknown[]) => createHash('sha256').update(JSON.stringify(parts)).digest();
const idOf = (key: string) => digest('id', key).toString('base64url');

function receiptOf({db, clock}: Deps, key: string) {
  return db
    .selectFrom('receipts')
    .select('sealedAnswer')
    .where('id', '=', idOf(key))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
}

async function claim({db, clock}: Deps, key: string): Promise<boolean> {
  const running = {sealedAnswer: null, expiresAt: later(clock.now(), RUNNING_MS)};
  const claimed = await db
    .insertInto('receipts')
    .values({id: idOf(key), ...running})
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(running).where('receipts.expiresAt', '<=', clock.now()),
    )
    .returning('id')
    .executeTakeFirst();
  return claimed !== undefined;
}

async function earlierAnswer<Answer>(deps: Deps, key: string, secret: Buffer): Promise<Answer> {
  const sealed = (await receiptOf(deps, key))?.sealedAnswer;
  if (!sealed) throw new Refusal(commonErrors.in_progress);
  const {payload} = await jwtDecrypt<{answer: Answer}>(sealed, secret).catch(() => {
    throw invalidField(HEADERS.receiptKey, 'server/http:keyReused');
  });
  return payload.answer;
}

/**
 * Runs a write once for each key, and gives every repeat of the same `request` the first answer.
 * A refusal is not kept, so the write can be tried again.
 */
export async function withReceipt<Answer>(
  deps: Deps,
  {key, request}: {key: string; request: unknown},
  write: () => Promise<Answer>,
): Promise<Answer> {
  const {db, clock, log} = deps;
  const secret = digest('secret', key, request);
  if (!(await claim(deps, key))) return earlierAnswer(deps, key, secret);

  const answer = await write().catch(async (refusal: unknown) => {
    await db.deleteFrom('receipts').where('id', '=', idOf(key)).execute();
    throw refusal;
  });
  const sealedAnswer = await new EncryptJWT({answer})
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .encrypt(secret);
  await db
    .updateTable('receipts')
    .set({sealedAnswer, expiresAt: later(clock.now(), KEPT_MS)})
    .where('id', '=', idOf(key))
    .execute()
    // The write has happened, and its answer is the best receipt.
    .catch((error: unknown) => log.warn({err: error}, 'receipt not kept'));
  return answer;
}

export async function outcomeOf(deps: Deps, key: string): Promise<'done' | 'running' | 'none'> {
  const receipt = await receiptOf(deps, key);
  if (!receipt) return 'none';
  return receipt.sealedAnswer ? 'done' : 'running';
}

export const forgetReceipts: Job = {
  name: 'receipts.forget',
  cron: '9 * * * *',
  async run({db, clock}) {
    await db.deleteFrom('receipts').where('expiresAt', '<=', clock.now()).execute();
  },
};
