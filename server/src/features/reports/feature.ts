import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {REPORT_KINDS, retentionCutoff} from '../cases/index.ts';
import {releasePhotos} from '../photos/index.ts';
import {memberDeleting} from '../signals.ts';
import {mailSender} from './publicReports.ts';

export const forgetEvidence: Job = {
  name: 'reports.forget',
  cron: '15 3 * * *',
  async run(deps) {
    const expired = await deps.db
      .selectFrom('cases')
      .select('id')
      .where('kind', 'in', REPORT_KINDS)
      .where('closedAt', '<', retentionCutoff(deps, 'evidence'))
      .execute();
    for (const {id} of expired) {
      await deps.db.transaction().execute(async tx => {
        await releasePhotos(tx, deps, id);
        await tx.deleteFrom('cases').where('id', '=', id).execute();
      });
    }
  },
};

export const feature: Feature = {
  jobs: [mailSender, forgetEvidence],

  reactions: [
    // Reporters are shown this name, which must go with the account.
    on(memberDeleting, (tx, _deps, {userId}) =>
      tx
        .updateTable('reports')
        .set({knownAs: null})
        .where('caseId', 'in', tx.selectFrom('cases').select('id').where('userId', '=', userId))
        .execute(),
    ),
  ],

  // Reports about the member are left out, because their words would give the reporters away.
  async exportData({db}, userId) {
    const reportsMade = await db
      .selectFrom('reports')
      .innerJoin('cases', 'cases.id', 'reports.caseId')
      .select([
        'cases.userId as aboutUserId',
        'reason',
        'text',
        'createdAt',
        'closedAt as handledAt',
      ])
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute();
    return {reportsMade};
  },
};
