import {addFavourite} from '#contract/favourites/endpoints';
import {acceptFriendship, requestFriendship} from '#contract/friends/endpoints';
import type {Character, Story} from '../cast.ts';

const about = ({id}: Character) => ({params: {userId: id}});

/** Ola and Jan each have a friend, a request to answer and a favourite. */
export const story: Story = async cast => {
  for (const [member, own, sought] of [
    [cast.ola, 'woman', 'man'],
    [cast.jan, 'man', 'woman'],
  ] as const) {
    const friend = cast.extra(own);
    await cast.hoursAgo(70, async () => {
      await friend.call(requestFriendship, about(member));
      await member.call(acceptFriendship, about(friend));
    });
    await cast.extra(own).call(requestFriendship, about(member));
    await member.call(addFavourite, about(cast.extra(sought)));
  }
};
