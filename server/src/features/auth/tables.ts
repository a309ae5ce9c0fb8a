import type {Generated} from 'kysely';
import type {Language} from '#contract/common/wording';

declare module '../../services/database/database.ts' {
  interface Tables {
    /** One row for each mail. */
    authCodes: {
      id: string;
      /** Keyed hashes: of the purpose with the address, and of the IP address that asked. */
      subject: string;
      asker: string | null;
      guessesLeft: number;
      guessesByOthers: Generated<number>;
      sentAt: Date;
      mailFailed: boolean;
      used: Generated<boolean>;
    };
    sessions: {
      id: Generated<string>;
      userId: string;
      /** How many times the refresh token has been rotated. */
      generation: Generated<number>;
      deviceName: string | null;
      /** Of this device's pushes. Null follows the account's. */
      language: Language | null;
      createdAt: Date;
      refreshedAt: Date;
    };
  }
}
