import {PLAN_MONTHS, type PlanId} from '#contract/billing/products';
import {trialDaysLeft} from '#contract/billing/rules';
import {useFormats, useNow, useTexts} from '../../../hooks';
import {useStoreName} from '../purchases/useStoreName';
import {usePremium} from './usePremium';

export type PremiumSummary = {title: string; detail: string} & (
  {kind: 'trial'; daysLeft: number} | {kind: 'free' | 'subscribed' | 'paymentFailed' | 'paused'}
);

/** Where the member stands with Premium, in words. */
export function usePremiumSummary(): PremiumSummary {
  const t = useTexts('premium');
  const {date} = useFormats();
  const now = useNow();
  const {tier, expiresAt, trialEndsAt, subscription} = usePremium();
  const store = useStoreName(subscription?.platform ?? 'ios');
  const plan = (id: PlanId) => t('months', {count: PLAN_MONTHS[id]});

  if (subscription) {
    const {status, productId, renewsAs, endsAt} = subscription;
    const until = date(expiresAt ?? endsAt);
    if (status === 'paused')
      return {kind: 'paused', title: t('pausedTitle'), detail: t('paused', {store})};
    if (status !== 'active') {
      return {
        kind: 'paymentFailed',
        title: t('paymentFailed'),
        detail: t(status, {store, date: until}),
      };
    }
    const detail = renewsAs
      ? t(renewsAs === productId ? 'renews' : 'changes', {plan: plan(renewsAs), date: date(endsAt)})
      : t('cancelled', {date: until});
    return {kind: 'subscribed', title: t('active'), detail};
  }
  if (tier === 'trial' && trialEndsAt) {
    const daysLeft = trialDaysLeft(trialEndsAt, now);
    return {
      kind: 'trial',
      daysLeft,
      title: t('daysLeft', {count: daysLeft}),
      detail: t('trialEnds', {date: date(trialEndsAt)}),
    };
  }
  return {kind: 'free', title: t('free'), detail: t(trialEndsAt ? 'trialOver' : 'trialAhead')};
}
