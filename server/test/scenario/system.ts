import {randomUUID} from 'node:crypto';
import {findReceipt, getHealth, getLiveness, getOpenApi} from '#contract/system/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [
    sample(getHealth),
    sample(getLiveness),
    sample(getOpenApi),
    sample(findReceipt, () => ({body: {key: randomUUID()}})),
  ],
};
