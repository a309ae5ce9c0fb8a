import {DAY_MS} from '#contract/common/calendar';
import {later} from '../../services/clock.ts';
import {on, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {firebaseSettings} from '../../services/firebase/index.ts';
import {notificationRequested} from '../signals.ts';
import {requestPush, sendPush} from './sendPush.ts';
import {loadSettings} from './settings.ts';

const KEYS_KEPT_MS = 30 * DAY_MS;

export const forgetPushes: Job = {
  name: 'push.forget',
  cron: '35 3 * * *',
  async run({db, clock}) {
    const cutoff = later(clock.now(), -KEYS_KEPT_MS);
    await db.deleteFrom('pushes').where('requestedAt', '<', cutoff).execute();
  },
};

export const feature: Feature = {
  settings: [firebaseSettings],
  jobs: [sendPush, forgetPushes],
  reactions: [on(notificationRequested, requestPush)],

  async exportData({db}, userId) {
    const phones = await db
      .selectFrom('deviceRegistrations')
      .select(['platform', 'installationId', 'registeredAt'])
      .where('userId', '=', userId)
      .execute();
    return {notifications: {settings: await loadSettings(db, userId), phones}};
  },
};
