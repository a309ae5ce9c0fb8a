import {useFriendRequestCount} from '../../friends';
import {useUnreadNotices} from '../../moderationNotices';

/** What waits for the member behind the Me tab. */
export function useWaitingCount(): number {
  return useFriendRequestCount() + useUnreadNotices();
}
