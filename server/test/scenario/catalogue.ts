import {findCities, getCatalogue} from '#contract/catalogue/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [sample(getCatalogue), sample(findCities, () => ({query: {q: 'kra'}}))],
};
