import {listNotices} from '#contract/moderationNotices/endpoints';
import {useList} from '../../hooks';

export function useUnreadNotices(): number {
  return useList(listNotices, {}, {keep: 1}).firstPage?.unread ?? 0;
}
