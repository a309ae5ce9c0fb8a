import {getMe, setLanguage} from '#contract/account/me';
import {getHealth, getLiveness, getOpenApi} from '#contract/system/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [
    sample(getHealth),
    sample(getLiveness),
    sample(getOpenApi),
    sample(getMe),
    sample(setLanguage, () => ({body: {language: 'en' as const}})),
  ],
  keeps: {'users.id': 'An empty row marks the id as deleted.'},
};
