import {
  acceptDate,
  cancelDate,
  declineDate,
  getDate,
  getDateCalendar,
  listDates,
  proposeDate,
} from '#contract/dates/endpoints';
import {acceptedDate, proposalTo, proposedDate} from '../support/dating.ts';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

async function proposal(stage: Stage) {
  const {id} = await proposedDate(stage.world, await stage.partner(), stage.hero);
  return {params: {id}};
}

const accepted = async (stage: Stage) =>
  acceptedDate(stage.world, await stage.partner(), stage.hero);

export const scenario: Scenario = {
  samples: [
    // By a partner, so that the hero's daily limit of new conversations is left to others.
    sample(proposeDate, async stage => ({
      as: await stage.partner(),
      body: proposalTo(stage.world, stage.hero),
    })),
    sample(listDates, () => ({query: {tab: 'upcoming' as const}})),
    sample(getDate, accepted),
    sample(acceptDate, proposal),
    sample(declineDate, proposal),
    sample(cancelDate, accepted),
    sample(getDateCalendar, accepted),
  ],

  async live(stage) {
    const {world, hero} = stage;
    const partner = await stage.partner();
    await acceptedDate(world, partner, hero);
    await proposedDate(world, hero, partner);
  },

  keeps: {dates: 'A date is a card in the conversation, which the partner keeps.'},
};
