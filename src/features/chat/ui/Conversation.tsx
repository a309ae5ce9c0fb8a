import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useEffect, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {EmptyState, ErrorState, Screen, space, Spinner} from '../../../components';
import {useTexts} from '../../../hooks';
import {chat} from '../store';
import {isReachable, type ThreadSummary} from '../state/thread';
import {useOutbox, useThread, useThreadFailure} from '../hooks';
import {BlockedNotice, useBlock} from '../../blocks';
import {ScamSuspensionWarning} from '../../scams';
import {Activity} from './Activity';
import {Composer} from './Composer';
import {Menu, Portrait, useTitles} from './ConversationHeader';
import {History} from './History';
import {Introduction} from './Introduction';
import type {Inserts} from './MessageRow';

interface ConversationProps {
  userId: string;
  /** A text to put in the composer, such as a conversation starter. */
  draft?: string;
  inserts: Inserts;
  /** What cannot wait until the member leaves the conversation. */
  urgent: ReactNode;
}

function Messages({thread, inserts}: {thread: ThreadSummary; inserts: Inserts}) {
  const t = useTexts('chat');
  const outbox = useOutbox(thread.partner.userId);
  if (thread.conversation || outbox.length > 0)
    return <History thread={thread} inserts={inserts} />;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.empty}
    >
      {thread.card && <Introduction card={thread.card} />}
      {isReachable(thread.partner) && !thread.contactLimit && (
        <EmptyState icon={MessageCircle} title={t('firstTitle')} message={t('firstHint')} />
      )}
    </ScrollView>
  );
}

export function Conversation({userId, draft, inserts, urgent}: ConversationProps): ReactNode {
  const t = useTexts('chat');
  const navigation = useNavigation<{setParams(params: {draft: undefined}): void}>();
  const thread = useThread(userId);
  const titles = useTitles(thread);
  const error = useThreadFailure(userId);
  const blocks = useTexts('blocks');
  const {blocked} = useBlock(thread?.partner.state === 'unavailable' ? userId : null);

  useEffect(() => chat.enter(userId), [userId]);
  useEffect(() => {
    if (!draft) return;
    chat.suggest(userId, draft);
    // Left in the address, it would come back with every reload.
    navigation.setParams({draft: undefined});
  }, [userId, draft, navigation]);

  if (!thread) {
    return (
      <Screen title={t('conversation')}>
        {error ? (
          <ErrorState error={error} onRetry={() => void chat.refreshThread(userId)} />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }
  if (blocked) {
    return (
      <Screen title={blocks('blockedMember')}>
        <ScamSuspensionWarning userId={userId} />
        <BlockedNotice userId={userId} />
      </Screen>
    );
  }
  return (
    <Screen
      {...titles}
      leading={<Portrait thread={thread} />}
      actions={<Menu thread={thread} />}
      footer={
        <>
          {!isReachable(thread.partner) && <ScamSuspensionWarning userId={userId} />}
          <Composer thread={thread} />
        </>
      }
      scroll={false}
    >
      {urgent}
      <Messages thread={thread} inserts={inserts} />
      <Activity thread={thread} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.edge},
});
