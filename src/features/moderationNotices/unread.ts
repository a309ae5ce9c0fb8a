import {listNotices} from '#contract/moderationNotices/endpoints';
import {useList} from '../../hooks';

export function useUnreadNotices(): number {
  const {items = []} = useList(listNotices, {}, {keep: 1});
  return items.filter(notice => !notice.read).length;
}
