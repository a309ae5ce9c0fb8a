import type {ReactNode} from 'react';
import {Appeal} from '../features/moderationNotices';

export default function AppealPage(props: {noticeId: string}): ReactNode {
  return <Appeal {...props} />;
}
