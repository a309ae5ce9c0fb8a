import {DAY_MS} from '#contract/common/calendar';
import {RETENTION_DAYS} from '#contract/moderation/retention';
import {later} from '../../services/clock.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {audit} from './audit.ts';

/** The kinds of item that hold evidence, and so outlive the member whom they are about. */
export const REPORT_KINDS = ['report', 'public_report'] as const;

/** Records of this kind from before the returned moment have had their time. */
export function retentionCutoff({clock}: Deps, kind: keyof typeof RETENTION_DAYS): Date {
  return later(clock.now(), -RETENTION_DAYS[kind] * DAY_MS);
}

export const forgetCases: Job = {
  name: 'cases.forget',
  cron: '20 3 * * *',
  async run(deps) {
    await deps.db
      .deleteFrom('cases')
      .where('closedAt', '<', retentionCutoff(deps, 'routineCases'))
      .where('kind', 'not in', REPORT_KINDS)
      .execute();

    const cutoff = retentionCutoff(deps, 'auditLog');
    await deps.db.transaction().execute(async tx => {
      const expired = tx.selectFrom('auditLog').select('id').where('at', '<', cutoff).limit(1);
      if (!(await expired.executeTakeFirst())) return;
      await audit(tx, deps, {action: 'log_trimmed', moderatorId: null, userId: null});
      await tx.deleteFrom('auditLog').where('at', '<', cutoff).execute();
    });
  },
};
