import {
  checkIn,
  giveDateFeedback,
  shareDate,
  stopSharingDate,
} from '#contract/dateSafety/endpoints';
import {acceptedDate} from '../support/dating.ts';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

const YES = {met: true, again: true};

const accepted = async (stage: Stage) =>
  acceptedDate(stage.world, await stage.partner(), stage.hero);

/** Moves the date rather than the clock, which the other areas' samples share. */
async function finished({world}: Stage, date: {params: {id: string}}) {
  const startsAt = new Date(world.clock.now().getTime() - 4 * 3_600_000);
  await world.db.updateTable('dates').set({startsAt}).where('id', '=', date.params.id).execute();
  return date;
}

export const scenario: Scenario = {
  samples: [
    sample(shareDate, async stage => ({
      ...(await accepted(stage)),
      body: {timeZone: 'Europe/Warsaw'},
    })),
    sample(stopSharingDate, accepted),
    sample(checkIn, async stage => finished(stage, await accepted(stage))),
    sample(giveDateFeedback, async stage => ({
      ...(await finished(stage, await accepted(stage))),
      body: YES,
    })),
  ],

  async live(stage) {
    const {world, hero} = stage;
    const partner = await stage.partner();
    const past = await finished(stage, await acceptedDate(world, hero, partner));
    for (const member of [hero, partner]) {
      await member.call(shareDate, past);
      await member.call(checkIn, past);
      await member.call(giveDateFeedback, {...past, body: YES});
    }
    await hero.call(shareDate, await acceptedDate(world, partner, hero));
  },
};
