import {randomUUID} from 'node:crypto';
import * as account from '#contract/account/endpoints';
import {getMe, setLanguage} from '#contract/account/me';
import * as auth from '#contract/auth/endpoints';
import {getHealth, getLiveness, getOpenApi} from '#contract/system/endpoints';
import {openSession} from '../../src/features/auth/index.ts';
import {mailedCode} from '../support/codes.ts';
import {sample, type Scenario} from '../support/scenario.ts';
import type {World} from '../support/world.ts';

const newAddress = () => `${randomUUID()}@example.test`;

async function proofOf(world: World, email: string) {
  await world.stranger.call(auth.requestCode, {body: {email}});
  return {email, code: await mailedCode(world, email)};
}

export const scenario: Scenario = {
  samples: [
    sample(getHealth),
    sample(getLiveness),
    sample(getOpenApi),

    sample(auth.requestCode, () => ({body: {email: newAddress()}})),
    sample(auth.signIn, async ({world}) => ({body: await proofOf(world, newAddress())})),
    sample(auth.refreshSession, async ({world, hero}) => {
      const {refreshToken} = await openSession(world.db, world.deps, hero.id);
      return {body: {refreshToken}};
    }),
    sample(auth.signOut, async ({world, hero}) => {
      const {signOutToken} = await openSession(world.db, world.deps, hero.id);
      return {body: {signOutToken}};
    }),

    sample(getMe),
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

  async live({world, hero}, {secret}) {
    await world.stranger.call(auth.signIn, {
      body: {...(await proofOf(world, hero.email)), deviceName: secret},
    });
    await world.stranger.call(auth.requestCode, {body: {email: hero.email}});
  },

  keeps: {'users.id': 'An empty row marks the id as deleted.'},
};
