import type {Generated} from 'kysely';
import type {RequestSettings} from '#contract/requests/endpoints';

declare module '../../services/database/database.ts' {
  interface Tables {
    requestSettings: {
      userId: string;
      firstContact: Generated<RequestSettings['firstContact']>;
      hiddenWords: Generated<string[]>;
    };
  }
}
