import type {Generated, JSONColumnType} from 'kysely';
import type {Language} from '#contract/common/wording';
import type {EvidenceMessage} from '#contract/moderation/views';
import type {RevisionContent} from '#contract/profile/views';
import type {ReportReason} from '#contract/moderation/reasons';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** The reported member is the one of the case. */
    reports: {
      id: Generated<string>;
      caseId: string;
      /** Null once the reporter has left, and for the evidence of a report from outside. */
      reporterId: string | null;
      clientId: string | null;
      reason: ReportReason;
      text: string | null;
      createdAt: Date;
      profile: JSONColumnType<RevisionContent | null, string | null>;
      photos: JSONColumnType<{id: string; blurhash: string}[]>;
      /** The name that the reporter saw, by which the outcome reminds them of the report. */
      knownAs: string | null;
    };

    /** `position` counts from 0, oldest first, without gaps. */
    evidenceMessages: Omit<EvidenceMessage, 'sentAt'> & {
      reportId: string;
      position: number;
      sentAt: Date;
    };

    publicReports: {
      caseId: string;
      reason: ReportReason;
      location: string;
      explanation: string;
      /** Both are erased once the sender has been told the decision. */
      senderName: string | null;
      senderEmail: string | null;
      language: Language;
    };
  }
}
