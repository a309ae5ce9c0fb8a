import type {ReactNode} from 'react';
import {Button} from '../../../components';
import {useOnline} from '../../../hooks';
import {getShop} from '../../../services/purchases';
import {restore, useCheckout} from './checkout';
import {useTexts} from './texts';

export function RestoreButton(): ReactNode {
  const t = useTexts();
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
