import {useState} from 'react';
import {getThread} from '#contract/chat/endpoints';
import type {MemberCard} from '#contract/members/views';
import {barrierOf} from '#contract/requests/barrier';
import {useToast} from '../../../components';
import {useNavigate, useTexts} from '../../../hooks';
import {call} from '../../../services/http';
import {usePremium} from '../../billing';

interface Contact {
  write: (draft?: string) => void;
  proposeDate: () => void;
  isChecking: boolean;
}

/** Leads a Premium member on, and a free one to the Premium screen. */
export function useContact(
  {userId, choice, displayName}: MemberCard,
  onUnavailable: () => void,
): Contact {
  const t = useTexts('chat');
  const toast = useToast();
  const {open} = useNavigate();
  const {isPremium} = usePremium();
  const [isChecking, setChecking] = useState(false);

  async function withPremium(proceed: () => void) {
    if (isPremium) return proceed();
    // The match's own screen first says whether the other could answer.
    if (choice === 'matched') return open('Match', {userId});
    // Never offer Premium for writing to someone whom it would not reach.
    setChecking(true);
    const {data} = await call(getThread, {params: {userId}});
    setChecking(false);
    if (data && data.partner.state !== 'visible') return onUnavailable();
    if (data && (barrierOf(data) || data.conversation?.lastMessage.kind === 'closed'))
      return open('Conversation', {userId});
    if (data?.partnerCanReply === false) toast(t('cannotReply', {name: displayName}));
    open('Premium');
  }

  return {
    isChecking,
    write: draft => void withPremium(() => open('Conversation', {userId, ...(draft && {draft})})),
    proposeDate: () => void withPremium(() => open('ProposeDate', {userId})),
  };
}
