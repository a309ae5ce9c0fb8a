import {randomUUID} from 'node:crypto';
import * as auth from '#contract/auth/endpoints';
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
    sample(auth.requestCode, () => ({body: {email: newAddress()}})),
    sample(auth.signIn, async ({world}) => ({body: await proofOf(world, newAddress())})),
    sample(auth.refreshSession, async ({world, hero}) => {
      const {refreshToken} = await openSession(world.db, world.deps, hero.id);
      return {body: {refreshToken}};
    }),
    sample(auth.setDeviceLanguage, () => ({body: {language: 'en' as const}})),
    sample(auth.signOut, async ({world, hero}) => {
      const {signOutToken} = await openSession(world.db, world.deps, hero.id);
      return {body: {signOutToken}};
    }),
  ],

  async live({world, hero}, {secret}) {
    await world.stranger.call(auth.signIn, {
      body: {...(await proofOf(world, hero.email)), deviceName: secret},
    });
    await world.stranger.call(auth.requestCode, {body: {email: hero.email}});
  },
};
