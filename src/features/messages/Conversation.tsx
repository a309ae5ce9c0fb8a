import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useEffect, type ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  space,
  Spinner,
  Touchable,
} from '../../components';
import {useNavigate} from '../../hooks';
import {useMemberMenu} from '../blocks';
import {chat, closedBy, isReachable, useOutbox, useThread, type Thread} from '../chat';
import {MemberAvatar, useMemberName} from '../members';
import {ScamSuspensionWarning} from '../safety';
import {Activity} from './Activity';
import {Composer} from './Composer';
import {History} from './History';
import type {Inserts} from './MessageRow';
import {useTexts} from './texts';
import {useClosure} from './useClosure';

interface ConversationProps {
  userId: string;
  /** A text to put in the composer, such as a conversation starter. */
  draft?: string;
  inserts: Inserts;
}

function Menu({thread}: {thread: Thread}) {
  const t = useTexts();
  const navigate = useNavigate();
  const closure = useClosure(thread);
  const {partner, conversation} = thread;
  const {userId, displayName} = partner;
  const canClose = conversation && isReachable(partner) && !closedBy(thread);
  const viewProfile = {label: t('viewProfile'), onPress: () => navigate.open('Member', {userId})};
  const openMenu = useMemberMenu({
    userId,
    displayName,
    conversationId: conversation?.id,
    actions: [
      ...(partner.state === 'visible' ? [viewProfile] : []),
      ...(canClose ? [{label: t('sayNoThanks'), onPress: closure.close}] : []),
    ],
    onBlocked: () => navigate.openTab('Messages'),
  });
  return <IconButton icon={Ellipsis} label={t('more')} onPress={openMenu} />;
}

function Portrait({thread: {partner}}: {thread: Thread}) {
  const t = useTexts();
  const navigate = useNavigate();
  const avatar = <MemberAvatar member={partner} size={44} />;
  if (partner.state !== 'visible') return avatar;
  return (
    <Touchable
      aria-label={t('viewProfile')}
      onPress={() => navigate.open('Member', {userId: partner.userId})}
    >
      {avatar}
    </Touchable>
  );
}

function Messages({thread, inserts}: {thread: Thread; inserts: Inserts}) {
  const t = useTexts();
  const outbox = useOutbox(thread.partner.userId);
  if (thread.messages.length + outbox.length > 0)
    return <History thread={thread} inserts={inserts} />;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.empty}
    >
      {isReachable(thread.partner) && (
        <EmptyState icon={MessageCircle} title={t('firstTitle')} message={t('firstHint')} />
      )}
    </ScrollView>
  );
}

export function Conversation({userId, draft, inserts}: ConversationProps): ReactNode {
  const t = useTexts();
  const nameOf = useMemberName();
  const navigation = useNavigation<{setParams(params: {draft: undefined}): void}>();
  const {thread, error} = useThread(userId);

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
  return (
    <Screen
      title={nameOf(thread.partner)}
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
      <Messages thread={thread} inserts={inserts} />
      <Activity thread={thread} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.edge},
});
