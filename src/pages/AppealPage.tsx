import type {ReactNode} from 'react';
import {Appeal} from '../features/notices';

export default function AppealPage(props: {noticeId: string}): ReactNode {
  return <Appeal {...props} />;
}
