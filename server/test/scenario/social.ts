import {blockMember, getBlock, listBlocks, unblockMember} from '#contract/blocks/endpoints';
import {
  addFavourite,
  getFavourite,
  listFavourites,
  removeFavourite,
} from '#contract/favourites/endpoints';
import {
  acceptFriendship,
  declineFriendship,
  endFriendship,
  getFriendship,
  listFriends,
  requestFriendship,
} from '#contract/friends/endpoints';
import {sample, type Scenario, type Stage} from '../support/scenario.ts';

const about = ({id}: {id: string}) => ({params: {userId: id}});
const ownSide = {openToOthers: 'The id names a member, and each caller has their own tie to them.'};

const anyone = async (stage: Stage) => about(await stage.partner());

const after = (tie: typeof blockMember | typeof addFavourite) => async (stage: Stage) => {
  const target = await anyone(stage);
  await stage.hero.call(tie, target);
  return target;
};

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
    sample(listBlocks),
    sample(blockMember, anyone, ownSide),
    sample(getBlock, after(blockMember), ownSide),
    sample(unblockMember, after(blockMember), ownSide),
    sample(listFavourites),
    sample(addFavourite, anyone, ownSide),
    sample(getFavourite, after(addFavourite), ownSide),
    sample(removeFavourite, after(addFavourite), ownSide),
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
    for (const tie of [addFavourite, requestFriendship, blockMember]) {
      await stage.hero.call(tie, await anyone(stage));
      await (await stage.partner()).call(tie, about(stage.hero));
    }
  },
};
