import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Message} from '#contract/chat/views';
import type {MemberRef} from '#contract/members/views';
import type {ScamWarning} from '#contract/safety/scamKinds';
import {Button, Column, Row, space, Text, useCommonTexts} from '../../components';
import {useAnnouncement, useFormats, useOnline} from '../../hooks';
import {chat, isWritten, type Outgoing} from '../chat';
import {useMemberName} from '../members';
import {Bubble} from './Bubble';
import {useDayName} from './days';
import {useTexts} from './texts';

/** What other features show inside a conversation. Keep the object stable. */
export interface Inserts {
  date: (dateId: string) => ReactNode;
  warning: (warning: ScamWarning, conversationId: string) => ReactNode;
}

interface MessageRowProps {
  message: Message;
  partner: MemberRef;
  startsDay: boolean;
  /** Messages written in one go share the time under the last of them. */
  endsRun: boolean;
  isRead: boolean;
  inserts: Inserts;
}

function ClosureEvent({message, partner}: Pick<MessageRowProps, 'message' | 'partner'>) {
  const t = useTexts();
  const name = useMemberName()(partner);
  const isOwn = message.senderId !== partner.userId;
  const closed = message.kind === 'closed';
  const own = closed ? 'youClosed' : 'youReopened';
  const theirs = closed ? 'theyClosed' : 'theyReopened';
  return (
    <Column gap="xs" style={styles.event}>
      {closed && (
        <Text variant="name" center>
          {t('noThanks')}
        </Text>
      )}
      <Text variant="caption" color="muted" center>
        {t(isOwn ? own : theirs, {name, gender: partner.gender})}
      </Text>
    </Column>
  );
}

function Written({message, partner, endsRun, isRead, inserts}: MessageRowProps) {
  const t = useTexts();
  const formats = useFormats();
  const name = useMemberName()(partner);
  const {text, dateId, warning, sentAt} = message;
  const isOwn = message.senderId !== partner.userId;
  const time = formats.time(sentAt);
  return (
    <Column
      gap="xs"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={endsRun ? styles.last : styles.within}
    >
      {text !== null && (
        <Bubble text={text} author={isOwn ? t('you') : name} isOwn={isOwn} hasTail={endsRun} />
      )}
      {dateId && <View style={styles.insert}>{inserts.date(dateId)}</View>}
      {warning && (
        <View style={styles.insert}>{inserts.warning(warning, message.conversationId)}</View>
      )}
      {endsRun && (
        <Text variant="tiny" color="muted">
          {isOwn ? `${time} · ${t(isRead ? 'read' : 'sent')}` : time}
        </Text>
      )}
    </Column>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const {message, partner, startsDay} = props;
  const dayName = useDayName('heading');
  return (
    <>
      {startsDay && (
        <Text variant="caption" color="muted" level={2} center style={styles.day}>
          {dayName(message.sentAt)}
        </Text>
      )}
      {isWritten(message) ? (
        <Written {...props} />
      ) : (
        <ClosureEvent message={message} partner={partner} />
      )}
    </>
  );
});

export function OutgoingRow({
  outgoing,
  partnerId,
}: {
  outgoing: Outgoing;
  partnerId: string;
}): ReactNode {
  const t = useTexts();
  const common = useCommonTexts();
  const online = useOnline();
  const {text, status, clientId} = outgoing;
  const isFailed = status === 'failed';
  useAnnouncement(isFailed ? t(status) : null);
  return (
    <Column gap="xs" align="flex-end" style={styles.last}>
      <Bubble text={text} author={t('you')} isOwn hasTail isFailed={isFailed} />
      {isFailed ? (
        <Row wrap gap="none" justify="flex-end" style={styles.actions}>
          <Text role="alert" variant="caption" color="danger" style={styles.failure}>
            {t(status)}
          </Text>
          <Button
            compact
            variant="quiet"
            label={t('edit')}
            onPress={() => chat.takeBack(partnerId, clientId)}
          />
          <Button
            compact
            variant="quiet"
            label={common('retry')}
            disabled={!online}
            onPress={() => chat.retry(partnerId)}
          />
        </Row>
      ) : (
        <Text variant="tiny" color="muted">
          {t(status)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {paddingTop: space.sm, paddingBottom: space.md},
  within: {paddingBottom: space.xs},
  last: {paddingBottom: space.md},
  insert: {width: '88%'},
  event: {paddingTop: space.md, paddingBottom: space.lg},
  actions: {maxWidth: '100%'},
  failure: {paddingRight: space.md},
});
