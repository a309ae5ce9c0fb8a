import {getMe} from '#contract/account/me';
import {submitProfile, updateProfile, withdrawConsent} from '#contract/profile/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import {submissionOf} from '../support/people.ts';
import {upload} from '../support/photos.ts';
import {sample, type Scenario} from '../support/scenario.ts';

async function photoIdsOf(member: Actor): Promise<string[]> {
  return (await member.call(getMe)).profile!.photos.map(photo => photo.id);
}

export const scenario: Scenario = {
  samples: [
    sample(
      submitProfile,
      async ({world}) => {
        const newcomer = await world.account();
        return {
          as: newcomer,
          body: submissionOf('Ewa', {photoIds: [await world.photoRow(newcomer.id)]}),
        };
      },
      {ownIdInBody: true},
    ),
    sample(
      updateProfile,
      async stage => {
        const member = await stage.partner();
        const prompts = [{prompt: 'home_means' as const, answer: 'A full table'}];
        return {as: member, body: {bio: 'Hello', prompts, photoIds: await photoIdsOf(member)}};
      },
      {ownIdInBody: true},
    ),
    sample(withdrawConsent, async stage => ({as: await stage.partner()})),
  ],

  async live(stage, {secret, theirs}) {
    const {world, hero} = stage;
    const photoIds = [...(await photoIdsOf(hero)), (await upload(hero)).id];
    await hero.call(updateProfile, {
      body: {photoIds, prompts: [{prompt: 'home_means', answer: secret}]},
    });
    await world.approve(hero);
    await hero.call(updateProfile, {body: {bio: secret}});
    await upload(hero);

    const partner = await stage.partner();
    await partner.call(updateProfile, {body: {bio: theirs}});
  },
};
