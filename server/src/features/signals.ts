import type {Language, TextValues} from '#contract/common/wording';
import type {NotificationKind} from '#contract/notifications/kinds';
import type {Signal} from '../services/deps.ts';
import type {PushText} from './pushTexts.ts';

interface OfMember {
  userId: string;
}

export const accountCreated: Signal<OfMember & {email: string}> = {name: 'account.created'};

export const emailChanged: Signal<OfMember & {email: string; previous: string}> = {
  name: 'email.changed',
};

/** The wizard was submitted. `revisionSubmitted` follows. */
export const profileSubmitted: Signal<OfMember> = {name: 'profile.submitted'};

/** A revision awaits review. It replaces any earlier one of this member's that still did. */
export const revisionSubmitted: Signal<OfMember & {revisionId: string}> = {
  name: 'revision.submitted',
};

/** The edit that awaited review was undone or taken down, so there is nothing left to decide. */
export const revisionWithdrawn: Signal<OfMember> = {name: 'revision.withdrawn'};

export const revisionDecided: Signal<OfMember & {revisionId: string; approved: boolean}> = {
  name: 'revision.decided',
};

/** Photos were added to a profile or removed from it. */
export const photosChanged: Signal<OfMember> = {name: 'photos.changed'};

export const profileTakenDown: Signal<OfMember> = {name: 'profile.taken-down'};

export const consentWithdrawn: Signal<OfMember> = {name: 'consent.withdrawn'};

export const memberBlocked: Signal<{ownerId: string; targetId: string}> = {name: 'member.blocked'};

/** The second of two likes was given. Both members are locked. */
export const matchMade: Signal<{userIds: [string, string]}> = {name: 'match.made'};

/** A request to be friends was accepted. Both members are locked. */
export const friendshipMade: Signal<{userIds: [string, string]}> = {name: 'friendship.made'};

/** A pass was given or taken back. Both members are locked, and the target must not hear of it. */
export const passChanged: Signal<{ownerId: string; targetId: string; passed: boolean}> = {
  name: 'pass.changed',
};

/** One device's session ended, while the account goes on. */
export const deviceSignedOut: Signal<OfMember> = {name: 'device.signed-out'};

export const memberSuspended: Signal<OfMember> = {name: 'member.suspended'};

export const suspensionLifted: Signal<OfMember> = {name: 'suspension.lifted'};

/** Comes before the member's rows are erased, while they can still be read. */
export const memberDeleting: Signal<OfMember & {email: string}> = {name: 'member.deleting'};

export const messageSent: Signal<{
  senderId: string;
  recipientId: string;
  conversationId: string;
  text: string;
  /** The first entry of its conversation. */
  opener: boolean;
}> = {name: 'message.sent'};

export interface Notification extends OfMember {
  kind: NotificationKind;
  /** A member is told only once for the same key. */
  key: string;
  /** Fixed text. `{{name}}` stands for the name of `aboutId`, which is filled in when it is sent. */
  text: PushText;
  /** For a part that itself depends on the language, such as a date. */
  values?: (language: Language) => TextValues;
  /** Nothing is sent unless the recipient may see this member. */
  aboutId?: string;
  /** The deep link's path, such as `/dates`. */
  link: string;
  /** Where no push reaches, it joins a batched mail, unless it cannot wait or has a mail of its own. */
  mail?: 'atOnce' | 'own';
}

export const notificationRequested: Signal<Notification> = {name: 'notification.requested'};
