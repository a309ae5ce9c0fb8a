import type {ReactNode} from 'react';
import {Button} from '../../../components';
import {useOnline, useTexts} from '../../../hooks';
import {getShop} from '../../../services/purchases';
import {restore, useCheckout} from './checkout';

export function RestoreButton(): ReactNode {
  const t = useTexts('purchases');
  const online = useOnline();
  const {step} = useCheckout();
  const shop = getShop();
  if (!shop) return null;
  return (
    <Button
      variant="secondary"
      label={t('restore')}
      busy={step === 'restoring'}
      disabled={!online}
      onPress={() => restore(shop)}
    />
  );
}
