import type {Reason} from '#contract/moderation/reasons';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** Deleted accounts that had been suspended, reported or blocked. */
    formerMembers: {
      userId: string;
      suspendedFor: Reason | null;
      leftAt: Date;
      /** Nothing stood against them when they left, but they had conversations. */
      onlyTalked: boolean;
      /** The newest account that was opened with the same address. */
      successorId: string | null;
    };

    /** Keyed hashes of the addresses that such a member left, by deleting or by changing them. */
    pastAddresses: {addressHash: string; userId: string};

    formerBlocks: {formerId: string; ownerId: string; createdAt: Date};
  }
}
