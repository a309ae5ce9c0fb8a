import {
  getLikesSummary,
  likeMember,
  listLikes,
  passMember,
  undoLike,
  undoPass,
} from '#contract/likes/endpoints';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';
import {about, admirer, anyone, match, ownSide} from '../support/ties.ts';

async function passed(stage: Stage) {
  const target = await anyone(stage);
  await stage.hero.call(passMember, target);
  return target;
}

export const scenario: Scenario = {
  samples: [
    sample(listLikes),
    sample(getLikesSummary),
    // Liking back, which the daily limit does not stop.
    sample(likeMember, async stage => ({...(await admirer(stage)), body: {}}), ownSide),
    sample(undoLike, match, ownSide),
    sample(passMember, anyone, ownSide),
    sample(undoPass, passed, ownSide),
  ],

  async live(stage) {
    await stage.hero.call(likeMember, {...(await anyone(stage)), body: {}});
    await admirer(stage);
    await passed(stage);
    await (await stage.partner()).call(passMember, about(stage.hero));
  },
};
