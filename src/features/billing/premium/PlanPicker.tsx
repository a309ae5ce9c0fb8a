import {useState, type ReactNode} from 'react';
import {
  isPlan,
  PLAN_IDS,
  PLAN_MONTHS,
  type PlanId,
  type StorePlatform,
} from '#contract/billing/products';
import {Button, Column, Section, Text} from '../../../components';
import {useOnline, useTexts} from '../../../hooks';
import {getShop} from '../../../services/purchases';
import type {Prices} from '../../../services/purchases/types';
import {useCheckout} from '../purchases/checkout';
import {debtFor, useDebts} from '../purchases/owed';
import {useBuy} from '../purchases/useBuy';
import {PriceList} from '../purchases/PriceList';
import {useStoreName} from '../purchases/useStoreName';
import type {PriceQuery} from '../purchases/usePrices';
import {useMe} from '../../auth';
import {PlanOption} from './PlanOption';

function Plans({prices, platform}: {prices: Prices; platform: StorePlatform}) {
  const t = useTexts('premium');
  const online = useOnline();
  const store = useStoreName(platform);
  const {entitlement} = useMe();
  const buy = useBuy();
  const debts = useDebts();
  const {step, productId} = useCheckout();
  const [picked, pick] = useState<PlanId>();

  const {tier, subscription} = entitlement;
  const current = subscription?.renewsAs ?? subscription?.productId;
  const plans = PLAN_IDS.flatMap(id => (prices[id] ? {id, price: prices[id]} : []));
  // The smallest commitment comes ready-chosen, never the dearest.
  const chosen = plans.find(({id}) => id === (picked ?? current)) ?? plans[0];
  if (!chosen) return null;
  const price = chosen.price.display;
  const isCancelled = chosen.id === current && !subscription?.renewsAs;

  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label={t('plans')}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            planId={plan.id}
            price={plan.price}
            selected={plan === chosen}
            current={plan.id === subscription?.productId}
            onSelect={() => pick(plan.id)}
          />
        ))}
      </Column>
      {tier === 'trial' && <Text variant="caption">{t('billingStartsNow')}</Text>}
      {chosen.id !== current && (
        <Button
          label={subscription ? t('change') : t('subscribe', {price})}
          busy={step !== 'idle' && isPlan(productId)}
          disabled={!online || debtFor(chosen.id, debts)?.kind === 'delayed'}
          onPress={() => buy(chosen.id)}
        />
      )}
      <Text variant="caption" color="muted">
        {isCancelled
          ? t('resumeTerms', {store})
          : t('renewalTerms', {price, store, plan: t('months', {count: PLAN_MONTHS[chosen.id]})})}
      </Text>
    </>
  );
}

export function PlanPicker({prices}: {prices: PriceQuery}): ReactNode {
  const t = useTexts('premium');
  const {subscription} = useMe().entitlement;
  const shop = getShop();
  // Beside a plan in the other store, or one that waits for a payment, a new one would bill twice.
  const wouldBillTwice =
    subscription && (subscription.platform !== shop?.platform || subscription.status !== 'active');
  if (!shop || wouldBillTwice) return null;
  return (
    <Section title={t('plans')}>
      <PriceList query={prices}>
        {known => <Plans prices={known} platform={shop.platform} />}
      </PriceList>
    </Section>
  );
}
