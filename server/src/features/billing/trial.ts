import {sql} from 'kysely';
import {meChanged} from '#contract/account/me';
import {TRIAL_REMINDER_DAYS} from '#contract/billing/rules';
import {DAY_MS} from '#contract/common/calendar';
import {LOCALES} from '#contract/common/wording';
import {later} from '../../services/clock.ts';
import {on, type Deps, type Job} from '../../services/deps.ts';
import {notificationRequested, profileSubmitted, type Notification} from '../signals.ts';
import {isSubscribedSql, TRIAL_MS} from './entitlement.ts';

const BATCH = 200;

/** Once per account: a profile that is submitted again does not restart it. */
export const startTrial = on(profileSubmitted, async (tx, {clock, events}, {userId}) => {
  await tx
    .updateTable('users')
    .set({installTrialStart: clock.now()})
    .where('id', '=', userId)
    .where('installTrialStart', 'is', null)
    .execute();
  await events.publish(tx, [userId], meChanged, {});
});

const REMINDER_MS = TRIAL_REMINDER_DAYS * DAY_MS;

function noticeOf(end: Date, ended: boolean): Pick<Notification, 'key' | 'text' | 'values'> {
  if (ended) return {key: 'trial-ended', text: 'server/billing:trialEnded'};
  const options = {day: 'numeric', month: 'long', timeZone: 'Europe/Warsaw'} as const;
  return {
    key: 'trial-ending',
    text: 'server/billing:trialEnding',
    values: language => ({day: end.toLocaleDateString(LOCALES[language].locale, options)}),
  };
}

/** Tells those whose trial ends within the next three days, or `ended` within the last three. */
function tellBatch(deps: Deps, now: Date, ended: boolean): Promise<number> {
  const startedAfter = later(now, -TRIAL_MS - (ended ? REMINDER_MS : 0));
  const told = sql`select from trial_notices where user_id = users.id and ended >= ${ended}`;
  return deps.db.transaction().execute(async tx => {
    const due = await tx
      .selectFrom('users')
      .select(['id', 'installTrialStart'])
      .where('installTrialStart', '>', startedAfter)
      .where('installTrialStart', '<=', later(startedAfter, REMINDER_MS))
      .where('status', '=', 'active')
      .where(sql<boolean>`not exists (${told})`)
      .where(sql<boolean>`not ${isSubscribedSql(sql.ref('users.id'), now)}`)
      .limit(BATCH)
      .forKeyShare()
      .$narrowType<{installTrialStart: Date}>()
      .execute();
    for (const {id: userId, installTrialStart} of due) {
      await tx
        .insertInto('trialNotices')
        .values({userId, ended})
        .onConflict(conflict => conflict.column('userId').doUpdateSet({ended}))
        .execute();
      await deps.emit(tx, notificationRequested, {
        ...noticeOf(later(installTrialStart, TRIAL_MS), ended),
        userId,
        kind: 'account',
        link: '/premium',
      });
    }
    return due.length;
  });
}

export const remindOfEndingTrials: Job = {
  name: 'billing.notice-ending-trials',
  // By day only: it is not news to be woken for.
  cron: '11 9-20 * * *',
  async run(deps) {
    const now = deps.clock.now();
    for (const ended of [false, true]) while ((await tellBatch(deps, now, ended)) === BATCH);
  },
};
