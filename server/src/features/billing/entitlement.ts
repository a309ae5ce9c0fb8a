import {sql, type Expression, type RawBuilder} from 'kysely';
import {TRIAL_DAYS} from '#contract/billing/rules';
import type {EntitlementView, SubscriptionView} from '#contract/billing/views';
import {DAY_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import {Refusal} from '../../services/refusal.ts';
import {isPaidUp, PAID_UP} from './purchaseRules.ts';

export const TRIAL_MS = TRIAL_DAYS * DAY_MS;

type Id = string | Expression<string>;

export function isSubscribedSql(userId: Id, now: Date): RawBuilder<boolean> {
  return sql`exists (select from purchases paid where paid.user_id = ${userId}
    and paid.expires_at > ${now} and paid.standing in (${sql.join(PAID_UP.map(sql.lit))}))`;
}

/** The Premium check as an expression, to share one round trip with other work. */
export function hasPremiumSql(userId: Id, now: Date): RawBuilder<boolean> {
  return sql`(exists (select from users trial where trial.id = ${userId}
    and trial.install_trial_start > ${later(now, -TRIAL_MS)}) or ${isSubscribedSql(userId, now)})`;
}

export async function requirePremium(db: Db, userId: string, now: Date): Promise<void> {
  const {premium} = await db
    .selectNoFrom(hasPremiumSql(userId, now).as('premium'))
    .executeTakeFirstOrThrow();
  if (!premium) throw new Refusal(commonErrors.premium_required);
}

export async function entitlementOf(db: Db, userId: string, now: Date): Promise<EntitlementView> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('purchases', join =>
      join
        .onRef('purchases.userId', '=', 'users.id')
        .on('expiresAt', 'is not', null)
        .on('standing', 'in', [...PAID_UP, 'on_hold', 'paused']),
    )
    .select(['installTrialStart', 'productId', 'platform', 'standing', 'expiresAt', 'renewsAs'])
    .where('users.id', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();

  const subscriptions = rows.flatMap(({productId, platform, standing, expiresAt, renewsAs}) =>
    expiresAt
      ? ({
          productId,
          platform,
          status: standing,
          endsAt: expiresAt.toISOString(),
          renewsAs,
        } as SubscriptionView)
      : [],
  );
  const trialStart = rows[0]?.installTrialStart;
  return presentEntitlement(trialStart ? later(trialStart, TRIAL_MS) : null, subscriptions, now);
}

/** `subscriptions` come with the latest end first. */
function presentEntitlement(
  trialEnd: Date | null,
  subscriptions: SubscriptionView[],
  now: Date,
): EntitlementView {
  const trialEndsAt = trialEnd?.toISOString() ?? null;
  const paid = subscriptions.find(one => isPaidUp(one.status) && new Date(one.endsAt) > now);
  if (paid) {
    const expiresAt = trialEndsAt && trialEndsAt > paid.endsAt ? trialEndsAt : paid.endsAt;
    return {tier: 'premium', expiresAt, trialEndsAt, subscription: paid};
  }
  const subscription = subscriptions.find(one => !isPaidUp(one.status)) ?? null;
  return trialEnd && trialEnd > now
    ? {tier: 'trial', expiresAt: trialEndsAt, trialEndsAt, subscription}
    : {tier: 'free', expiresAt: null, trialEndsAt, subscription};
}
