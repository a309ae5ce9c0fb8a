import {sql} from 'kysely';
import type {Feature} from '../../services/feature.ts';
import {forgetReceipts} from '../../services/http/receipts.ts';
import {forgetRateLimits} from '../../services/rateLimit.ts';

export const feature: Feature = {
  jobs: [forgetRateLimits, forgetReceipts],

  async exportData({db}, userId) {
    const account = await db
      .selectFrom('users')
      .select([
        'id',
        'email',
        'role',
        'status',
        'language',
        'createdAt',
        'installTrialStart',
        'lastActiveAt',
        'previousVisitAt',
      ])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return {account};
  },

  // The setting is the only source of the role, so taking an address off it takes the role away.
  async start({db, settings}) {
    const listed = sql<boolean>`email = any(${settings.moderatorEmails})`;
    await db
      .updateTable('users')
      .set({role: sql`case when ${listed} then 'moderator' else 'member' end`})
      .where(sql<boolean>`role = 'moderator' or ${listed}`)
      .execute();
  },
};
