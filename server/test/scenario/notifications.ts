import {
  changeNotificationSettings,
  getNotificationSettings,
  getWaitingNews,
  markNewsSeen,
  registerDevice,
} from '#contract/notifications/endpoints';
import {startFirebase} from '../stand-ins/firebase.ts';
import {sample, type Scenario} from '../support/scenario.ts';

const phone = (mark: string) => ({
  body: {installationId: mark, platform: 'ios' as const, pushToken: `token:${mark}`},
});

export const scenario: Scenario = {
  async setUp() {
    const {extension, close} = await startFirebase();
    return {extensions: [extension], close};
  },

  samples: [
    sample(registerDevice, () => phone('phone')),
    sample(getNotificationSettings),
    sample(changeNotificationSettings, () => ({body: {matches: false}})),
    sample(getWaitingNews),
    sample(markNewsSeen, () => ({body: {links: ['/me']}})),
  ],

  async live({hero, partner}, {secret, theirs}) {
    await hero.call(registerDevice, phone(secret));
    await hero.call(changeNotificationSettings, {body: {friends: false}});
    await (await partner()).call(registerDevice, phone(theirs));
  },
};
