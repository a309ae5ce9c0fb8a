import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import upperFirst from 'lodash/upperFirst';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {DAY_MS} from '#contract/common/calendar';
import {tabOf, type DateStatus} from '#contract/dates/machine';
import type {DateView} from '#contract/dates/views';
import {Column, Icon, Row, Tag, Text, type ColorName, type Glyph} from '../../components';
import {useFormats, useNow, useTexts} from '../../hooks';
import {Folded} from '../requests';
import type {DateProgress} from './progress';

const SHOW_YEAR_AFTER_MS = 90 * DAY_MS;

const LOOKS: Record<DateStatus, {icon: Glyph; color: ColorName}> = {
  proposed: {icon: CalendarHeart, color: 'accent'},
  accepted: {icon: CalendarCheck, color: 'shared'},
  done: {icon: CalendarCheck, color: 'muted'},
  countered: {icon: CalendarClock, color: 'muted'},
  lapsed: {icon: CalendarClock, color: 'muted'},
  declined: {icon: CalendarX, color: 'muted'},
  cancelled: {icon: CalendarX, color: 'muted'},
};

export function DateSummary({date, progress}: {date: DateView; progress: DateProgress}): ReactNode {
  const t = useTexts('dates');
  const formats = useFormats();
  const {status, started} = progress;
  const {icon, color} = LOOKS[status];
  const ink = tabOf(status) === 'past' && status !== 'done' ? 'muted' : 'text';
  const isLongAgo = useNow().getTime() - Date.parse(date.startsAt) > SHOW_YEAR_AFTER_MS;
  const name = date.partner.displayName;
  const tags = [
    date.highlighted &&
      status === 'proposed' && {label: t('highlighted'), icon: Sparkles, tone: 'notice' as const},
    date.safety?.mutualYes && {label: t('mutualYes'), icon: Heart, tone: 'accent' as const},
    date.safety?.share && {label: t('linkActive'), icon: ShieldCheck, tone: 'shared' as const},
  ].filter(tag => !!tag);

  const plan = (
    <>
      <Text color={ink}>{date.place}</Text>
      {!!date.note && (
        <Text variant="caption" color="muted">
          {date.note}
        </Text>
      )}
    </>
  );

  function headline() {
    if (status === 'proposed' && date.role === 'recipient')
      return name ? t('theyPropose', {name}) : t('invitation');
    return t(status === 'accepted' && started ? 'underWay' : status);
  }

  return (
    <Column gap="xs">
      <Row aria-live="polite">
        <Icon icon={icon} size={18} color={color} />
        <Text variant="captionStrong" color={color} style={styles.headline}>
          {headline()}
        </Text>
      </Row>
      <Text variant="name" color={ink}>
        {upperFirst(isLongAgo ? formats.date(date.startsAt) : formats.dayAndTime(date.startsAt))}
      </Text>
      {date.folded ? (
        <Folded key={date.id} senderId={date.partner.userId} conversationId={date.conversationId}>
          {plan}
        </Folded>
      ) : (
        plan
      )}
      {tags.length > 0 && (
        <Row wrap style={styles.tags}>
          {tags.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({headline: {flexShrink: 1}, tags: {marginTop: 4}});
