import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Gem from 'lucide-react-native/icons/gem';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TRIAL_DAYS} from '#contract/billing/rules';
import {
  Card,
  Column,
  Icon,
  makeStyles,
  ProgressBar,
  Row,
  space,
  Text,
  type Glyph,
} from '../../../components';
import {useTexts} from '../../../hooks';
import {ManageButton} from '../purchases/ManageButton';
import {usePremium} from './usePremium';
import {usePremiumSummary} from './usePremiumSummary';

function Benefit({icon, label}: {icon: Glyph; label: string}) {
  return (
    <Row gap="md">
      <Icon icon={icon} size={20} color="accent" />
      <Column grow>
        <Text variant="label">{label}</Text>
      </Column>
    </Row>
  );
}

/** Where the member stands, and what Premium gives. */
export function PremiumCard(): ReactNode {
  const t = useTexts('premium');
  const styles = useStyles();
  const {subscription} = usePremium();
  const summary = usePremiumSummary();
  return (
    <Card flush>
      <Column style={styles.summary}>
        <Row gap="lg" wrap align="flex-start">
          <View style={styles.arch}>
            <Icon icon={Gem} size={24} color="onAccent" />
          </View>
          <Column gap="xs" style={styles.words}>
            <Text variant="name" level={2}>
              {summary.title}
            </Text>
            <Text variant="caption">{summary.detail}</Text>
          </Column>
        </Row>
        {summary.kind === 'trial' && (
          <ProgressBar share={summary.daysLeft / TRIAL_DAYS} label={t('trialProgress')} />
        )}
        {subscription && <ManageButton subscription={subscription} />}
      </Column>
      <Column style={styles.benefits}>
        <Benefit icon={MessageCircle} label={t('write')} />
        <Benefit icon={CalendarHeart} label={t('propose')} />
        <Text variant="caption" color="muted">
          {t('alwaysFree')}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  summary: {padding: space.lg, backgroundColor: colors.accentFill},
  arch: {
    width: 48,
    height: 60,
    paddingTop: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.accent,
  },
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 200},
  benefits: {padding: space.lg},
}));
