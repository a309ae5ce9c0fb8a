import type {ReactNode} from 'react';
import {NoticeList} from '../features/notices';

export default function NoticesPage(): ReactNode {
  return <NoticeList />;
}
