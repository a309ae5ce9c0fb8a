import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Radar from 'lucide-react-native/icons/radar';
import Scale from 'lucide-react-native/icons/scale';
import ScanFace from 'lucide-react-native/icons/scan-face';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '#contract/common/calendar';
import type {QueueView} from '#contract/moderation/queue';
import {CASE_KINDS, type QueueItem} from '#contract/moderation/views';
import {
  Column,
  EmptyState,
  Icon,
  makeStyles,
  PagedList,
  radius,
  Row,
  space,
  Tag,
  Text,
  Touchable,
} from '../../../components';
import {useSay, useTexts} from '../../../hooks';
import {serverNow} from '../../../services/clock';
import {useItemTitle} from '../useItemTitle';
import type {Queue} from './useQueue';

const ICONS = {
  profile: UserRound,
  verification: ScanFace,
  report: Flag,
  public_report: Globe,
  appeal: Scale,
  signal: Radar,
};

function useAge(): (since: string) => string {
  const t = useTexts('moderation');
  return since => {
    const waited = Math.max(0, serverNow().getTime() - Date.parse(since));
    if (waited < HOUR_MS) return t('minutes', {count: Math.floor(waited / MINUTE_MS)});
    if (waited < 2 * DAY_MS) return t('hours', {count: Math.floor(waited / HOUR_MS)});
    return t('days', {count: Math.floor(waited / DAY_MS)});
  };
}

function QueueRow({
  item,
  isOpen,
  onPress,
}: {
  item: QueueItem;
  isOpen: boolean;
  onPress: () => void;
}) {
  const t = useTexts('moderation');
  const say = useSay();
  const styles = useStyles();
  const ageOf = useAge();
  const {kind, urgent, reportReasons} = item;
  const what = useItemTitle()(item);
  const why = [...new Set(reportReasons)].map(reason => say(`moderation:reportReason.${reason}`));

  return (
    <Touchable
      testID="queue-item"
      aria-current={isOpen}
      onPress={onPress}
      style={[styles.row, isOpen && styles.open]}
    >
      <View style={[styles.disc, urgent && styles.urgentDisc]}>
        <Icon icon={ICONS[kind]} size={20} color={urgent ? 'danger' : 'muted'} />
      </View>
      <Column gap="xs" grow>
        <Row wrap justify="space-between" align="baseline" gap="xs">
          <Text variant="bodyStrong">{item.displayName ?? what}</Text>
          <Text variant="caption" color="muted">
            {ageOf(item.openedAt)}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {[item.displayName && what, ...why].filter(Boolean).join(' · ')}
        </Text>
        {(urgent || item.claimedByOther) && (
          <Row wrap gap="xs">
            {urgent && <Tag label={t('urgent')} tone="danger" />}
            {item.claimedByOther && <Tag label={t('claimed')} tone="notice" />}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

function Summary({counts, oldestOpenedAt}: QueueView) {
  const t = useTexts('moderation');
  const ageOf = useAge();
  if (!oldestOpenedAt) return null;
  const total = CASE_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
  return (
    <Text variant="captionStrong" color="muted">
      {t('summary', {total, age: ageOf(oldestOpenedAt)})}
    </Text>
  );
}

interface QueueListProps {
  queue: Queue;
  openId?: string | null;
  onOpen: (id: string) => void;
  children?: ReactNode;
}

export function QueueList({queue, openId, onOpen, children}: QueueListProps): ReactNode {
  const t = useTexts('moderation');
  return (
    <PagedList
      list={queue}
      keyOf={item => item.id}
      renderItem={item => (
        <QueueRow item={item} isOpen={item.id === openId} onPress={() => onOpen(item.id)} />
      )}
      header={
        <>
          {children}
          {queue.firstPage && <Summary {...queue.firstPage} />}
        </>
      }
      empty={<EmptyState icon={CircleCheck} title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.sm,
    marginVertical: space.xs,
    borderRadius: radius.control,
  },
  open: {backgroundColor: colors.accentFill},
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.neutralFill,
  },
  urgentDisc: {backgroundColor: colors.dangerFill},
}));
