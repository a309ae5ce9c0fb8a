import {warsawDate} from '#contract/common/calendar';
import {answerIntroduction, listIntroductions} from '#contract/introductions/endpoints';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

/** The hero's only introduction, made directly: the daily job would pair the whole database. */
async function introduced(stage: Stage) {
  const {world, hero} = stage;
  const partner = await stage.partner();
  const [memberA, memberB] = [hero.id, partner.id].sort() as [string, string];
  await world.db
    .deleteFrom('introductions')
    .where(row => row('memberA', '=', hero.id).or('memberB', '=', hero.id))
    .execute();
  await world.db
    .insertInto('introductions')
    .values({memberA, memberB, day: warsawDate(world.clock.now())})
    .execute();
  return partner;
}

const interestedIn = ({id}: {id: string}) => ({
  params: {userId: id},
  body: {answer: 'interested' as const},
});

export const scenario: Scenario = {
  samples: [
    sample(listIntroductions, stage => introduced(stage).then(() => ({}))),
    sample(answerIntroduction, async stage => interestedIn(await introduced(stage))),
  ],

  async live(stage) {
    const {hero} = stage;
    const partner = await introduced(stage);
    await hero.call(answerIntroduction, interestedIn(partner));
    await partner.call(answerIntroduction, interestedIn(hero));
  },
};
