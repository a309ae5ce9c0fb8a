import {sql, type RawBuilder} from 'kysely';
import {DAY_MS, warsawDate} from '#contract/common/calendar';
import {REST_AFTER_DAYS} from '#contract/members/rest';

/** For a query with `users` in scope. */
export const lastActiveOn = sql<string>`date(users.last_active_at at time zone 'Europe/Warsaw')`;

/** The calendar day that came so many days before another. */
function daysBefore(day: string, days: number): string {
  return new Date(Date.parse(day) - days * DAY_MS).toISOString().slice(0, 10);
}

/**
 * For a query with `users` in scope. Rest begins at a Warsaw midnight, so that its start does not
 * tell anyone the hour of the last visit.
 */
export function isResting(now: Date): RawBuilder<boolean> {
  return sql`(${lastActiveOn} < ${daysBefore(warsawDate(now), REST_AFTER_DAYS)})`;
}
