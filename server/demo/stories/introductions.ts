import {setDealBreakers} from '#contract/dealBreakers/endpoints';
import {saveSearch} from '#contract/discovery/savedSearches';
import {listIntroductions} from '#contract/introductions/endpoints';
import {makeIntroductions} from '../../src/features/introductions/index.ts';
import {like, pairOf} from '../../src/features/likes/index.ts';
import type {Story} from '../cast.ts';

/** One of Ola's introductions and one of Jan's has already liked them, so a tap can find a match. */
export const story: Story = async cast => {
  const {deps, ola, jan, ewa, piotr} = cast;
  await ewa.call(setDealBreakers, {
    body: {smoking: {accepted: ['never', 'sometimes'], acceptUnanswered: true}},
  });
  await ola.call(saveSearch, {
    body: {
      name: 'Mountains nearby',
      filters: {distanceKm: 50, interests: ['mountains']},
      alert: true,
    },
  });
  await jan.call(saveSearch, {
    body: {name: 'Hoping for a family', filters: {childrenWanted: ['yes'], goal: ['marriage']}},
  });

  await makeIntroductions.run(deps, {});
  const personaIds = [ola, jan, ewa, piotr].map(persona => persona.id);
  for (const persona of [ola, jan]) {
    const {items} = await persona.call(listIntroductions, {query: {}});
    const admirer = items.find(({member}) => !personaIds.includes(member.userId));
    if (!admirer) continue;
    const pair = pairOf(admirer.member, {userId: persona.id});
    await deps.db.transaction().execute(tx => like(tx, deps, pair));
  }
};
