import {sql, type RawBuilder} from 'kysely';
import type {DateRole} from '#contract/dates/machine';
import type {Tx} from '../../services/database/database.ts';
import {notFound} from '../../services/refusal.ts';
import {lockMembers} from '../users/index.ts';
import type {DateRow} from './tables.ts';

export function involves(userId: string): RawBuilder<boolean> {
  return sql`(dates.proposer_id = ${userId} or dates.recipient_id = ${userId})`;
}

export function roleIn(date: DateRow, userId: string): DateRole {
  return date.proposerId === userId ? 'proposer' : 'recipient';
}

export function partnerIn(date: DateRow, userId: string): string {
  return date.proposerId === userId ? date.recipientId : date.proposerId;
}

/** Locks its two members, then reads it, so the first action wins. Someone else's is not found. */
export async function lockDate(tx: Tx, userId: string, id: string): Promise<DateRow> {
  const date = tx.selectFrom('dates').selectAll().where('id', '=', id).where(involves(userId));
  const {proposerId, recipientId} = await date.executeTakeFirstOrThrow(notFound);
  await lockMembers(tx, proposerId, recipientId);
  return date.executeTakeFirstOrThrow(notFound);
}
