import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gem from 'lucide-react-native/icons/gem';
import type {ReactNode} from 'react';
import {TRIAL_REMINDER_DAYS} from '#contract/billing/rules';
import {
  Banner,
  Icon,
  makeStyles,
  radius,
  space,
  Text,
  TOUCH_TARGET,
  Touchable,
} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {TrialEnded} from './TrialEnded';
import {usePremiumSummary} from './usePremiumSummary';

/** The trial's days, its end, or a failed payment. Otherwise members are left in peace. */
export function PremiumStatus(): ReactNode {
  const t = useTexts('premium');
  const styles = useStyles();
  const {open} = useNavigate();
  const summary = usePremiumSummary();
  const {title, detail} = summary;
  const onPress = () => open('Premium');

  if (summary.kind === 'paymentFailed') {
    return (
      <Banner
        icon={CreditCard}
        title={title}
        message={detail}
        action={{label: t('details'), onPress}}
      />
    );
  }
  if (summary.kind !== 'trial') return <TrialEnded />;
  if (summary.daysLeft <= TRIAL_REMINDER_DAYS) {
    return (
      <Banner
        tone="accent"
        icon={Gem}
        title={title}
        message={detail}
        action={{label: t('seePlans'), onPress}}
      />
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.strip}>
      <Icon icon={Gem} size={20} color="accent" />
      <Text variant="captionStrong" color="accent" style={styles.title}>
        {title}
      </Text>
      <Icon icon={ChevronRight} size={18} color="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentFill,
  },
  title: {flex: 1},
}));
