import {
  countAnswered,
  countSearch,
  discover,
  findFriends,
  listAnswered,
  search,
  type SearchRequest,
} from '#contract/discovery/endpoints';
import {
  changeSavedSearch,
  deleteSavedSearch,
  listNewcomers,
  listSavedSearches,
  saveSearch,
} from '#contract/discovery/savedSearches';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

const filters: SearchRequest = {ageMin: 25, ageMax: 45, distanceKm: 100, values: ['family']};
const newSearch = {name: 'Near me', filters, alert: true};

async function makeRoom({world, hero}: Stage) {
  await world.db.deleteFrom('savedSearches').where('userId', '=', hero.id).execute();
}

async function savedSearch(stage: Stage) {
  await makeRoom(stage);
  const {id} = await stage.hero.call(saveSearch, {body: newSearch});
  return {params: {id}};
}

export const scenario: Scenario = {
  samples: [
    sample(discover, () => ({query: {order: 'best' as const}})),
    sample(listAnswered),
    sample(countAnswered),
    sample(findFriends),
    sample(search, () => ({body: filters})),
    sample(countSearch, () => ({body: filters})),
    sample(listSavedSearches),
    sample(saveSearch, stage => makeRoom(stage).then(() => ({body: newSearch}))),
    sample(changeSavedSearch, async stage => ({
      ...(await savedSearch(stage)),
      body: {name: 'Closer'},
    })),
    sample(listNewcomers, savedSearch),
    sample(deleteSavedSearch, savedSearch),
  ],

  async live(stage, {secret, theirs}) {
    await stage.hero.call(saveSearch, {body: {...newSearch, name: secret}});
    await (await stage.partner()).call(saveSearch, {body: {...newSearch, name: theirs}});
  },

  keeps: {
    'ranking_changes.member_id': 'Tells every server to forget the member, for 20 minutes.',
  },
};
