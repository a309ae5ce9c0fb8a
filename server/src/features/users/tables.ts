import type {Generated} from 'kysely';
import type {Language} from '#contract/common/wording';

declare module '../../services/database/database.ts' {
  interface Tables {
    users: {
      id: Generated<string>;
      /** Null once deleted. */
      email: string | null;
      role: Generated<'member' | 'moderator'>;
      status: Generated<'active' | 'suspended' | 'deleted'>;
      language: Generated<Language>;
      createdAt: Date;
      installTrialStart: Date | null;
      lastActiveAt: Date;
      /** `lastActiveAt` as the previous visit left it; null during the first. */
      previousVisitAt: Date | null;
    };
  }
}
