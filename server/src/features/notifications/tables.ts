import type {Generated} from 'kysely';
import type {Language} from '#contract/common/wording';
import type {DeviceRegistration, NotificationSettings} from '#contract/notifications/endpoints';
import type {NotificationKind} from '#contract/notifications/kinds';

declare module '../../services/database/database.ts' {
  interface Tables {
    deviceRegistrations: DeviceRegistration & {
      sessionId: string;
      userId: string;
      registeredAt: Date;
    };
    notificationSettings: {userId: string; choices: Partial<NotificationSettings>};
    pushes: {
      userId: string;
      /** Hashed, because a key may name another member, who may leave. */
      keyHash: string;
      requestId: string;
      servedSessions: Generated<string[]>;
      /** A phone has taken it, or it was left to mail. */
      told: Generated<boolean>;
      requestedAt: Date;
    };
    waitingNews: {
      id: Generated<string>;
      userId: string;
      aboutId: string | null;
      kind: NotificationKind;
      link: string;
      text: Record<Language, string>;
      requestedAt: Date;
      dueAt: Date;
      /** Set once a queued mail holds it. */
      batchId: string | null;
    };
    mailings: {
      userId: string;
      newsMailedAt: Date | null;
      /** The visit that began the last absence about which "Still looking?" was asked. */
      askedAfterVisitAt: Date | null;
    };
  }
}
