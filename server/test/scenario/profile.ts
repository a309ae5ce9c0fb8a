import {getMe} from '#contract/account/me';
import {findCities, getCatalogue} from '#contract/catalogue/endpoints';
import {getMember} from '#contract/members/endpoints';
import {getPhotoFile, listUnusedPhotos, uploadPhoto} from '#contract/photos/endpoints';
import {submitProfile, updateProfile, withdrawConsent} from '#contract/profile/endpoints';
import type {Actor} from '../../inProcess/actor.ts';
import {submissionOf} from '../support/people.ts';
import {fileCall, portrait, upload} from '../support/photos.ts';
import {sample, type Scenario} from '../support/scenario.ts';

async function photoIdsOf(member: Actor): Promise<string[]> {
  return (await member.call(getMe)).profile!.photos.map(photo => photo.id);
}

export const scenario: Scenario = {
  samples: [
    sample(getCatalogue),
    sample(findCities, () => ({query: {q: 'kra'}})),
    sample(uploadPhoto, async () => ({file: await portrait()})),
    sample(listUnusedPhotos),
    sample(getPhotoFile, async ({hero}) => fileCall((await upload(hero)).cardUrl), {
      openToOthers:
        'The signed URL is the permission, and only those who may see the photo get it.',
    }),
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
    sample(getMember, async stage => ({params: {userId: (await stage.partner()).id}}), {
      openToOthers: 'An approved profile is there for other members to see.',
    }),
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
