import type {Reason} from '#contract/safety/reasons';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** Deleted accounts that had been suspended, reported or blocked. */
    formerMembers: {
      userId: string;
      addressHash: string;
      suspendedFor: Reason | null;
      leftAt: Date;
      /** The newest account that was opened with the same address. */
      successorId: string | null;
    };

    formerBlocks: {formerId: string; ownerId: string; createdAt: Date};
  }
}
