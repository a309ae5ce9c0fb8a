import * as z from 'zod';

/** What one line of a conversation holds. */
export const messageContent = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('text'), text: z.string()}),
  z.object({kind: z.literal('date'), dateId: z.string()}),
  z.object({kind: z.enum(['closed', 'reopened'])}),
]);
export type MessageContent = z.infer<typeof messageContent>;
export type MessageKind = MessageContent['kind'];

/** All that a client which does not read `content` can draw. It never grows. */
export const BASIC_KINDS = ['text', 'date', 'closed', 'reopened'] as const;

interface Traits {
  /** Its sender wrote it, so it shows them in incognito and makes it the other's turn. */
  isMessage: boolean;
  unreadFor: 'recipient' | 'nobody';
  /** Nobody can write while the last line is of such a kind. */
  closes: boolean;
  basicKind: (typeof BASIC_KINDS)[number];
}

export const TRAITS: Record<MessageKind, Traits> = {
  text: {isMessage: true, unreadFor: 'recipient', closes: false, basicKind: 'text'},
  date: {isMessage: true, unreadFor: 'recipient', closes: false, basicKind: 'date'},
  closed: {isMessage: false, unreadFor: 'nobody', closes: true, basicKind: 'closed'},
  reopened: {isMessage: false, unreadFor: 'nobody', closes: false, basicKind: 'reopened'},
};

export const MESSAGE_KINDS = Object.keys(TRAITS) as MessageKind[];

/** Whether a line counts as unread, until it is read, for its sender or for the other member. */
export function awaitsReading(kind: MessageKind, by: 'sender' | 'recipient'): boolean {
  return TRAITS[kind].unreadFor === by;
}
