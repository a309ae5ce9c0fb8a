import {DAY_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {firebaseSettings} from '../../services/firebase/index.ts';
import {notificationRequested} from '../signals.ts';
import {deliver, requestDelivery} from './deliver.ts';
import {mailNews, mailUrgentNews} from './mail/mailNews.ts';
import {stillLookingJobs} from './mail/stillLooking.ts';
import {serveUnsubscribing} from './mail/unsubscribe.ts';
import {gatherNews} from './mail/waitingNews.ts';
import {loadSettings} from './settings.ts';

const KEYS_KEPT_MS = 30 * DAY_MS;
/** By then the queue has given up on the mail that held it. */
const NEWS_KEPT_MS = 3 * DAY_MS;

export const forgetPushes: Job = {
  name: 'push.forget',
  cron: '35 3 * * *',
  async run({db, clock}) {
    const cutoff = later(clock.now(), -KEYS_KEPT_MS);
    await db.deleteFrom('pushes').where('requestedAt', '<', cutoff).execute();
    const overdue = later(clock.now(), -NEWS_KEPT_MS);
    await db.deleteFrom('waitingNews').where('dueAt', '<', overdue).execute();
  },
};

export const feature: Feature = {
  settings: [firebaseSettings],
  jobs: [deliver, gatherNews, mailNews, mailUrgentNews, ...stillLookingJobs, forgetPushes],
  reactions: [on(notificationRequested, requestDelivery)],
  start: serveUnsubscribing,

  async exportData({db}, userId) {
    const phones = await db
      .selectFrom('deviceRegistrations')
      .select(['platform', 'installationId', 'registeredAt'])
      .where('userId', '=', userId)
      .execute();
    return {notifications: {settings: await loadSettings(db, userId), phones}};
  },
};
