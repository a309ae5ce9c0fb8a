import type {blockMember} from '#contract/blocks/endpoints';
import type {addFavourite} from '#contract/favourites/endpoints';
import type {requestFriendship} from '#contract/friends/endpoints';
import {likeMember} from '#contract/likes/endpoints';
import type {Stage} from './scenario.ts';

type Tie = typeof blockMember | typeof addFavourite | typeof requestFriendship;

export const about = ({id}: {id: string}) => ({params: {userId: id}});
export const ownSide = {
  openToOthers: 'The id names a member, and each caller has their own tie to them.',
};

export const anyone = async (stage: Stage) => about(await stage.partner());

export const after = (tie: Tie) => async (stage: Stage) => {
  const target = await anyone(stage);
  await stage.hero.call(tie, target);
  return target;
};

/** The hero makes this tie with one member, and another makes it with the hero. */
export async function bothWays(stage: Stage, tie: Tie) {
  await stage.hero.call(tie, await anyone(stage));
  await (await stage.partner()).call(tie, about(stage.hero));
}

/** A new member who likes the hero. */
export async function admirer(stage: Stage) {
  const partner = await stage.partner();
  await partner.call(likeMember, {...about(stage.hero), body: {}});
  return about(partner);
}

export async function match(stage: Stage) {
  const target = await admirer(stage);
  await stage.hero.call(likeMember, {...target, body: {}});
  return target;
}
