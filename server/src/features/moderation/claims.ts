import {sql} from 'kysely';
import {MINUTE_MS} from '#contract/common/calendar';
import {moderationErrors} from '#contract/moderation/errors';
import {CLAIM_MINUTES} from '#contract/moderation/queue';
import {later} from '../../services/clock.ts';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {closeCase, type Case} from '../cases/index.ts';
import {currentAccountSql} from '../sanctions/index.ts';
import {isOwnCase} from './queue.ts';

const UNCLAIMED = {claimedBy: null, claimedUntil: null};

/** Open or closed, but never the moderator's own. */
export async function requireCase(
  db: Db,
  moderatorId: string,
  id: string,
  {lock = false} = {},
): Promise<Case & {currentUserId: string | null}> {
  const item = await db
    .selectFrom('cases')
    .selectAll()
    .select(isOwnCase(moderatorId).as('own'))
    .select(({ref}) => currentAccountSql(ref('cases.userId')).as('currentUserId'))
    .where('id', '=', id)
    .$if(lock, query => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(notFound);
  if (item.own) throw new Refusal(moderationErrors.own_case);
  return item;
}

export async function requireOpenCase(
  ...args: Parameters<typeof requireCase>
): ReturnType<typeof requireCase> {
  const item = await requireCase(...args);
  if (item.closedAt) throw new Refusal(moderationErrors.already_decided);
  return item;
}

async function lockCase(tx: Tx, {clock}: Deps, moderatorId: string, id: string): Promise<Case> {
  const item = await requireOpenCase(tx, moderatorId, id, {lock: true});
  const {claimedBy, claimedUntil} = item;
  if (claimedBy && claimedBy !== moderatorId && claimedUntil && claimedUntil > clock.now()) {
    throw new Refusal(moderationErrors.claimed, {retryAt: claimedUntil});
  }
  return item;
}

export async function claim(
  deps: Deps,
  moderatorId: string,
  id: string,
): Promise<{claimedUntil: string}> {
  const claimedUntil = later(deps.clock.now(), CLAIM_MINUTES * MINUTE_MS);
  await deps.db.transaction().execute(async tx => {
    await lockCase(tx, deps, moderatorId, id);
    await tx
      .updateTable('cases')
      .set({claimedBy: moderatorId, claimedUntil})
      .where('id', '=', id)
      .execute();
  });
  // Apart from the claim, so that two moderators swapping items never wait for each other.
  await deps.db
    .updateTable('cases')
    .set(UNCLAIMED)
    .where('claimedBy', '=', moderatorId)
    .where('id', '<>', id)
    .execute();
  return {claimedUntil: claimedUntil.toISOString()};
}

export async function release({db}: Deps, moderatorId: string, id: string): Promise<void> {
  await db
    .updateTable('cases')
    .set(UNCLAIMED)
    .where('id', '=', id)
    .where('claimedBy', '=', moderatorId)
    .execute();
}

export interface Deciding {
  tx: Tx;
  deps: Deps;
  moderatorId: string;
  item: Case;
}

/** Comes before locking the item, which is the order in which the member's own edits lock them. */
export async function lockMemberOf(tx: Tx, caseId: string): Promise<void> {
  const lock = sql`select from users where id = (select user_id from cases where id = ${caseId}) for no key update`;
  await lock.execute(tx);
}

/** Runs a decision with the item locked, and closes it. Whoever comes second is refused. */
export function decideCase(
  deps: Deps,
  moderatorId: string,
  id: string,
  decide: (deciding: Deciding) => Promise<void>,
): Promise<void> {
  return deps.db.transaction().execute(async tx => {
    await lockMemberOf(tx, id);
    const item = await lockCase(tx, deps, moderatorId, id);
    await closeCase(tx, deps, id);
    await decide({tx, deps, moderatorId, item});
  });
}
