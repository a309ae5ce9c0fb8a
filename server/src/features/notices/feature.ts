import {sql} from 'kysely';
import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {retentionCutoff} from '../cases/index.ts';
import {revisionSubmitted} from '../signals.ts';
import {withdrawRestrictions} from './appeals.ts';
import {noticesWithAppeals} from './readNotices.ts';
import {mailNotice} from './sendNotice.ts';

export const forgetNotices: Job = {
  name: 'notices.forget',
  cron: '25 3 * * *',
  async run(deps) {
    await deps.db
      .deleteFrom('notices')
      .where('createdAt', '<', retentionCutoff(deps, 'notices'))
      .where(sql<boolean>`not (kind in ('suspended', 'taken_down') and withdrawn_at is null)`)
      .where(
        sql<boolean>`not exists (select from appeals where notice_id = notices.id and status = 'pending')`,
      )
      .execute();
  },
};

export const feature: Feature = {
  jobs: [mailNotice, forgetNotices],

  reactions: [
    // The revision that these were about is gone, so there is nothing left to appeal for.
    on(revisionSubmitted, async (tx, deps, {userId}) => {
      await withdrawRestrictions(tx, deps, userId, ['profile_rejected', 'taken_down'], 'lapsed');
    }),
  ],

  async exportData({db}, userId) {
    const rows = await noticesWithAppeals(db)
      .where('userId', '=', userId)
      .orderBy('arrival')
      .execute();
    return {
      notices: rows.map(
        ({kind, reason, note, createdAt, appealText, appealStatus, appealAnswer}) => ({
          kind,
          reason,
          note,
          createdAt,
          appeal: appealStatus && {text: appealText, status: appealStatus, answer: appealAnswer},
        }),
      ),
    };
  },
};
