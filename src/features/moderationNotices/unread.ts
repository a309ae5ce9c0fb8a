import {useBadges} from '../auth';

export function useUnreadNotices(): number {
  return useBadges().data?.unreadNotices ?? 0;
}
