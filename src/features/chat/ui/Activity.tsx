import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, Text} from '../../../components';
import {useAnnouncement, useTexts} from '../../../hooks';
import {usePartnerTyping, useReceivedAfter} from '../hooks';
import type {ThreadSummary} from '../state/thread';
import {useMemberName} from '../../members';

/** Shows that the partner is typing, and tells a screen reader when they have written. */
export function Activity({thread}: {thread: ThreadSummary}): ReactNode {
  const t = useTexts('chat');
  const {partner, conversation} = thread;
  const name = useMemberName()(partner);
  const isTyping = usePartnerTyping(partner.userId);

  const [seqOnOpening] = useState(conversation?.lastMessage.seq ?? 0);
  const count = useReceivedAfter(partner.userId, seqOnOpening);
  const news = count > 0 ? t('arrived', {name, count}) : null;
  useAnnouncement(news);

  return (
    <View style={styles.line}>
      <Text variant="tiny" color="muted" numberOfLines={1}>
        {isTyping ? t('typing', {name}) : ''}
      </Text>
      <Text role="status" numberOfLines={1} style={styles.unseen}>
        {news}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Its room is kept, so that the messages do not jump when typing starts.
  line: {minHeight: 16 + space.xs, paddingBottom: space.xs, paddingHorizontal: space.edge},
  unseen: {position: 'absolute', width: 1, height: 1, opacity: 0},
});
