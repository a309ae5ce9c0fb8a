import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, type ReactNode} from 'react';
import {commonErrors} from '#contract/common/errors';
import {barrierOf} from '#contract/requests/barrier';
import {requestErrors} from '#contract/requests/errors';
import {Banner, Button, FieldError, Text} from '../../../components';
import {useNavigate, useOnline, useSay, useTexts} from '../../../hooks';
import {refresh} from '../../../services/http';
import {chat} from '../store';
import {useDeliveryStatus, useSetback} from '../hooks';
import {awaitsAnswer, closedBy, isReachable, type ThreadSummary} from '../state/thread';
import {RequestAnswers} from '../../requests';
import {useMemberName} from '../../members';
import {usePremium} from '../../billing';
import {composerMode} from './composerMode';
import {MessageInput} from './MessageInput';
import {useClosure} from './useClosure';

/** Why the last message came back, beside the text that it was. */
function Setback({partnerId}: {partnerId: string}) {
  const t = useTexts('chat');
  const navigate = useNavigate();
  const requests = useTexts('requests');
  const setback = useSetback(partnerId);
  const needsPremium = setback?.code === commonErrors.premium_required.code;

  useEffect(() => {
    if (!needsPremium) return;
    chat.dismissSetback(partnerId);
    refresh('me');
    navigate.open('Premium');
  }, [needsPremium, navigate, partnerId]);

  if (!setback) return null;
  const {code, message} = setback;
  if (code === requestErrors.may_offend.code) {
    const action = {label: requests('sendAnyway'), onPress: () => chat.send(partnerId)};
    return <Banner tone="danger" message={message} action={action} />;
  }
  // The conversation is reread after a refusal, and then says these itself for as long as they hold.
  if (code in requestErrors) return null;
  return <FieldError message={code === 'offline' ? t('notSent') : message} />;
}

function Note({children}: {children: string}) {
  return (
    <Text variant="caption" color="muted" center>
      {children}
    </Text>
  );
}

function Controls({thread}: {thread: ThreadSummary}) {
  const t = useTexts('chat');
  const navigate = useNavigate();
  const {partner, partnerCanReply, conversation} = thread;
  const name = useMemberName()(partner);
  const closure = useClosure(thread);
  const online = useOnline();
  const mode = composerMode({
    thread,
    online,
    premium: usePremium().isPremium,
    delivery: useDeliveryStatus(),
  });

  const partnerCannotReply = partnerCanReply === false && (
    <Banner tone="neutral" icon={Info} message={t('cannotReply', {name})} />
  );

  switch (mode) {
    case 'deleted':
      return <Note>{t('deleted')}</Note>;
    case 'closedByPartner':
      return <Note>{t('closedForYou')}</Note>;
    case 'closedByYou':
      return (
        <Button
          variant="secondary"
          label={t('reopen')}
          disabled={!online}
          onPress={closure.reopen}
        />
      );
    case 'locked':
      return (
        <>
          {partnerCannotReply}
          <Note>{t('locked')}</Note>
          <Button icon={Lock} label={t('getPremium')} onPress={() => navigate.open('Premium')} />
          {conversation && (
            <Button
              variant="quiet"
              label={t('sayNoThanks')}
              disabled={!online}
              onPress={closure.close}
            />
          )}
        </>
      );
    default:
      return (
        <>
          {mode === 'reconnecting' && <Banner message={t('reconnecting')} />}
          {mode === 'evicted' && (
            <Banner
              message={t('evicted')}
              action={{label: t('useHere'), onPress: chat.reclaimDelivery}}
            />
          )}
          {mode === 'ready' && partnerCannotReply}
          <MessageInput
            partnerId={partner.userId}
            canSend={mode === 'ready'}
            canType={mode === 'ready' || mode === 'offline'}
            canProposeDate={partner.state === 'visible'}
          />
        </>
      );
  }
}

/** Where a request stands, for either of its members. */
function RequestState({thread}: {thread: ThreadSummary}) {
  const t = useTexts('requests');
  const chatTexts = useTexts('chat');
  const navigate = useNavigate();
  const {partner, conversation} = thread;
  if (!conversation || !isReachable(partner) || closedBy(thread)) return null;
  if (conversation.entriesLeft)
    return <Note>{t('entriesLeft', {count: conversation.entriesLeft})}</Note>;
  if (!awaitsAnswer(thread)) return null;
  return (
    <>
      <Note>{t('unseen')}</Note>
      <RequestAnswers
        request={{...conversation, partner}}
        // Inside a conversation, "No, thank you" is what the partner would read.
        declineLabel={chatTexts('declineQuietly')}
        onAnswered={answer => {
          void chat.catchUp();
          if (answer === 'declined') navigate.back();
        }}
      />
    </>
  );
}

export function Composer({thread}: {thread: ThreadSummary}): ReactNode {
  const say = useSay();
  const barrier = isReachable(thread.partner) && !closedBy(thread) && barrierOf(thread);
  if (barrier) return <Banner tone="neutral" icon={Info} message={say(barrier)} />;
  return (
    <>
      <RequestState thread={thread} />
      <Setback partnerId={thread.partner.userId} />
      <Controls thread={thread} />
    </>
  );
}
