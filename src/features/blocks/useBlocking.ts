import {getDate, listDates} from '#contract/dates/endpoints';
import {countSearch, discover, findFriends, search} from '#contract/discovery/endpoints';
import {listIntroductions} from '#contract/introductions/endpoints';
import {getMember} from '#contract/members/endpoints';
import {blockMember, getBlock, listBlocks, unblockMember} from '#contract/blocks/endpoints';
import {getFavourite, listFavourites} from '#contract/favourites/endpoints';
import {getFriendship, listFriends} from '#contract/friends/endpoints';
import {useConfirm, useToast} from '../../components';
import {useTexts} from '../../hooks';
import {call, refresh, updateLists} from '../../services/http';

/** Reloads everything on which a member can appear. Conversations follow the server's event. */
function refreshAfterBlock(): void {
  refresh(discover, search, countSearch, findFriends, listIntroductions, getMember);
  refresh(listDates, getDate);
  refresh(listBlocks, getBlock, listFavourites, getFavourite, listFriends, getFriendship);
}

/** On a slow connection the reload takes a while, and a blocked member must not linger. */
function removeCardsOf(userId: string): void {
  for (const list of [discover, search, findFriends, listFavourites])
    updateLists(list, cards => cards.filter(card => card.userId !== userId));
}

const CHANGES = {
  block: {endpoint: blockMember, done: 'blocked'},
  unblock: {endpoint: unblockMember, done: 'unblocked'},
} as const;

/** Asks, then blocks or unblocks and says how it went. Resolves to whether it happened. */
export function useBlocking(): (change: keyof typeof CHANGES, userId: string) => Promise<boolean> {
  const t = useTexts('blocks');
  const confirm = useConfirm();
  const toast = useToast();

  return async (change, userId) => {
    const confirmed = await confirm({
      title: t(`${change}Title`),
      message: t(`${change}Message`),
      confirmLabel: t(change),
      destructive: change === 'block',
    });
    if (!confirmed) return false;

    const {endpoint, done} = CHANGES[change];
    const {error} = await call(endpoint, {params: {userId}});
    toast(error?.message ?? t(done));
    if (error) return false;
    if (change === 'block') removeCardsOf(userId);
    refreshAfterBlock();
    return true;
  };
}
