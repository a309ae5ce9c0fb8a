import type {Generated} from 'kysely';
import type {NoticeKind} from '#contract/moderationNotices/endpoints';
import type {Reason} from '#contract/moderation/reasons';

declare module '../../services/database/database.ts' {
  interface Tables {
    notices: {
      id: Generated<string>;
      userId: string;
      arrival: Generated<number>;
      kind: NoticeKind;
      reason: Reason | null;
      note: string | null;
      afterReport: Generated<boolean>;
      /** The item of reports that led to it. */
      reportCaseId: string | null;
      aboutUserId: string | null;
      /** The revision or photo that was rejected or taken down, or the report that is answered. */
      subjectId: string | null;
      moderatorId: string | null;
      createdAt: Date;
      readAt: Date | null;
      /** When what it announced stopped holding. */
      withdrawnAt: Date | null;
    };

    appeals: {
      noticeId: string;
      caseId: string | null;
      text: string;
      status: Generated<'pending' | 'accepted' | 'refused' | 'lapsed'>;
      answer: string | null;
    };
  }
}
