import {sql} from 'kysely';
import {anyId} from '../../services/database/anyId.ts';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {appendDateNews} from '../chat/index.ts';
import {notifyOfDate} from './announce.ts';
import {severDates} from './moves.ts';
import {involves, lockDate} from './parties.ts';

const roleOf = (userId: string) =>
  sql<
    'proposer' | 'recipient'
  >`case when proposer_id = ${userId} then 'proposer' else 'recipient' end`;

export async function severForSuspension(tx: Tx, deps: Deps, userId: string): Promise<void> {
  const dates = await severDates(tx, deps, userId);
  await tx
    .updateTable('dates')
    .set({suspendedRole: roleOf(userId)})
    .where(sql<boolean>`id = ${anyId(dates.map(({id}) => id))}`)
    .execute();
}

/** Once a suspension is lifted, both members of each date learn that neither called it off. */
export const explainSevering: Job<{userId: string}> = {
  name: 'dates.explain-severing',
  async run(deps, {userId}) {
    const severed = await deps.db
      .selectFrom('dates')
      .select('id')
      .where(involves(userId))
      .where('suspendedRole', '=', roleOf(userId))
      .orderBy('startsAt')
      .execute();
    for (const {id: dateId} of severed) {
      await deps.db.transaction().execute(async tx => {
        const {conversationId, proposerId, recipientId, suspendedRole} = await lockDate(
          tx,
          userId,
          dateId,
        );
        if (!suspendedRole) return;
        await tx.updateTable('dates').set({suspendedRole: null}).where('id', '=', dateId).execute();
        await appendDateNews(tx, deps, {
          conversationId,
          senderId: userId,
          content: {kind: 'date_explained', dateId},
        });
        for (const memberId of [proposerId, recipientId]) {
          await notifyOfDate(tx, deps, {news: 'explained', dateId, userId: memberId});
        }
      });
    }
  },
};
