import type {ReactNode} from 'react';
import {FindFriends} from '../features/discover';

export default function FindFriendsPage(): ReactNode {
  return <FindFriends />;
}
