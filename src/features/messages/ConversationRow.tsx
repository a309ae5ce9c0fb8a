import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Column, Row, space, Tag, Text, Touchable, type ColorName} from '../../components';
import {useNavigate} from '../../hooks';
import {isYourTurn, unreadCount, useDraft, useOutbox, usePartnerTyping, type Thread} from '../chat';
import {MemberAvatar, useMemberName} from '../members';
import {useDayName} from './days';
import {useTexts} from './texts';

function usePreview(thread: Thread): {text: string; color?: ColorName} {
  const t = useTexts();
  const {userId} = thread.partner;
  const isTyping = usePartnerTyping(userId);
  const hasFailed = useOutbox(userId).some(({status}) => status === 'failed');
  const draft = useDraft(userId).trim();
  const last = thread.conversation?.lastMessage;

  if (hasFailed) return {text: t('failed'), color: 'danger'};
  if (isTyping) return {text: t('typingShort'), color: 'accent'};
  if (last?.kind === 'closed') return {text: t('closedShort')};
  if (draft && unreadCount(thread) === 0) return {text: t('draft', {text: draft})};
  if (last?.kind === 'reopened') return {text: t('reopenedShort')};
  const text = last?.text ?? t('dateProposal');
  return {text: last?.senderId === userId ? text : t('byYou', {text})};
}

export const ConversationRow = memo(function ConversationRow({
  thread,
}: {
  thread: Thread;
}): ReactNode {
  const t = useTexts();
  const navigate = useNavigate();
  const dayName = useDayName('brief');
  const {partner, conversation} = thread;
  const name = useMemberName()(partner);
  const preview = usePreview(thread);
  const unread = unreadCount(thread);
  const when = conversation && dayName(conversation.lastMessage.sentAt);

  return (
    <Touchable
      onPress={() => navigate.open('Conversation', {userId: partner.userId})}
      style={styles.row}
    >
      <MemberAvatar member={partner} size={56} />
      <Column gap="xs" grow>
        <Row wrap justify="space-between" align="baseline" style={styles.tight}>
          <Text
            variant="heading"
            color={partner.displayName ? 'text' : 'muted'}
            numberOfLines={1}
            style={styles.shrinking}
          >
            {name}
          </Text>
          <Text variant="caption" color={unread > 0 ? 'accent' : 'muted'}>
            {when}
          </Text>
        </Row>
        <Row wrap style={styles.tight}>
          <Text
            variant={unread > 0 ? 'captionStrong' : 'caption'}
            color={preview.color ?? (unread > 0 ? 'text' : 'muted')}
            numberOfLines={1}
            style={styles.shrinking}
          >
            {preview.text}
          </Text>
          {isYourTurn(thread) && <Tag label={t('yourTurn')} tone="accent" />}
          {unread > 0 && (
            <View role="img" aria-label={t('unread', {count: unread})}>
              <Badge count={unread} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md},
  tight: {rowGap: 2},
  shrinking: {flexGrow: 1, flexBasis: 120},
});
