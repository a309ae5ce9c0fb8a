import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import {useEffect, type ReactNode} from 'react';
import {Banner, Column, IconButton, Row, type Glyph, type Tone} from '../../../components';
import {useAnnouncement, useTexts} from '../../../hooks';
import {useCheckout} from './checkout';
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
  message: string;
}

/** How the latest purchase went. It stays until it is closed, or the screen is. */
export function useCheckoutNews(): News | null {
  const t = useTexts('purchases');
  const {step, outcome} = useCheckout();
  useEffect(() => () => void checkout.actions.dismissed(), []);
  const news = step === 'confirming' ? {kind: step} : outcome;
  return news && {kind: news.kind, message: news.kind === 'refused' ? news.message : t(news.kind)};
}

export function CheckoutBanner({kind, message}: News): ReactNode {
  const t = useTexts('common');
  useAnnouncement(message);
  return (
    <Row align="flex-start" gap="xs">
      <Column grow role="status">
        <Banner {...LOOKS[kind]} message={message} />
      </Column>
      {kind !== 'confirming' && (
        <IconButton icon={X} label={t('close')} onPress={checkout.actions.dismissed} />
      )}
    </Row>
  );
}
