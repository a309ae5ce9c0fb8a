import {endMatch, getMatch, listMatches, markMatchSeen} from '#contract/matches/endpoints';
import {sample, type Scenario} from '../support/scenario.ts';
import {match, ownSide} from '../support/ties.ts';

export const scenario: Scenario = {
  samples: [
    sample(listMatches),
    sample(getMatch, match, ownSide),
    sample(markMatchSeen, match, ownSide),
    sample(endMatch, match, ownSide),
  ],

  async live(stage) {
    await match(stage);
  },
};
