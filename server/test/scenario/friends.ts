import {
  acceptFriendship,
  declineFriendship,
  endFriendship,
  getFriendship,
  listFriends,
  requestFriendship,
} from '#contract/friends/endpoints';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';
import {about, anyone, bothWays, ownSide} from '../support/ties.ts';

async function asking(stage: Stage) {
  const partner = await stage.partner();
  await partner.call(requestFriendship, about(stage.hero));
  return about(partner);
}

async function friend(stage: Stage) {
  const target = await asking(stage);
  await stage.hero.call(acceptFriendship, target);
  return target;
}

export const scenario: Scenario = {
  samples: [
    sample(listFriends),
    sample(requestFriendship, anyone, ownSide),
    sample(getFriendship, friend, ownSide),
    sample(acceptFriendship, asking),
    sample(declineFriendship, asking, ownSide),
    sample(endFriendship, friend, ownSide),
  ],

  async live(stage) {
    await friend(stage);
    await stage.hero.call(declineFriendship, await asking(stage));
    await bothWays(stage, requestFriendship);
  },
};
