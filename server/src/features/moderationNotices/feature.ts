import {sql} from 'kysely';
import type {Restriction} from '#contract/moderationNotices/endpoints';
import {on, type Job, type Reaction} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {retentionCutoff} from '../cases/index.ts';
import {photosChanged, profileTakenDown, revisionSubmitted, revisionWithdrawn} from '../signals.ts';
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

function lapse(...kinds: Restriction[]): Reaction<{userId: string}>['run'] {
  return (tx, deps, {userId}) => withdrawRestrictions(tx, deps, userId, kinds, 'lapsed');
}

export const feature: Feature = {
  jobs: [mailNotice, forgetNotices],

  // Once what was judged is gone or overtaken, there is nothing left to appeal for.
  reactions: [
    on(revisionSubmitted, lapse('profile_rejected', 'taken_down')),
    on(revisionWithdrawn, lapse('profile_rejected')),
    on(profileTakenDown, lapse('profile_rejected')),
    on(photosChanged, lapse('photo_rejected', 'photo_taken_down')),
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
