import BellOff from 'lucide-react-native/icons/bell-off';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Message} from '#contract/chat/views';
import {
  Badge,
  Column,
  radius,
  Row,
  space,
  Tag,
  Text,
  Touchable,
  useColors,
  type ColorName,
} from '../../../components';
import {useNavigate, useOpenBeside, useTexts} from '../../../hooks';
import {closedBy, isYourTurn, type ThreadSummary} from '../state/thread';
import {
  useDraft,
  useOutbox,
  usePartnerTyping,
  usePreviewed,
  useThread,
  useUnreadCount,
} from '../hooks';
import {MemberAvatar, useMemberName} from '../../members';
import {useDayName} from './days';
import {useEventText} from './useEventText';

function usePreview(thread: ThreadSummary, unread: number): {text: string; color?: ColorName} {
  const t = useTexts('chat');
  const requests = useTexts('requests');
  const forTwo = useTexts('questionsForTwo');
  const {userId} = thread.partner;
  const isTyping = usePartnerTyping(userId);
  const hasFailed = useOutbox(userId).some(({status}) => status === 'failed');
  const draft = useDraft(userId).trim();
  const last = usePreviewed(userId);
  const eventText = useEventText(thread.partner);

  function previewOf({content, senderId, folded}: Message): string {
    const signed = (text: string) => (senderId === userId ? text : t('byYou', {text}));
    switch (content.kind) {
      case 'question':
        return signed(forTwo('preview', {question: forTwo(`question.${content.questionId}`)}));
      case 'text':
      case 'question_answer':
        return folded ? requests('hiddenPreview') : signed(content.text);
      case 'date':
        return signed(t('dateProposal'));
      case 'closed':
      case 'still_closed':
        return t('closedShort');
      case 'reopened':
        return t('reopenedShort');
      default:
        return eventText(content.kind, senderId);
    }
  }

  if (hasFailed) return {text: t('failed'), color: 'danger'};
  if (isTyping) return {text: t('typingShort'), color: 'accent'};
  if (draft && unread === 0 && !closedBy(thread)) return {text: t('draft', {text: draft})};
  return {text: last ? previewOf(last) : ''};
}

function Summary({thread}: {thread: ThreadSummary}) {
  const t = useTexts('chat');
  const navigate = useNavigate();
  const requests = useTexts('requests');
  const dayName = useDayName('brief');
  const {partner, conversation} = thread;
  const name = useMemberName()(partner);
  const unread = useUnreadCount(partner.userId);
  const preview = usePreview(thread, unread);
  const isOpen = useOpenBeside('Conversation')?.userId === partner.userId;
  const {accentFill} = useColors();
  const when = conversation && dayName(conversation.lastMessage.sentAt);

  return (
    <Touchable
      onPress={() => navigate.open('Conversation', {userId: partner.userId})}
      aria-current={isOpen}
      style={styles.row}
    >
      {isOpen && <View style={[styles.open, {backgroundColor: accentFill}]} />}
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
          {conversation?.muted && <Tag label={requests('muted')} icon={BellOff} />}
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
}

export const ConversationRow = memo(function ConversationRow({
  partnerId,
}: {
  partnerId: string;
}): ReactNode {
  const thread = useThread(partnerId);
  return thread && <Summary thread={thread} />;
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md},
  open: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: -space.md,
    right: -space.md,
    borderRadius: radius.control,
  },
  tight: {rowGap: 2},
  shrinking: {flexGrow: 1, flexBasis: 120},
});
