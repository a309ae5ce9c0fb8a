import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactNode} from 'react';
import type {ScamWarning as Warning} from '#contract/scams/kinds';
import {Banner} from '../../components';
import {useTexts} from '../../hooks';

interface ScamWarningProps {
  warning: Warning;
  onReport: () => void;
}

/** Stands beside a received message. It advises, and accuses nobody. */
export function ScamWarning({warning, onReport}: ScamWarningProps): ReactNode {
  const t = useTexts('scams');
  return (
    <Banner
      icon={ShieldAlert}
      title={t('title')}
      message={t(warning)}
      action={{label: t('report'), onPress: onReport}}
    />
  );
}
