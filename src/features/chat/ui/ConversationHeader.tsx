import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactNode} from 'react';
import {IconButton, Touchable} from '../../../components';
import {useNavigate, useTexts, useTownName} from '../../../hooks';
import {useMemberMenu} from '../../blocks';
import {awaitsAnswer, closedBy, isReachable, type ThreadSummary} from '../state/thread';
import {MemberAvatar, nameAndAge, useMemberName} from '../../members';
import {useTidy} from '../../requests';
import {chat} from '../store';
import {useClosure} from './useClosure';

function useTidyActions({conversation}: ThreadSummary) {
  const t = useTexts('requests');
  const tidy = useTidy();
  if (!conversation) return [];
  const {id, muted, archived} = conversation;
  return ([muted ? 'unmute' : 'mute', archived ? 'unarchive' : 'archive'] as const).map(change => ({
    label: t(`do.${change}`),
    onPress: () => tidy(id, change).then(() => chat.catchUp()),
  }));
}

export function Menu({thread}: {thread: ThreadSummary}): ReactNode {
  const t = useTexts('chat');
  const navigate = useNavigate();
  const closure = useClosure(thread);
  const {partner, conversation} = thread;
  const {userId, displayName} = partner;
  const canClose =
    conversation && isReachable(partner) && !closedBy(thread) && !awaitsAnswer(thread);
  const viewProfile = {label: t('viewProfile'), onPress: () => navigate.open('Member', {userId})};
  const tidyActions = useTidyActions(thread);
  const openMenu = useMemberMenu({
    userId,
    displayName,
    conversationId: conversation?.id,
    actions: [
      ...(partner.state === 'visible' ? [viewProfile] : []),
      ...tidyActions,
      ...(canClose ? [{label: t('sayNoThanks'), onPress: closure.close}] : []),
    ],
    onBlocked: () => navigate.openTab('Messages'),
  });
  return <IconButton icon={Ellipsis} label={t('more')} onPress={openMenu} />;
}

/** "Jan, 36" over "Kraków · 90% in common", or as much of that as may be shown. */
export function useTitles(thread: ThreadSummary | undefined): {title: string; subtitle?: string} {
  const t = useTexts('members');
  const nameOf = useMemberName();
  const townName = useTownName();
  if (!thread?.card) return {title: thread ? nameOf(thread.partner) : ''};
  const {card, partner} = thread;
  return {
    title: nameAndAge({displayName: nameOf(partner), age: card.age}),
    subtitle: `${townName(card.city)} · ${t('inCommon', {score: card.score})}`,
  };
}

export function Portrait({thread: {partner}}: {thread: ThreadSummary}): ReactNode {
  const t = useTexts('chat');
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
