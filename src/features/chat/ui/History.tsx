import {FlashList, type FlashListRef} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useCallback, useEffect, useMemo, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, IconButton, LIST_DEFAULTS, space, Spinner, Text} from '../../../components';
import {useTexts} from '../../../hooks';
import {chat} from '../store';
import {isShort, oldestSeq, type ThreadSummary} from '../state/thread';
import {useMessages, useOlderFailure, useOutbox, useUnreadCount} from '../hooks';
import {useMemberName} from '../../members';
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

export function History({thread, inserts}: {thread: ThreadSummary; inserts: Inserts}): ReactNode {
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
  const {isFar, goToEnd, listProps} = useFollowEnd(list);
  const onViewableItemsChanged = useReadOnScreen(partnerId);

  const newestOutgoing = outbox[outbox.length - 1]?.clientId;
  useEffect(() => {
    if (newestOutgoing) goToEnd();
  }, [newestOutgoing, goToEnd]);

  const renderItem = useCallback(
    ({item, index}: {item: Line; index: number}) => {
      if (!isStored(item)) return <OutgoingRow outgoing={item} partnerId={partner.userId} />;
      return (
        <MessageRow
          message={item}
          partner={partner}
          authors={authors}
          startsDay={startsDay(item, messages[index - 1])}
          endsRun={endsRun(item, messages[index + 1], readSeq)}
          isRead={item.seq <= readSeq}
          inserts={inserts}
        />
      );
    },
    [messages, partner, authors, readSeq, inserts],
  );

  return (
    <>
      <FlashList
        // It starts afresh from the bottom when the newest page joins the last message.
        key={isShort({messages}) ? 'short' : 'paged'}
        ref={list}
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListHeaderComponent={oldestSeq({messages}) > 1 ? <Older partnerId={partnerId} /> : null}
        maintainVisibleContentPosition={{startRenderingFromBottom: true}}
        onStartReached={() => void chat.loadOlder(partnerId)}
        onStartReachedThreshold={1}
        onViewableItemsChanged={onViewableItemsChanged}
        {...listProps}
        {...LIST_DEFAULTS}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {isFar && <ToNewest partnerId={partnerId} onPress={goToEnd} />}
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
