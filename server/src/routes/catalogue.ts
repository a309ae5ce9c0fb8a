import {findCities, getCatalogue} from '#contract/catalogue/endpoints';
import {
  BACKGROUND,
  SPOKEN_LANGUAGES,
  INTERESTS,
  LIFE_PLANS,
  PROMPTS,
  RELIGIONS,
  SMOKING,
  VALUES,
} from '#contract/catalogue/ids';
import {regionLabel, searchTowns} from '../features/towns/index.ts';
import {handle} from '../services/http/route.ts';
import {onePage} from '../services/paging.ts';

const catalogue = {
  values: VALUES,
  interests: INTERESTS,
  religions: RELIGIONS,
  smoking: SMOKING,
  prompts: PROMPTS,
  lifePlans: LIFE_PLANS,
  background: {...BACKGROUND, languages: SPOKEN_LANGUAGES},
};

export const routes = [
  handle(getCatalogue, () => catalogue),
  handle(findCities, ({query, language}) =>
    onePage(
      searchTowns(query.q ?? '').map(town => ({...town, region: regionLabel(town, language)})),
    ),
  ),
];
