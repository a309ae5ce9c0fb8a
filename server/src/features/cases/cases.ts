import {sql, type Selectable} from 'kysely';
import type {CaseKind} from '#contract/moderation/views';
import type {Tables, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';

export type Case = Selectable<Tables['cases']>;

interface NewCase {
  kind: CaseKind;
  userId: string | null;
  revisionId?: string;
  urgent?: boolean;
}

const ONE_PER_MEMBER = sql<boolean>`closed_at is null and kind in ('profile', 'verification', 'report', 'signal')`;

/** Adds an item to the queue. Reports and signals join the member's open item of their kind. */
export async function openCase(tx: Tx, {clock}: Deps, {urgent, ...item}: NewCase): Promise<string> {
  const {id} = await tx
    .insertInto('cases')
    .values({...item, priority: urgent ? 0 : 1, openedAt: clock.now()})
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'kind'])
        .where(ONE_PER_MEMBER)
        .doUpdateSet({priority: sql`least(cases.priority, excluded.priority)`}),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function closingCases(tx: Tx, {clock}: Deps) {
  return tx
    .updateTable('cases')
    .set({closedAt: clock.now(), claimedBy: null, claimedUntil: null})
    .where('closedAt', 'is', null);
}

export async function closeCase(tx: Tx, deps: Deps, id: string): Promise<void> {
  await closingCases(tx, deps).where('id', '=', id).execute();
}

/** Takes a member's open items of these kinds off the queue, undecided. */
export async function withdrawCases(
  tx: Tx,
  deps: Deps,
  userId: string,
  kinds: CaseKind[],
): Promise<void> {
  await closingCases(tx, deps).where('userId', '=', userId).where('kind', 'in', kinds).execute();
}
