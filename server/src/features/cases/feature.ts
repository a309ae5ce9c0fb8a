import type {Tx} from '../../services/database/database.ts';
import {on, type Deps} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {memberDeleting, revisionDecided, revisionSubmitted, revisionWithdrawn} from '../signals.ts';
import {openCase, withdrawCases} from './cases.ts';
import {forgetCases, REPORT_KINDS} from './retention.ts';

function withdrawProfileCase(tx: Tx, deps: Deps, {userId}: {userId: string}): Promise<void> {
  return withdrawCases(tx, deps, userId, ['profile']);
}

export const feature: Feature = {
  jobs: [forgetCases],

  reactions: [
    // A new item for each revision, so that nobody approves what they did not see.
    on(revisionSubmitted, async (tx, deps, {userId, revisionId}) => {
      await withdrawProfileCase(tx, deps, {userId});
      await openCase(tx, deps, {kind: 'profile', userId, revisionId});
    }),
    on(revisionDecided, withdrawProfileCase),
    on(revisionWithdrawn, withdrawProfileCase),
    on(memberDeleting, (tx, _deps, {userId}) =>
      tx
        .deleteFrom('cases')
        .where('userId', '=', userId)
        .where('kind', 'not in', REPORT_KINDS)
        .execute(),
    ),
  ],

  async exportData({db}, userId) {
    const moderationDecisions = await db
      .selectFrom('auditLog')
      .select(['at', 'action', 'reason'])
      .where('userId', '=', userId)
      // A dismissal's date could point at whoever made the report.
      .where('action', 'not in', ['dismissed', 'report_reopened'])
      .orderBy('id')
      .execute();
    const corrected = await db
      .selectFrom('profileRevisions')
      .select('formerBirthDate')
      .distinct()
      .where('userId', '=', userId)
      .execute();
    const formerBirthDates = corrected.flatMap(row => row.formerBirthDate ?? []);
    return {moderationDecisions, formerBirthDates};
  },
};
