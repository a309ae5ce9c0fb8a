import type {Generated} from 'kysely';

declare module '../../services/database/database.ts' {
  interface Tables {
    authCodes: {key: string; value: string | null; createdAt: Date};
    sessions: {
      id: Generated<string>;
      userId: string;
      /** How many times the refresh token has been rotated. */
      generation: Generated<number>;
      deviceName: string | null;
      createdAt: Date;
      refreshedAt: Date;
    };
  }
}
