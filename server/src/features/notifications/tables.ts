import type {Generated} from 'kysely';
import type {DeviceRegistration, NotificationSettings} from '#contract/notifications/endpoints';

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
      requestedAt: Date;
    };
  }
}
