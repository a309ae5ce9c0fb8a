import type {Generated} from 'kysely';
import type {LikeSubject} from '#contract/likes/views';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** What the owner said to the target. Only `settle` writes what follows from both rows. */
    choices: {
      ownerId: string;
      targetId: string;
      kind: 'like' | 'pass';
      aboutKind: LikeSubject['kind'] | null;
      aboutId: string | null;
      chosenAt: Date;
      /** A like that awaits its owner's first approval. */
      held: Generated<boolean>;
      /** A like that the target has not answered. It would betray a pass, so its owner never sees it. */
      waiting: Generated<boolean>;
      matchedAt: Date | null;
      /** The owner has been shown the match. */
      celebrated: Generated<boolean>;
      /** The match has a conversation. A trigger sets it when one starts. */
      talking: Generated<boolean>;
    };

    /** The likes that count towards the daily limit, whatever became of them. */
    spentLikes: {ownerId: string; targetId: string | null; spentAt: Date};
  }
}
