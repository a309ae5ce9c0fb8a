import type {Deps} from '../../services/deps.ts';
import {memberDeleting} from '../signals.ts';
import {unlinkDecisions} from './unlinkDecisions.ts';

/**
 * Deleting the row erases, by cascade, everything that belongs to the member, also in features yet
 * to come. An empty row then takes its id, for the few things that outlive them.
 */
export function deleteAccount(deps: Deps, userId: string): Promise<void> {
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
