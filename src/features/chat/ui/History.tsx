import {FlashList, type FlashListRef} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, IconButton, LIST_DEFAULTS, space, Spinner, Text} from '../../../components';
import {useTexts} from '../../../hooks';
import {chat} from '../store';
import {isShort, oldestSeq, type ThreadSummary} from '../state/thread';
import {
  useFirstUnreadSeq,
  useLacksUnread,
  useMessages,
  useOlderFailure,
  useOutbox,
  useUnreadCount,
} from '../hooks';
import {useMemberName} from '../../members';
import {Introduction} from './Introduction';
import {endsRun, isStored, keyOf, startsDay, typeOf, type Line} from './lines';
import {MessageRow, type Inserts} from './MessageRow';
import {OutgoingRow} from './OutgoingRow';
import {useFollowEnd} from './useFollowEnd';
import {useReadOnScreen} from './useReadOnScreen';

function Older({partnerId}: {partnerId: string}) {
  const t = useTexts('chat');
  const failure = useOlderFailure(partnerId);
  return (
    <View style={styles.older}>
      {failure ? (
        <Text variant="caption" color="muted" center>
          {failure.code === 'offline' ? t('olderOffline') : failure.message}
        </Text>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

function ToNewest({partnerId, onPress}: {partnerId: string; onPress: () => void}) {
  const t = useTexts('chat');
  return (
    <View style={styles.toNewest}>
      <Badge count={useUnreadCount(partnerId)} />
      <IconButton icon={ArrowDown} variant="raised" label={t('toNewest')} onPress={onPress} />
    </View>
  );
}

interface HistoryProps {
  thread: ThreadSummary;
  inserts: Inserts;
}

function Lines({thread, inserts, newFrom}: HistoryProps & {newFrom: number | undefined}) {
  const t = useTexts('chat');
  const {partner} = thread;
  const {userId: partnerId} = partner;
  const readSeq = thread.conversation?.partnerReadSeq ?? 0;
  const nameOf = useMemberName();
  const authors = useMemo(() => ({own: t('you'), partner: nameOf(partner)}), [t, nameOf, partner]);
  const messages = useMessages(partnerId);
  const outbox = useOutbox(partnerId);
  const lines = useMemo(() => [...messages, ...outbox], [messages, outbox]);
  const list = useRef<FlashListRef<Line>>(null);
  const indexOf = (seq: number | undefined) =>
    seq === undefined ? undefined : Math.max(0, seq - oldestSeq({messages}));
  const {offersEnd, goToEnd, listProps} = useFollowEnd(list, indexOf(useFirstUnreadSeq(partnerId)));
  const {hasShown, watchers} = useReadOnScreen(partnerId);

  // Rows that are added above while the list is still finding its first place make it lose that.
  const [timesAtStart, setTimesAtStart] = useState(0);
  useEffect(() => {
    if (hasShown && timesAtStart > 0) void chat.loadOlder(partnerId);
  }, [hasShown, timesAtStart, partnerId]);

  const newestOutgoing = outbox[outbox.length - 1]?.clientId;
  const [leftUnsent] = useState(newestOutgoing);
  const showOutgoing = useEffectEvent(goToEnd);
  useEffect(() => {
    if (newestOutgoing && newestOutgoing !== leftUnsent) showOutgoing();
  }, [newestOutgoing, leftUnsent]);

  const renderItem = useCallback(
    ({item, index}: {item: Line; index: number}) => {
      if (!isStored(item)) return <OutgoingRow outgoing={item} partnerId={partner.userId} />;
      return (
        <MessageRow
          message={item}
          partner={partner}
          authors={authors}
          startsDay={startsDay(item, messages[index - 1])}
          startsNew={item.seq === newFrom && item.seq > 1}
          endsRun={endsRun(item, messages[index + 1], readSeq)}
          isRead={item.seq <= readSeq}
          inserts={inserts}
        />
      );
    },
    [messages, partner, authors, readSeq, newFrom, inserts],
  );

  return (
    <>
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListHeaderComponent={
          oldestSeq({messages}) > 1 ? (
            <Older partnerId={partnerId} />
          ) : thread.card ? (
            <Introduction card={thread.card} />
          ) : null
        }
        maintainVisibleContentPosition={{startRenderingFromBottom: true}}
        initialScrollIndex={indexOf(newFrom)}
        onStartReached={() => setTimesAtStart(times => times + 1)}
        onStartReachedThreshold={1}
        viewabilityConfigCallbackPairs={watchers}
        {...listProps}
        {...LIST_DEFAULTS}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {offersEnd && <ToNewest partnerId={partnerId} onPress={goToEnd} />}
    </>
  );
}

/** Opens at the first unread message, or else at the end. */
export function History({thread, inserts}: HistoryProps): ReactNode {
  const {userId: partnerId} = thread.partner;
  const messages = useMessages(partnerId);
  const lacksUnread = useLacksUnread(partnerId);
  const firstUnread = useFirstUnreadSeq(partnerId);
  // It starts afresh when the newest page, or the unread, join the messages at hand.
  const stage = lacksUnread ? 'lacking' : isShort({messages}) ? 'short' : 'paged';
  const [opening, setOpening] = useState({stage, newFrom: firstUnread});
  if (opening.stage !== stage)
    setOpening({stage, newFrom: lacksUnread ? undefined : (opening.newFrom ?? firstUnread)});
  return <Lines key={opening.stage} thread={thread} inserts={inserts} newFrom={opening.newFrom} />;
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: space.edge},
  older: {minHeight: 72, justifyContent: 'center'},
  toNewest: {
    position: 'absolute',
    right: space.edge,
    bottom: space.sm,
    alignItems: 'center',
    gap: space.xs,
  },
});
