import {sql} from 'kysely';
import {foldText} from '#contract/common/text';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {openCase, retentionCutoff} from '../cases/index.ts';

export const MANY_RECIPIENTS = 10;
/** Anyone may say "Hi, how are you?" all week. */
const SHORTEST_OPENER = 30;
/** Where the greeting and the recipient's name go, which is all that a paster changes. */
const GREETING_WORDS = 3;

export async function noteOpener(tx: Tx, deps: Deps, userId: string, text: string): Promise<void> {
  const words = foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  if (words.join(' ').length < SHORTEST_OPENER) return;

  const textHash = deps.signer.sign('opener', words.slice(GREETING_WORDS).join(' '));
  const {rows} = await sql<{recipients: number}>`
    with noted as (
      insert into openers (user_id, text_hash, sent_at) values (${userId}, ${textHash}, ${deps.clock.now()}))
    select count(*) + 1 as recipients from openers
    where user_id = ${userId} and text_hash = ${textHash} and sent_at >= ${retentionCutoff(deps, 'openers')}`.execute(
    tx,
  );
  // Only at each round number, so that a dismissed signal does not return with the next message.
  if (rows[0]!.recipients % MANY_RECIPIENTS === 0)
    await openCase(tx, deps, {kind: 'signal', userId});
}

/** How many people got the member's most repeated recent opener. */
export async function mostPasted(db: Db, deps: Deps, userId: string): Promise<number> {
  const top = await db
    .selectFrom('openers')
    .select(({fn}) => fn.countAll<number>().as('recipients'))
    .where('userId', '=', userId)
    .where('sentAt', '>=', retentionCutoff(deps, 'openers'))
    .groupBy('textHash')
    .orderBy('recipients', 'desc')
    .limit(1)
    .executeTakeFirst();
  return top?.recipients ?? 0;
}

export const forgetOpeners: Job = {
  name: 'openers.forget',
  cron: '35 3 * * *',
  async run(deps) {
    await deps.db
      .deleteFrom('openers')
      .where('sentAt', '<', retentionCutoff(deps, 'openers'))
      .execute();
  },
};
