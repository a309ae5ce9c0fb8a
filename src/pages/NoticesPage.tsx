import type {ReactNode} from 'react';
import {NoticeList} from '../features/moderationNotices';

export default function NoticesPage(): ReactNode {
  return <NoticeList />;
}
