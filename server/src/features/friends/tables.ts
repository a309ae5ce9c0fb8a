import type {Generated} from 'kysely';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** A closed request stays for a day, because it still counts towards the limit. */
    friendRequests: {
      requesterId: string;
      addresseeId: string;
      sentAt: Date;
      /** False once it is withdrawn, accepted or ended by a block. */
      open: boolean;
      /** Hides it from the addressee. The requester is never told. */
      declined: Generated<boolean>;
    };

    /** Two rows for each friendship, so that a member's list is one index range. */
    friendships: {ownerId: string; targetId: string; createdAt: Date};
  }
}
