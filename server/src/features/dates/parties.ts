import {sql, type RawBuilder} from 'kysely';
import type {DateRole} from '#contract/dates/machine';
import type {Tx} from '../../services/database/database.ts';
import {notFound} from '../../services/refusal.ts';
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

/** The lock is what lets the first action win. Someone else's date is not found. */
export function lockDate(tx: Tx, userId: string, id: string): Promise<DateRow> {
  return tx
    .selectFrom('dates')
    .selectAll()
    .where('id', '=', id)
    .where(involves(userId))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
