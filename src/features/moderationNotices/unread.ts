import {listNotices, noticesChanged} from '#contract/moderationNotices/endpoints';
import {useCatchUp, useList, useServerEvent} from '../../hooks';
import {refresh} from '../../services/http';

const refreshNotices = () => refresh(listNotices);

export function useUnreadNotices(): number {
  const {items = []} = useList(listNotices, {}, {keep: 1});
  return items.filter(notice => !notice.read).length;
}

/** Keeps the list and its badge current while the app is open. */
export function NoticeUpdates(): null {
  useServerEvent(noticesChanged, refreshNotices);
  useCatchUp(refreshNotices);
  return null;
}
