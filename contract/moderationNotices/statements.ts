import type {Wording} from '../common/wording.ts';
import {isRestriction, type Notice} from './endpoints.ts';

export interface Statement {
  title: string;
  effect: string;
  facts: {label: string; text: string}[];
  /** For a restriction: how it was decided, on what ground, and what the member can do. */
  grounds: string | null;
}

/** A notice in words. The app and the mail both show this. */
export function statementOf(
  {kind, reason, note, afterReport}: Pick<Notice, 'kind' | 'reason' | 'note' | 'afterReport'>,
  say: (wording: Wording) => string,
): Statement {
  const grounds: Wording[] = [
    afterReport ? 'moderationNotices:phrase.afterReport' : 'moderationNotices:phrase.ownReview',
    reason === 'illegal_content'
      ? 'moderationNotices:phrase.law'
      : 'moderationNotices:phrase.terms',
    'moderationNotices:phrase.redress',
  ];
  return {
    title: say(`moderationNotices:kind.${kind}.title`),
    effect: say(`moderationNotices:kind.${kind}.effect`),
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
