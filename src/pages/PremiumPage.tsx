import type {ReactNode} from 'react';
import {Screen} from '../components';
import {Coins} from '../features/coins';
import {LegalLinks} from '../features/legal';
import {PlanPicker, PremiumCard, usePremiumTexts} from '../features/premium';
import {
  CheckoutNotice,
  RestoreButton,
  ShopNote,
  useCheckoutNews,
  usePrices,
} from '../features/purchases';

export default function PremiumPage(): ReactNode {
  const t = usePremiumTexts();
  const prices = usePrices();
  const news = useCheckoutNews();
  return (
    <Screen title={t('title')} footer={news && <CheckoutNotice {...news} />}>
      <PremiumCard />
      <ShopNote />
      <PlanPicker prices={prices} />
      <Coins prices={prices} />
      <RestoreButton />
      <LegalLinks pages={['terms', 'privacy']} />
    </Screen>
  );
}
