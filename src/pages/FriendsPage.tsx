import type {ReactNode} from 'react';
import {Friends} from '../features/friends';

export default function FriendsPage(): ReactNode {
  return <Friends />;
}
