import {sql} from 'kysely';
import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {retentionCutoff} from '../cases/index.ts';
import {revisionDecided, revisionSubmitted} from '../signals.ts';
import {withdrawRestriction} from './appeals.ts';
import {noticesWithAppeals} from './readNotices.ts';
import {mailNotice} from './sendNotice.ts';

const forgetNotices: Job = {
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
    on(revisionSubmitted, (tx, deps, {userId}) =>
      withdrawRestriction(tx, deps, {userId, kind: 'profile_rejected'}, 'lapsed'),
    ),
    on(revisionDecided, async (tx, deps, {userId, approved}) => {
      if (approved) await withdrawRestriction(tx, deps, {userId, kind: 'taken_down'}, 'lapsed');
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
