import {sql} from 'kysely';
import {anyId} from '../../services/database/anyId.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {memberDeleting} from '../signals.ts';
import {recordDeletion, recordedDeletions} from './deletionRecord.ts';
import {unlinkDecisions} from './unlinkDecisions.ts';

/**
 * Deleting the row erases, by cascade, everything that belongs to the member, also in features yet
 * to come. An empty row then takes its id, for the few things that outlive them.
 */
function eraseAccount(deps: Deps, userId: string): Promise<void> {
  return deps.db.transaction().execute(async tx => {
    const user = await tx
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user?.email) return;

    await deps.emit(tx, memberDeleting, {userId, email: user.email});
    const now = deps.clock.now();
    const emptyRow = {id: userId, status: 'deleted', createdAt: now, lastActiveAt: now} as const;
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await tx.insertInto('users').values(emptyRow).execute();
    await unlinkDecisions(tx).where('leaver.id', '=', userId).execute();
  });
}

/** Deletes again whom a restored database brought back, and records whom the record lacks. */
export const reconcileDeletions: Job = {
  name: 'leavers.reconcile',
  async run(deps) {
    const recorded = await recordedDeletions(deps);
    const known = await deps.db
      .selectFrom('users')
      .select(['id', 'status'])
      .where(sql<boolean>`status = 'deleted' or id = ${anyId([...recorded])}`)
      .execute();
    for (const {id} of known.filter(user => user.status !== 'deleted')) {
      await eraseAccount(deps, id);
      deps.log.warn({userId: id}, 'deleted an account that a restore had brought back');
    }
    for (const {id} of known) if (!recorded.has(id)) await recordDeletion(deps, id);
  },
};

/** An outage of the record's store must stop neither a member's leaving nor a server's start. */
export function reconcileLater(deps: Deps): Promise<void> {
  return deps.queue.enqueue(deps.db, reconcileDeletions, {});
}

export async function deleteAccount(deps: Deps, userId: string): Promise<void> {
  await eraseAccount(deps, userId);
  await recordDeletion(deps, userId).catch(() => reconcileLater(deps));
}
