import type {ReactNode} from 'react';
import {MemberHistory} from '../features/moderation';

export default function ModerationHistoryPage(props: {userId: string}): ReactNode {
  return <MemberHistory {...props} />;
}
