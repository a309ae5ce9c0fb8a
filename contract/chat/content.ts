import * as z from 'zod';
import {OPEN_QUESTIONS} from '../questions/openQuestions.ts';

/**
 * What became of a date. `date_severed` is the work of a block, suspension, take-down or deletion,
 * and `date_explained` follows it when the suspension is lifted.
 */
const dateNews = z.object({
  kind: z.enum([
    'date_accepted',
    'date_declined',
    'date_withdrawn',
    'date_cancelled',
    'date_severed',
    'date_explained',
  ]),
  dateId: z.string(),
});
export type DateNews = z.infer<typeof dateNews>;

/** What one line of a conversation holds. */
export const messageContent = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('text'), text: z.string()}),
  z.object({kind: z.literal('date'), dateId: z.string()}),
  dateNews,
  // An offered question's `text` only puts it into words. Both answers follow once both are given.
  z.object({
    kind: z.enum(['question', 'question_answer']),
    questionId: z.enum(OPEN_QUESTIONS),
    text: z.string(),
  }),
  // `still_closed` follows news that reaches a closed conversation, whose last line must say so.
  z.object({kind: z.enum(['closed', 'still_closed', 'reopened'])}),
]);
export type MessageContent = z.infer<typeof messageContent>;
export type MessageKind = MessageContent['kind'];

/** All that a client which does not read `content` can draw. It never grows. */
export const BASIC_KINDS = ['text', 'date', 'closed', 'reopened'] as const;

interface Traits {
  /** Its sender wrote it, so it shows them in incognito and makes it the other's turn. */
  isMessage: boolean;
  unreadFor: 'recipient' | 'both' | 'nobody';
  /** Nobody can write while the last line is of such a kind. */
  closes: boolean;
  basicKind: (typeof BASIC_KINDS)[number];
}

// As a `date` it is drawn as the date's card, which shows the new status.
const DATE_NEWS: Traits = {
  isMessage: false,
  unreadFor: 'recipient',
  closes: false,
  basicKind: 'date',
};

export const TRAITS: Record<MessageKind, Traits> = {
  text: {isMessage: true, unreadFor: 'recipient', closes: false, basicKind: 'text'},
  date: {isMessage: true, unreadFor: 'recipient', closes: false, basicKind: 'date'},
  question: {isMessage: true, unreadFor: 'recipient', closes: false, basicKind: 'text'},
  question_answer: {isMessage: true, unreadFor: 'recipient', closes: false, basicKind: 'text'},
  date_accepted: DATE_NEWS,
  date_declined: DATE_NEWS,
  date_withdrawn: DATE_NEWS,
  date_cancelled: DATE_NEWS,
  date_severed: DATE_NEWS,
  date_explained: {...DATE_NEWS, unreadFor: 'both'},
  closed: {isMessage: false, unreadFor: 'nobody', closes: true, basicKind: 'closed'},
  still_closed: {isMessage: false, unreadFor: 'nobody', closes: true, basicKind: 'closed'},
  reopened: {isMessage: false, unreadFor: 'nobody', closes: false, basicKind: 'reopened'},
};

export const MESSAGE_KINDS = Object.keys(TRAITS) as MessageKind[];

/** Whether a line counts as unread, until it is read, for its sender or for the other member. */
export function awaitsReading(kind: MessageKind, by: 'sender' | 'recipient'): boolean {
  const {unreadFor} = TRAITS[kind];
  return unreadFor === by || unreadFor === 'both';
}
