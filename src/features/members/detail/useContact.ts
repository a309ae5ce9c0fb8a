import {useState} from 'react';
import {commonErrors} from '#contract/common/errors';
import {getMember} from '#contract/members/endpoints';
import type {MemberCard} from '#contract/members/views';
import {useNavigate} from '../../../hooks';
import {call} from '../../../services/http';
import {usePremium} from '../../billing';

interface Contact {
  write: (draft?: string) => void;
  proposeDate: () => void;
  isChecking: boolean;
}

/** Leads a Premium member on, and a free one to the Premium screen. */
export function useContact({userId, choice}: MemberCard, onUnavailable: () => void): Contact {
  const {open} = useNavigate();
  const {isPremium} = usePremium();
  const [isChecking, setChecking] = useState(false);

  async function withPremium(proceed: () => void) {
    if (isPremium) return proceed();
    // The match's own screen first says whether the other could answer.
    if (choice === 'matched') return open('Match', {userId});
    // Never offer Premium for writing to someone who can no longer be reached.
    setChecking(true);
    const {error} = await call(getMember, {params: {userId}});
    setChecking(false);
    if (error?.code === commonErrors.unavailable.code) onUnavailable();
    else open('Premium');
  }

  return {
    isChecking,
    write: draft => void withPremium(() => open('Conversation', {userId, ...(draft && {draft})})),
    proposeDate: () => void withPremium(() => open('ProposeDate', {userId})),
  };
}
