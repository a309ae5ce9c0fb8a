import {randomUUID} from 'node:crypto';
import * as account from '#contract/account/endpoints';
import {getBadges, getMe, setLanguage} from '#contract/account/me';
import {mailedCode} from '../support/codes.ts';
import {sample, type Scenario} from '../support/scenario.ts';

const newAddress = () => `${randomUUID()}@example.test`;

export const scenario: Scenario = {
  samples: [
    sample(getMe),
    sample(getBadges),
    sample(setLanguage, () => ({body: {language: 'en' as const}})),
    sample(account.listSessions),
    sample(account.endSession, async ({hero}) => {
      const {items} = await (await hero.signInAgain()).call(account.listSessions);
      return {params: {id: items.find(device => device.current)!.id}};
    }),
    sample(account.requestEmailChange, () => ({body: {email: newAddress()}})),
    sample(account.confirmEmailChange, async stage => {
      const [as, email] = [await stage.partner(), newAddress()];
      await as.call(account.requestEmailChange, {body: {email}});
      return {as, body: {email, code: await mailedCode(stage.world, email)}};
    }),
    sample(account.exportMe),
    sample(account.deleteMe, async stage => ({as: await stage.partner()})),
  ],

  keeps: {'users.id': 'An empty row marks the id as deleted.'},
};
