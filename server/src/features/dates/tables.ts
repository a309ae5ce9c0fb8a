import type {Selectable} from 'kysely';
import type {DateRole, DateStatus} from '#contract/dates/machine';
import type {ScamWarning} from '#contract/scams/kinds';
import type {Tables} from '../../services/database/database.ts';

declare module '../../services/database/database.ts' {
  interface Tables {
    dates: {
      id: string;
      conversationId: string;
      proposerId: string;
      recipientId: string;
      /** As last written. Read it through `statusAt`, which adds what the clock has done since. */
      status: DateStatus;
      startsAt: Date;
      place: string;
      note: string | null;
      warning: ScamWarning | null;
      folded: boolean;
      highlighted: boolean;
      createdAt: Date;
      acceptedAt: Date | null;
      /** When it was declined, countered or cancelled. */
      settledAt: Date | null;
      /** Whose suspension cancelled it, until that is lifted and both have been told. */
      suspendedRole: DateRole | null;
      /** Null once the reminder went out, or when none is due. */
      remindAt: Date | null;
    };

    /** One member's own arrangements for one date. */
    dateSafety: {
      dateId: string;
      userId: string;
      shareToken: string | null;
      shareTimeZone: string | null;
      /** When to ask for the check-in that the trusted person is waiting for. */
      remindAt: Date | null;
      checkedInAt: Date | null;
      met: boolean | null;
      again: boolean | null;
    };
  }
}

export type DateRow = Selectable<Tables['dates']>;
