import type {Generated} from 'kysely';
import type {MessageKind} from '#contract/chat/content';
import type {Folder} from '#contract/chat/rules';
import type {Message} from '#contract/chat/views';

/** Each field of a content is a column, which is null for the kinds that lack it. */
export interface StoredMessage extends Omit<
  Message,
  'content' | 'kind' | 'clientId' | 'sentAt' | 'readAt'
> {
  kind: MessageKind;
  questionId: string | null;
  clientId: string;
  sentAt: Date;
  readAt: Date | null;
}

declare module '../../services/database/database.ts' {
  interface Tables {
    /** `memberA` is the lower id of the two. */
    conversations: {
      id: Generated<string>;
      memberA: string;
      memberB: string;
      startedBy: string;
      startedAt: Date;
      closedBy: string | null;
      lastSeq: Generated<number>;
      lastMessageAt: Date;
      readSeqA: Generated<number>;
      readSeqB: Generated<number>;
      unreadA: Generated<number>;
      unreadB: Generated<number>;
      /** The recipient, for as long as it is a request. */
      requestedOf: string | null;
      /** The texts and proposals that were written into the request. */
      requestEntries: Generated<number>;
      archivedA: Generated<boolean>;
      archivedB: Generated<boolean>;
      mutedA: Generated<boolean>;
      mutedB: Generated<boolean>;
    };

    /** A view: every conversation twice, once as each of its members sees it. */
    conversationSides: {
      id: string;
      userId: string;
      partnerId: string;
      closedBy: string | null;
      lastSeq: number;
      lastMessageAt: Date;
      readSeq: number;
      /** 0 for the sender of a request. */
      partnerReadSeq: number;
      unread: number;
      requestedOf: string | null;
      requestEntries: number;
      archived: boolean;
      muted: boolean;
      folder: Folder;
    };

    messages: StoredMessage;

    /** The members who have been imported into Tencent Cloud Chat and muted there. */
    tencentAccounts: {userId: string};
  }
}
