import {useIsFocused} from '@react-navigation/native';
import {FlashList, type FlashListRef, type ViewToken} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useCallback, useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Message} from '#contract/chat/views';
import {MINUTE_MS} from '#contract/common/calendar';
import {Badge, IconButton, PLAIN_SCROLLER, space, Spinner, Text} from '../../components';
import {useForeground} from '../../hooks';
import {
  chat,
  isWritten,
  unreadCount,
  useOlderFailure,
  useOutbox,
  type Outgoing,
  type Thread,
} from '../chat';
import {isSameDay} from './days';
import {MessageRow, OutgoingRow, type Inserts} from './MessageRow';
import {useTexts} from './texts';
import {useFollowEnd} from './useFollowEnd';

const RUN_MS = 5 * MINUTE_MS;

type Line = Message | Outgoing;

const isStored = (line: Line): line is Message => 'id' in line;
// The client id carries a row over from being sent to being stored.
const keyOf = (line: Line) => (isStored(line) ? (line.clientId ?? line.id) : line.clientId);
const typeOf = (line: Line) => (isStored(line) ? line.kind : 'outgoing');

function continuesRun(message: Message, next: Message | undefined, readSeq: number): boolean {
  if (!next || next.senderId !== message.senderId || !isWritten(next)) return false;
  const isLastRead = message.clientId !== null && message.seq === readSeq;
  return !isLastRead && Date.parse(next.sentAt) - Date.parse(message.sentAt) < RUN_MS;
}

/** A message counts as read once it is on this screen while the screen is in front. */
function useReadOnScreen(partnerId: string) {
  const [newestShown, setNewestShown] = useState(0);
  const focused = useIsFocused();
  const inFront = useForeground() && focused;
  useEffect(() => {
    if (inFront && newestShown > 0) chat.markSeen(partnerId, newestShown);
  }, [inFront, newestShown, partnerId]);

  return useCallback(({viewableItems}: {viewableItems: ViewToken<Line>[]}) => {
    const seqs = viewableItems.map(({item}) => (isStored(item) ? item.seq : 0));
    setNewestShown(before => Math.max(before, ...seqs));
  }, []);
}

function Older({partnerId}: {partnerId: string}) {
  const t = useTexts();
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

export function History({thread, inserts}: {thread: Thread; inserts: Inserts}): ReactNode {
  const t = useTexts();
  const {partner, messages} = thread;
  const {userId: partnerId} = partner;
  const readSeq = thread.conversation?.partnerReadSeq ?? 0;
  const outbox = useOutbox(partnerId);
  const lines = useMemo(() => [...messages, ...outbox], [messages, outbox]);
  const list = useRef<FlashListRef<Line>>(null);
  const {isFar, goToEnd, listProps} = useFollowEnd(list);
  const onViewableItemsChanged = useReadOnScreen(partnerId);

  const newestOutgoing = outbox[outbox.length - 1]?.clientId;
  useEffect(() => {
    if (newestOutgoing) goToEnd();
  }, [newestOutgoing, goToEnd]);

  const renderItem = useCallback(
    ({item, index}: {item: Line; index: number}) => {
      if (!isStored(item)) return <OutgoingRow outgoing={item} partnerId={partner.userId} />;
      const previous = messages[index - 1];
      return (
        <MessageRow
          message={item}
          partner={partner}
          startsDay={previous ? !isSameDay(previous.sentAt, item.sentAt) : item.seq === 1}
          endsRun={!continuesRun(item, messages[index + 1], readSeq)}
          isRead={item.seq <= readSeq}
          inserts={inserts}
        />
      );
    },
    [messages, partner, readSeq, inserts],
  );

  return (
    <>
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListHeaderComponent={(messages[0]?.seq ?? 1) > 1 ? <Older partnerId={partnerId} /> : null}
        maintainVisibleContentPosition={{startRenderingFromBottom: true}}
        onStartReached={() => void chat.loadOlder(partnerId)}
        onStartReachedThreshold={1}
        onViewableItemsChanged={onViewableItemsChanged}
        {...listProps}
        {...PLAIN_SCROLLER}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {isFar && (
        <View style={styles.toNewest}>
          <Badge count={unreadCount(thread)} />
          <IconButton icon={ArrowDown} variant="raised" label={t('toNewest')} onPress={goToEnd} />
        </View>
      )}
    </>
  );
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
