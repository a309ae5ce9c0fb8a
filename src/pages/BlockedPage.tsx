import type {ReactNode} from 'react';
import {BlockedMembers} from '../features/blocks';

export default function BlockedPage(): ReactNode {
  return <BlockedMembers />;
}
