import {
  getDealBreakers,
  previewDealBreakers,
  setDealBreakers,
  type DealBreakers,
} from '#contract/dealBreakers/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';

const dealBreakers: DealBreakers = {smoking: {accepted: ['never'], acceptUnanswered: true}};

export const scenario: Scenario = {
  samples: [
    sample(getDealBreakers),
    sample(setDealBreakers, () => ({body: dealBreakers})),
    sample(previewDealBreakers, () => ({body: dealBreakers})),
  ],

  async live({hero}) {
    await hero.call(setDealBreakers, {body: dealBreakers});
  },
};
