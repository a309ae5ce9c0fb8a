import {awaitsReading, TRAITS} from '#contract/chat/content';
import {MESSAGES_PER_PAGE, MOST_MESSAGES_PER_PAGE, type Folder} from '#contract/chat/rules';
import type {Conversation, Message, ThreadView} from '#contract/chat/views';
import type {MemberRef} from '#contract/members/views';

/** The part of a thread that stays the same while its history is paged through. */
export interface ThreadSummary {
  partner: MemberRef;
  card?: ThreadView['card'];
  partnerCanReply: boolean | null;
  contactLimit?: ThreadView['contactLimit'];
  conversation: Omit<Conversation, 'partner'> | null;
}

/** Everything that the app knows about writing with one member. */
export interface Thread extends ThreadSummary {
  /** Whether it is among the loaded pages of the Messages list. */
  listed: boolean;
  /** Always an unbroken run, oldest first, so nothing is ever shown out of order. */
  messages: Message[];
  /** The newest message that was on screen here. The server hears of it when it can. */
  seenSeq: number;
}

export function emptyThread(partner: MemberRef): Thread {
  return {
    partner,
    partnerCanReply: null,
    conversation: null,
    listed: false,
    messages: [],
    seenSeq: 0,
  };
}

export function newestSeq({messages}: Thread): number {
  return messages[messages.length - 1]?.seq ?? 0;
}

export function oldestSeq({messages}: Pick<Thread, 'messages'>): number {
  return messages[0]?.seq ?? 0;
}

/** Whether the server is known to hold newer messages than the thread shows. */
export function isBehind(thread: Thread): boolean {
  return newestSeq(thread) < (thread.conversation?.lastMessage.seq ?? 0);
}

/** Whether it lacks even the newest page, as when only the list has told of its last message. */
export function isShort(thread: Pick<Thread, 'messages'>): boolean {
  return thread.messages.length < MESSAGES_PER_PAGE && oldestSeq(thread) > 1;
}

/** Joins two unbroken runs, or gives null if there would be a gap between them. */
export function joinRuns(held: Message[], run: Message[]): Message[] | null {
  const [first, last] = [held[0], held[held.length - 1]];
  const [runFirst, runLast] = [run[0], run[run.length - 1]];
  if (!first || !last) return run;
  if (!runFirst || !runLast) return held;
  if (runFirst.seq > last.seq + 1 || runLast.seq < first.seq - 1) return null;
  const older = run.filter(message => message.seq < first.seq);
  const newer = run.filter(message => message.seq > last.seq);
  return older.length + newer.length === 0 ? held : [...older, ...held, ...newer];
}

export function isWritten({content}: Message): boolean {
  return TRAITS[content.kind].isMessage;
}

export function isToRead({partner}: ThreadSummary, {content, senderId}: Message): boolean {
  return awaitsReading(content.kind, senderId === partner.userId ? 'recipient' : 'sender');
}

function toReadAfter(thread: Thread, seq: number): Message[] {
  return thread.messages
    .slice(Math.max(0, seq + 1 - oldestSeq(thread)))
    .filter(message => isToRead(thread, message));
}

/** How many of the messages at hand the partner wrote after this one. */
export function receivedAfter(thread: Thread, seq: number): number {
  return toReadAfter(thread, seq).length;
}

function readUpTo({conversation, seenSeq}: Thread): number {
  return Math.max(conversation?.readSeq ?? 0, seenSeq);
}

/** Counted here when every unread message is at hand, since the server's figure may be older. */
export function unreadCount(thread: Thread): number {
  const {conversation} = thread;
  if (!conversation) return 0;
  const readSeq = readUpTo(thread);
  if (readSeq >= conversation.lastMessage.seq) return 0;
  if (isBehind(thread) || oldestSeq(thread) > readSeq + 1) return conversation.unread;
  return receivedAfter(thread, readSeq);
}

/** Whether unread messages lie before those at hand. Marking any as read would mark them too. */
export function lacksUnread(thread: Thread): boolean {
  const readSeq = readUpTo(thread);
  return oldestSeq(thread) > readSeq + 1 && unreadCount(thread) > receivedAfter(thread, readSeq);
}

/** The first message that waits to be read, unless an earlier one is missing. */
export function firstUnreadSeq(thread: Thread): number | undefined {
  if (!thread.conversation || lacksUnread(thread)) return undefined;
  return toReadAfter(thread, readUpTo(thread))[0]?.seq;
}

/** What stays at hand while a conversation is not shown: its newest page, and what is unread. */
export function worthHolding(thread: Thread): Message[] {
  const sinceRead =
    unreadCount(thread) > 0 ? newestSeq(thread) - (thread.conversation?.readSeq ?? 0) : 0;
  return thread.messages.slice(
    -Math.max(MESSAGES_PER_PAGE, Math.min(sinceRead, MOST_MESSAGES_PER_PAGE)),
  );
}

/** The line that the list shows: in a closed conversation, the news before "still closed". */
export function previewed({conversation, messages}: Thread): Message | undefined {
  const last = conversation?.lastMessage;
  if (last?.content.kind !== 'still_closed') return last;
  return messages.find(({seq}) => seq === last.seq - 1) ?? last;
}

export function isReachable({state}: MemberRef): boolean {
  return state === 'visible' || state === 'under_review';
}

export function folderOf({conversation}: ThreadSummary): Folder {
  if (conversation?.archived) return 'archive';
  return awaitsAnswer({conversation}) ? 'requests' : 'inbox';
}

/** Whether it is a request, and the member is the one to accept it. */
export function awaitsAnswer({conversation}: Pick<ThreadSummary, 'conversation'>): boolean {
  return !!conversation?.isRequest && conversation.entriesLeft === null;
}

export function isYourTurn({conversation, partner}: ThreadSummary): boolean {
  if (!conversation || conversation.isRequest || !isReachable(partner)) return false;
  const {lastMessage} = conversation;
  return isWritten(lastMessage) && lastMessage.senderId === partner.userId;
}

export function closedBy({conversation}: ThreadSummary): string | null {
  const last = conversation?.lastMessage;
  return last && TRAITS[last.content.kind].closes ? last.senderId : null;
}

export function newestFirst(threads: Record<string, Thread>): Thread[] {
  const lastActivity = ({conversation}: Thread) =>
    Date.parse(conversation?.lastMessage.sentAt ?? '');
  return Object.values(threads)
    .filter(thread => thread.listed)
    .sort((a, b) => lastActivity(b) - lastActivity(a));
}
