import CreditCard from 'lucide-react-native/icons/credit-card';
import type {ReactNode} from 'react';
import {Banner, Column} from '../../components';
import {ManageButton, useStoreName} from '../purchases';
import {useMe} from '../session';
import {useTexts} from './texts';

/** What deleting the account means for this member's money. Nothing, if they have none at stake. */
export function BillingFarewell(): ReactNode {
  const t = useTexts();
  const {entitlement, coins} = useMe();
  const renewing = entitlement.subscription?.renewsAs ? entitlement.subscription : null;
  const store = useStoreName(renewing?.platform ?? 'ios');
  if (!renewing && coins === 0) return null;
  const lines = [
    renewing && t('cancelFirst', {store}),
    coins > 0 && t('coinsLost', {count: coins}),
  ];
  return (
    <Column gap="sm">
      <Banner
        icon={CreditCard}
        title={renewing ? t('billingContinues') : undefined}
        message={lines.filter(Boolean).join(' ')}
      />
      {renewing && <ManageButton subscription={renewing} />}
    </Column>
  );
}
