import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Conversation} from '#contract/chat/views';
import {Badge, Card, Column, Row, Text, Touchable} from '../../components';
import {useNavigate, useTexts, useTownName} from '../../hooks';
import {MemberAvatar, useInCommon, useMemberName} from '../members';
import {Folded} from './Folded';
import {RequestAnswers} from './RequestAnswers';

function Facts({sender}: {sender: NonNullable<Conversation['sender']>}) {
  const townName = useTownName();
  const inCommon = useInCommon(sender);
  return (
    <Text variant="caption" color="muted">
      {`${townName(sender.city)} · ${inCommon}`}
    </Text>
  );
}

interface RequestCardProps {
  request: Conversation;
  onAnswered?: () => void;
}

export function RequestCard({request, onAnswered}: RequestCardProps): ReactNode {
  const t = useTexts('chat');
  const forTwo = useTexts('questionsForTwo');
  const {open} = useNavigate();
  const {id, partner, sender, unread, lastMessage} = request;
  const {content, folded} = lastMessage;
  const name = useMemberName()(partner);
  const ink = partner.displayName ? 'text' : 'muted';
  const summary = {date: 'dateProposal', closed: 'closedShort', reopened: 'reopenedShort'} as const;
  const words = 'text' in content && content.text;
  const plain = lastMessage.kind === 'text' ? words : t(summary[lastMessage.kind]);
  const preview =
    content.kind === 'question'
      ? forTwo('preview', {question: forTwo(`question.${content.questionId}`)})
      : plain;
  const hidesPreview = folded && lastMessage.kind === 'text';

  return (
    <Card testID="request">
      <Touchable onPress={() => open('Conversation', {userId: partner.userId})}>
        <Column gap="sm">
          <Row gap="md">
            <MemberAvatar member={partner} size={48} />
            <Column gap="none" grow>
              <Text variant="heading" color={ink}>
                <Text variant="heading" color={ink}>
                  {name}
                </Text>
                {sender?.age && `, ${sender.age}`}
              </Text>
              {sender && <Facts sender={sender} />}
            </Column>
            {unread > 0 && (
              <View role="img" aria-label={t('unread', {count: unread})}>
                <Badge count={unread} />
              </View>
            )}
          </Row>
          {!hidesPreview && <Text numberOfLines={3}>{preview}</Text>}
        </Column>
      </Touchable>
      {hidesPreview && (
        <Folded key={lastMessage.id} senderId={partner.userId} conversationId={id}>
          <Text>{preview}</Text>
        </Folded>
      )}
      <RequestAnswers key={id} request={request} onAnswered={onAnswered} />
    </Card>
  );
}
