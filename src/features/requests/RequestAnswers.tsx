import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Conversation} from '#contract/chat/views';
import {passMember, undoPass} from '#contract/likes/endpoints';
import {acceptConversation} from '#contract/requests/endpoints';
import {Button, Row, useToast} from '../../components';
import {useMutation, useOnline, useTexts} from '../../hooks';
import {call, refresh} from '../../services/http';
import {useTidy} from './useTidy';

type Answer = 'accepted' | 'declined' | 'undone';

interface RequestAnswersProps {
  request: Pick<Conversation, 'id' | 'partner' | 'archived'>;
  declineLabel?: string;
  onAnswered?: (answer: Answer) => void;
}

export function RequestAnswers({
  request,
  declineLabel,
  onAnswered,
}: RequestAnswersProps): ReactNode {
  const t = useTexts('requests');
  const toast = useToast();
  const tidy = useTidy();
  const online = useOnline();
  const accepting = useMutation(acceptConversation);
  const passing = useMutation(passMember);
  const {id, partner, archived} = request;
  const sender = {params: {userId: partner.userId}};

  function settle(answer: Answer, {error}: {error?: {message: string}}) {
    if (error) toast(error.message);
    else onAnswered?.(answer);
    refresh('requests');
    return !error;
  }

  async function decline() {
    if (!settle('declined', await passing.run(sender))) return;
    const undo = async () => settle('undone', await call(undoPass, sender));
    toast(t('declined'), {label: t('undo'), onPress: () => void undo()});
  }

  if (partner.state === 'unavailable' || partner.state === 'deleted') {
    return (
      !archived && (
        <Button
          compact
          variant="secondary"
          label={t('do.archive')}
          disabled={!online}
          onPress={async () => (await tidy(id, 'archive')) && onAnswered?.('declined')}
        />
      )
    );
  }
  return (
    <Row wrap>
      {!archived && (
        <Button
          compact
          variant="secondary"
          label={declineLabel ?? t('decline')}
          busy={passing.isRunning}
          disabled={!online || accepting.isRunning}
          onPress={decline}
          style={styles.answer}
        />
      )}
      <Button
        compact
        label={t('accept')}
        busy={accepting.isRunning}
        disabled={!online || passing.isRunning}
        onPress={async () => settle('accepted', await accepting.run({params: {id}, body: {}}))}
        style={styles.answer}
      />
    </Row>
  );
}

const styles = StyleSheet.create({answer: {flexGrow: 1, minWidth: '45%'}});
