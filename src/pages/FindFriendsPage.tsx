import type {ReactNode} from 'react';
import {FindFriends} from '../features/discovery';

export default function FindFriendsPage(): ReactNode {
  return <FindFriends />;
}
