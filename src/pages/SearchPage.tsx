import type {ReactNode} from 'react';
import {Search} from '../features/search';

export default function SearchPage({saved}: {saved?: string}): ReactNode {
  return <Search savedId={saved} />;
}
