import type {EntitlementView} from '#contract/billing/views';
import {DAY_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';

export async function entitlementOf(db: Db, userId: string, now: Date): Promise<EntitlementView> {
  const profile = await db
    .selectFrom('profiles')
    .select('createdAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const trialEnd = profile && later(profile.createdAt, 30 * DAY_MS);
  return trialEnd && trialEnd > now
    ? {tier: 'trial', expiresAt: trialEnd.toISOString()}
    : {tier: 'free', expiresAt: null};
}

export function coinsOf(_db: Db, _userId: string): Promise<number> {
  return Promise.resolve(0);
}
