import type {MessageKind} from '#contract/chat/content';
import type {MemberRef} from '#contract/members/views';
import {useTexts} from '../../../hooks';
import {useMemberName} from '../../members';

export type EventKind = Exclude<MessageKind, 'text' | 'date' | 'question' | 'question_answer'>;

const TEXTS = {
  date_accepted: {own: 'youAccepted', theirs: 'theyAccepted'},
  date_declined: {own: 'youDeclined', theirs: 'theyDeclined'},
  date_withdrawn: {own: 'youWithdrew', theirs: 'theyWithdrew'},
  date_cancelled: {own: 'youCancelled', theirs: 'theyCancelled'},
  date_severed: {own: 'dateSevered', theirs: 'dateSevered'},
  date_explained: {own: 'dateExplained', theirs: 'dateExplained'},
  closed: {own: 'youClosed', theirs: 'theyClosed'},
  still_closed: {own: 'stillClosed', theirs: 'stillClosed'},
  reopened: {own: 'youReopened', theirs: 'theyReopened'},
} as const satisfies Record<EventKind, object>;

/** The sentence for a line that nobody wrote. */
export function useEventText(partner: MemberRef): (kind: EventKind, senderId: string) => string {
  const t = useTexts('chat');
  const name = useMemberName()(partner);
  return (kind, senderId) =>
    t(TEXTS[kind][senderId === partner.userId ? 'theirs' : 'own'], {name, gender: partner.gender});
}
