import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {Banner, type Glyph, type Tone} from '../../components';
import {useAnnouncement} from '../../hooks';
import {useCheckout} from './checkout';
import {checkout, type Outcome} from './state';
import {useTexts} from './texts';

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

/** How the latest purchase went. It stays until the next one, or until the screen is left. */
export function useCheckoutNews(): News | null {
  const t = useTexts();
  const {step, outcome} = useCheckout();
  useEffect(() => () => void checkout.actions.left(), []);
  const news = step === 'confirming' ? {kind: step} : outcome;
  return news && {kind: news.kind, message: news.kind === 'refused' ? news.message : t(news.kind)};
}

export function CheckoutNotice({kind, message}: News): ReactNode {
  useAnnouncement(message);
  return (
    <View role="status">
      <Banner {...LOOKS[kind]} message={message} />
    </View>
  );
}
