import type {Wording} from '../common/wording.ts';
import {isRestriction, type Notice} from './endpoints.ts';

export interface Statement {
  title: string;
  effect: string;
  facts: {label: string; text: string}[];
  /** For a restriction: how it was decided, on what ground, and what the member can do. */
  grounds: string | null;
}

type Stated = Pick<Notice, 'kind' | 'reason' | 'note' | 'afterReport'> &
  Partial<Pick<Notice, 'appeal' | 'withdrawn'>>;

function redress({kind, appeal, withdrawn}: Stated): Wording[] {
  if (withdrawn) return [];
  if (appeal !== 'possible') return ['moderationNotices:phrase.redressOutside'];
  return [
    kind === 'suspended'
      ? 'moderationNotices:phrase.redressWhileSuspended'
      : 'moderationNotices:phrase.redress',
  ];
}

/** A notice in words. The app and the mail both show this. */
export function statementOf(notice: Stated, say: (wording: Wording) => string): Statement {
  const {kind, reason, note, afterReport, withdrawn} = notice;
  const grounds: Wording[] = [
    afterReport ? 'moderationNotices:phrase.afterReport' : 'moderationNotices:phrase.ownReview',
    reason === 'illegal_content'
      ? 'moderationNotices:phrase.law'
      : 'moderationNotices:phrase.terms',
    ...redress(notice),
  ];
  return {
    title: say(`moderationNotices:kind.${kind}.title`),
    effect: say(
      withdrawn ? 'moderationNotices:phrase.withdrawn' : `moderationNotices:kind.${kind}.effect`,
    ),
    facts: [
      ...(reason
        ? [
            {
              label: say('moderationNotices:phrase.reason'),
              text: say(`moderation:decisionReason.${reason}`),
            },
          ]
        : []),
      ...(note ? [{label: say('moderationNotices:phrase.note'), text: note}] : []),
    ],
    grounds: isRestriction(kind) ? grounds.map(phrase => say(phrase)).join(' ') : null,
  };
}
