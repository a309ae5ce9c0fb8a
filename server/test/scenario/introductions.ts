import {warsawDate} from '#contract/common/calendar';
import {listIntroductions} from '#contract/introductions/endpoints';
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
}

export const scenario: Scenario = {
  samples: [sample(listIntroductions, stage => introduced(stage).then(() => ({query: {}})))],
  live: introduced,
};
