import {warsawDate} from '#contract/common/calendar';
import {
  getDealBreakers,
  previewDealBreakers,
  setDealBreakers,
  type DealBreakers,
} from '#contract/dealBreakers/endpoints';
import {
  countSearch,
  discover,
  findFriends,
  search,
  type SearchRequest,
} from '#contract/discovery/endpoints';
import {
  changeSavedSearch,
  deleteSavedSearch,
  listSavedSearches,
  saveSearch,
} from '#contract/discovery/savedSearches';
import {answerIntroduction, listIntroductions} from '#contract/introductions/endpoints';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

const filters: SearchRequest = {ageMin: 25, ageMax: 45, distanceKm: 100, values: ['family']};
const dealBreakers: DealBreakers = {smoking: {accepted: ['never'], acceptUnanswered: true}};
const newSearch = {name: 'Near me', filters, alert: true};

async function makeRoom({world, hero}: Stage) {
  await world.db.deleteFrom('savedSearches').where('userId', '=', hero.id).execute();
}

async function savedSearch(stage: Stage) {
  await makeRoom(stage);
  const {id} = await stage.hero.call(saveSearch, {body: newSearch});
  return {params: {id}};
}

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
    sample(discover, () => ({query: {order: 'best' as const}})),
    sample(findFriends),
    sample(search, () => ({body: filters})),
    sample(countSearch, () => ({body: filters})),
    sample(listSavedSearches),
    sample(saveSearch, stage => makeRoom(stage).then(() => ({body: newSearch}))),
    sample(changeSavedSearch, async stage => ({
      ...(await savedSearch(stage)),
      body: {name: 'Closer'},
    })),
    sample(deleteSavedSearch, savedSearch),
    sample(getDealBreakers),
    sample(setDealBreakers, () => ({body: dealBreakers})),
    sample(previewDealBreakers, () => ({body: dealBreakers})),
    sample(listIntroductions, stage => introduced(stage).then(() => ({}))),
    sample(answerIntroduction, async stage => interestedIn(await introduced(stage))),
  ],

  async live(stage, {secret, theirs}) {
    const {hero} = stage;
    const partner = await introduced(stage);
    await hero.call(setDealBreakers, {body: dealBreakers});
    await hero.call(saveSearch, {body: {...newSearch, name: secret}});
    await partner.call(saveSearch, {body: {...newSearch, name: theirs}});
    await hero.call(answerIntroduction, interestedIn(partner));
    await partner.call(answerIntroduction, interestedIn(hero));
  },

  keeps: {'ranking_changes.member_id': 'Tells every server to forget the member, for 20 minutes.'},
};
