import {useState, type ReactNode} from 'react';
import {Screen} from '../components';
import {
  Coins,
  PlanPicker,
  PremiumCard,
  CheckoutNews,
  RestoreButton,
  ShopNote,
  useCheckoutNews,
  usePrices,
} from '../features/billing';
import {LegalLinks} from '../features/publicPages';
import {useTexts} from '../hooks';

export default function PremiumPage({first}: {first?: 'coins'}): ReactNode {
  const t = useTexts('premium');
  const prices = usePrices();
  const news = useCheckoutNews();
  // The page keeps its order once it is open, so that nothing moves under its scroll position.
  const [coinsFirst] = useState(first === 'coins');
  const coins = <Coins prices={prices} />;
  return (
    <Screen title={t('title')} footer={news.length > 0 && <CheckoutNews news={news} />}>
      {!coinsFirst && <PremiumCard />}
      <ShopNote />
      {coinsFirst && coins}
      {coinsFirst && <PremiumCard />}
      <PlanPicker prices={prices} />
      {!coinsFirst && coins}
      <RestoreButton />
      <LegalLinks pages={['terms', 'privacy']} />
    </Screen>
  );
}
