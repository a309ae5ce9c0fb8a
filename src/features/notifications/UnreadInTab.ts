import {useWindowCount} from '../../components';
import {useUnreadConversations} from '../chat';

/** A browser gets no pushes, so its tab shows how many conversations are unread. */
export function UnreadInTab(): null {
  useWindowCount(useUnreadConversations());
  return null;
}
