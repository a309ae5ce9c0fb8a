import type {Generated} from 'kysely';
import type {AuditAction, CaseKind} from '#contract/moderation/views';
import type {Reason} from '#contract/moderation/reasons';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** The items of the moderators' queue. */
    cases: {
      id: Generated<string>;
      kind: CaseKind;
      userId: string | null;
      /** The one revision that a profile item decides. */
      revisionId: string | null;
      /** 0 for what comes first, otherwise 1. */
      priority: Generated<number>;
      openedAt: Date;
      /** Orders items that were opened at the same moment. */
      arrival: Generated<number>;
      claimedBy: string | null;
      claimedUntil: Date | null;
      /** When it was decided, replaced or withdrawn. */
      closedAt: Date | null;
      /** Of a decided report. */
      outcome: 'upheld' | 'dismissed' | null;
    };

    /** Ids and codes only, since an entry can be neither changed nor erased. */
    auditLog: {
      id: Generated<number>;
      at: Date;
      action: AuditAction;
      reason: Reason | null;
      moderatorId: string | null;
      userId: string | null;
    };
  }
}
