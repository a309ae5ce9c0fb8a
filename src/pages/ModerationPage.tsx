import type {ReactNode} from 'react';
import {Desk} from '../features/moderation';

export default function ModerationPage(): ReactNode {
  return <Desk />;
}
