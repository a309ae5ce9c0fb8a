import {sql} from 'kysely';
import {meChanged} from '#contract/account/me';
import {TRIAL_REMINDER_DAYS} from '#contract/billing/rules';
import {DAY_MS} from '#contract/common/calendar';
import {LOCALES} from '#contract/common/wording';
import {later} from '../../services/clock.ts';
import {on, type Deps, type Job} from '../../services/deps.ts';
import {say, type Saying} from '../../services/say.ts';
import {notificationRequested, profileSubmitted} from '../signals.ts';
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

function endingText(end: Date): Saying {
  const options = {day: 'numeric', month: 'long', timeZone: 'Europe/Warsaw'} as const;
  return language =>
    say('server/billing:trialEnding', language, {
      day: end.toLocaleDateString(LOCALES[language].locale, options),
    });
}

function remindBatch(deps: Deps, now: Date): Promise<number> {
  const endedIfStartedBy = later(now, -TRIAL_MS);
  return deps.db.transaction().execute(async tx => {
    const ending = await tx
      .selectFrom('users')
      .select(['id', 'installTrialStart'])
      .where('installTrialStart', '>', endedIfStartedBy)
      .where('installTrialStart', '<=', later(endedIfStartedBy, TRIAL_REMINDER_DAYS * DAY_MS))
      .where('status', '=', 'active')
      .where(sql<boolean>`not exists (select from trial_notices where user_id = users.id)`)
      .where(sql<boolean>`not ${isSubscribedSql(sql.ref('users.id'), now)}`)
      .limit(BATCH)
      .forKeyShare()
      .$narrowType<{installTrialStart: Date}>()
      .execute();
    for (const {id: userId, installTrialStart} of ending) {
      await tx.insertInto('trialNotices').values({userId}).execute();
      await deps.emit(tx, notificationRequested, {
        userId,
        kind: 'account',
        key: 'trial-ending',
        text: endingText(later(installTrialStart, TRIAL_MS)),
        link: '/premium',
      });
    }
    return ending.length;
  });
}

export const remindOfEndingTrials: Job = {
  name: 'billing.notice-ending-trials',
  // By day only: it is not news to be woken for.
  cron: '11 9-20 * * *',
  async run(deps) {
    const now = deps.clock.now();
    while ((await remindBatch(deps, now)) === BATCH);
  },
};
