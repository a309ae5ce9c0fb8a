import {getMember} from '#contract/members/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';

export const scenario: Scenario = {
  samples: [
    sample(getMember, async stage => ({params: {userId: (await stage.partner()).id}}), {
      openToOthers: 'An approved profile is there for other members to see.',
    }),
  ],
};
