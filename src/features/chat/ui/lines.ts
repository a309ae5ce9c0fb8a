import type {Message} from '#contract/chat/views';
import {MINUTE_MS} from '#contract/common/calendar';
import {isWritten} from '../state/thread';
import type {Outgoing} from '../state/writingSlice';
import {isSameDay} from './days';

const RUN_MS = 5 * MINUTE_MS;

/** A row of a conversation. */
export type Line = Message | Outgoing;

export const isStored = (line: Line): line is Message => 'id' in line;
// The client id carries a row over from being sent to being stored.
export const keyOf = (line: Line): string =>
  isStored(line) ? (line.clientId ?? line.id) : line.clientId;
export const typeOf = (line: Line): string => (isStored(line) ? line.content.kind : 'outgoing');

/** Without the message before it, that is known only of the very first. */
export function startsDay(message: Message, previous: Message | undefined): boolean {
  return previous ? !isSameDay(previous.sentAt, message.sentAt) : message.seq === 1;
}

export function endsRun(message: Message, next: Message | undefined, readSeq: number): boolean {
  if (!next || next.senderId !== message.senderId || !isWritten(next)) return true;
  const isLastRead = message.clientId !== null && message.seq === readSeq;
  return isLastRead || Date.parse(next.sentAt) - Date.parse(message.sentAt) >= RUN_MS;
}
