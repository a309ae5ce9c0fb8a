import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Message} from '#contract/chat/views';
import type {MemberRef} from '#contract/members/views';
import type {OpenQuestion} from '#contract/questions/openQuestions';
import type {ScamWarning} from '#contract/scams/kinds';
import {Column, space, Text} from '../../../components';
import {useFormats, useTexts} from '../../../hooks';
import {Folded} from '../../requests';
import {isWritten} from '../state/thread';
import {Bubble} from './Bubble';
import {useDayName} from './days';
import {useEventText, type EventKind} from './useEventText';

/** What other features show inside a conversation. Keep the object stable. */
export interface Inserts {
  date: (dateId: string) => ReactNode;
  /** Names the date that a line of news is about. */
  dateLink: (dateId: string) => ReactNode;
  question: (questionId: OpenQuestion) => ReactNode;
  warning: (warning: ScamWarning, conversationId: string) => ReactNode;
}

interface MessageRowProps {
  message: Message;
  partner: MemberRef;
  /** What a screen reader calls the two. */
  authors: {own: string; partner: string};
  startsDay: boolean;
  /** It was the first unread one when the conversation opened. */
  startsNew: boolean;
  /** Messages written in one go share the time under the last of them. */
  endsRun: boolean;
  isRead: boolean;
  inserts: Inserts;
}

interface EventProps {
  kind: EventKind;
  senderId: string;
  partner: MemberRef;
  children?: ReactNode;
}

function EventLine({kind, senderId, partner, children}: EventProps) {
  const t = useTexts('chat');
  return (
    <Column gap="xs" style={styles.event}>
      {kind === 'closed' && (
        <Text variant="name" center>
          {t('noThanks')}
        </Text>
      )}
      <Text variant="caption" color="muted" center>
        {useEventText(partner)(kind, senderId)}
      </Text>
      {children}
    </Column>
  );
}

function DayHeading({moment}: {moment: string}) {
  return (
    <Text variant="caption" color="muted" level={2} center style={styles.day}>
      {useDayName('heading')(moment)}
    </Text>
  );
}

function NewHeading() {
  const t = useTexts('chat');
  return (
    <Text variant="captionStrong" color="accent" level={2} center style={styles.day}>
      {t('newFromHere')}
    </Text>
  );
}

/** An answer may come long after its question. */
function AnswerTo({questionId, isOwn}: {questionId: OpenQuestion; isOwn: boolean}) {
  const t = useTexts('questionsForTwo');
  return (
    <Text variant="tiny" color="muted" style={[styles.asked, isOwn && styles.own]}>
      {t(`question.${questionId}`)}
    </Text>
  );
}

function Stamp({sentAt, isOwn, isRead}: {sentAt: string; isOwn: boolean; isRead: boolean}) {
  const t = useTexts('chat');
  const time = useFormats().time(sentAt);
  return (
    <Text variant="tiny" color="muted" style={[styles.stamp, isOwn && styles.own]}>
      {isOwn ? `${time} · ${t(isRead ? 'read' : 'sent')}` : time}
    </Text>
  );
}

/** Scrolling renders one in nearly every frame, so a plain message is only its bubble. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const {message, partner, authors, startsDay, startsNew, endsRun, isRead, inserts} = props;
  const {content, senderId, warning, sentAt} = message;
  const isOwn = senderId !== partner.userId;
  const insert = [styles.insert, isOwn && styles.own];

  const foldedAway = (line: ReactNode) => (
    <View style={insert}>
      <Folded key={message.id} senderId={senderId} conversationId={message.conversationId}>
        {line}
      </Folded>
    </View>
  );

  function body(): ReactElement {
    switch (content.kind) {
      case 'text':
      case 'question_answer': {
        const author = isOwn ? authors.own : authors.partner;
        const bubble = (
          <Bubble text={content.text} author={author} isOwn={isOwn} hasTail={endsRun} />
        );
        return message.folded ? foldedAway(bubble) : bubble;
      }
      case 'question': {
        const card = inserts.question(content.questionId);
        return message.folded ? foldedAway(card) : <View style={insert}>{card}</View>;
      }
      case 'date':
        return <View style={insert}>{inserts.date(content.dateId)}</View>;
      default:
        return (
          <EventLine kind={content.kind} senderId={senderId} partner={partner}>
            {'dateId' in content && inserts.dateLink(content.dateId)}
          </EventLine>
        );
    }
  }

  return (
    <>
      {startsDay && <DayHeading moment={sentAt} />}
      {startsNew && <NewHeading />}
      {content.kind === 'question_answer' && (
        <AnswerTo questionId={content.questionId} isOwn={isOwn} />
      )}
      {body()}
      {warning && <View style={insert}>{inserts.warning(warning, message.conversationId)}</View>}
      {endsRun && isWritten(message) && <Stamp sentAt={sentAt} isOwn={isOwn} isRead={isRead} />}
    </>
  );
});

const styles = StyleSheet.create({
  day: {paddingTop: space.sm, paddingBottom: space.md},
  insert: {width: '88%', marginBottom: space.xs},
  asked: {maxWidth: '84%', paddingVertical: space.xs},
  stamp: {paddingBottom: space.md},
  own: {alignSelf: 'flex-end'},
  event: {paddingTop: space.md, paddingBottom: space.lg},
});
