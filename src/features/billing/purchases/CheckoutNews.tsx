import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactNode} from 'react';
import {isPlan, PACK_COINS} from '#contract/billing/products';
import {Banner, Column, IconButton, Row, type Glyph, type Tone} from '../../../components';
import {useAnnouncement, useTexts} from '../../../hooks';
import {useCheckout} from './checkout';
import {isSameGoods, useDebts, type Debt} from './owed';
import {checkout, type Outcome} from './state';

const GOOD = {tone: 'shared', icon: CircleCheck} as const;
const WAITING = {tone: 'notice', icon: Hourglass} as const;
const BAD = {tone: 'danger', icon: CircleAlert} as const;

const LOOKS: Record<Outcome['kind'] | 'confirming', {tone: Tone; icon: Glyph}> = {
  coinsAdded: GOOD,
  subscribed: GOOD,
  restored: GOOD,
  nothingToRestore: {tone: 'neutral', icon: Info},
  confirming: {tone: 'neutral', icon: Hourglass},
  pending: WAITING,
  delayed: WAITING,
  failed: BAD,
  refused: BAD,
};

interface News {
  kind: keyof typeof LOOKS;
  title?: string;
  message: string;
  closable?: boolean;
}

/** What is still owed, until it arrives; and how the latest purchase went, until that is closed. */
export function useCheckoutNews(): News[] {
  const t = useTexts('purchases');
  const coins = useTexts('coins');
  const {step, productId: chosen, outcome} = useCheckout();
  const debts = useDebts().filter(debt => !isSameGoods(chosen, debt.productId));
  useEffect(() => () => void checkout.actions.dismissed(), []);

  const nameOf = ({productId}: Debt) =>
    isPlan(productId) ? t('plan') : coins('coins', {count: PACK_COINS[productId]});
  const news = (['delayed', 'pending'] as const).flatMap((kind): News[] => {
    const names = debts.filter(debt => debt.kind === kind).map(nameOf);
    return names.length > 0 ? [{kind, title: names.join(', '), message: t(kind)}] : [];
  });
  if (step === 'confirming') return [...news, {kind: step, message: t(step)}];
  if (!outcome || news.some(({kind}) => kind === outcome.kind)) return news;
  const message = outcome.kind === 'refused' ? outcome.message : t(outcome.kind);
  return [...news, {kind: outcome.kind, message, closable: true}];
}

function CheckoutBanner({kind, title, message, closable}: News) {
  const t = useTexts('common');
  useAnnouncement(message);
  return (
    <Row align="flex-start" gap="xs">
      <Column grow role="status">
        <Banner {...LOOKS[kind]} title={title} message={message} />
      </Column>
      {closable && <IconButton icon={X} label={t('close')} onPress={checkout.actions.dismissed} />}
    </Row>
  );
}

export function CheckoutNews({news}: {news: News[]}): ReactNode {
  return (
    <Column gap="sm">
      {news.map(one => (
        <CheckoutBanner key={one.kind} {...one} />
      ))}
    </Column>
  );
}
