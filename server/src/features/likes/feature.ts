import {sql} from 'kysely';
import type {Tx} from '../../services/database/database.ts';
import {on, type Deps} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {stateOf} from '../members/index.ts';
import {memberBlocked, revisionDecided} from '../signals.ts';
import {forgetSpentLikes} from './allowance.ts';
import {withdraw} from './choose.ts';
import {waitingLikes} from './likesYou.ts';
import {announceLike, findChoice, type Pair} from './pair.ts';

/** Nobody could like back someone whom they could not see, so no match comes of this. */
async function releaseHeldLikes(tx: Tx, deps: Deps, ownerId: string): Promise<void> {
  const released = await tx
    .updateTable('choices')
    .set({
      held: false,
      waiting: sql`not exists (select from choices reply
        where reply.owner_id = choices.target_id and reply.target_id = ${ownerId})`,
    })
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`held`)
    .returning(['ownerId', 'targetId', 'waiting'])
    .execute();
  for (const like of released) if (like.waiting) await announceLike(tx, deps, like);
}

/** Passes stay, so that blocking and unblocking someone does not put one back before them. */
async function dropLikes(tx: Tx, deps: Deps, {ownerId, targetId}: Pair): Promise<void> {
  for (const pair of [
    {ownerId, targetId},
    {ownerId: targetId, targetId: ownerId},
  ]) {
    if ((await findChoice(tx, pair))?.kind === 'like') await withdraw(tx, deps, pair);
  }
}

export const feature: Feature = {
  jobs: [forgetSpentLikes],
  reactions: [
    on(memberBlocked, dropLikes),
    on(revisionDecided, async (tx, deps, {userId, approved}) => {
      if (approved) await releaseHeldLikes(tx, deps, userId);
    }),
  ],

  async exportData({db}, userId) {
    const likesAndPasses = await db
      .selectFrom('choices')
      .select(['targetId as userId', 'kind', 'aboutKind', 'aboutId as about'])
      .select(['chosenAt', 'matchedAt'])
      .where('ownerId', '=', userId)
      // A block removes a like, so one for anyone else out of sight must look the same.
      .where(
        sql<boolean>`(kind = 'pass' or ${stateOf(userId, sql.ref('choices.targetId'))} = 'visible')`,
      )
      // In the order of storage, a row would move when the other member passes.
      .orderBy('chosenAt')
      .orderBy('targetId')
      .execute();
    const waiting = await waitingLikes(db, userId).orderBy('chosenAt').orderBy('ownerId').execute();
    return {likesAndPasses, likesReceived: waiting.map(({id, at}) => ({userId: id, since: at}))};
  },
};
