import type {ReactNode} from 'react';
import {Search} from '../features/discovery';

export default function SearchPage({saved}: {saved?: string}): ReactNode {
  return <Search savedId={saved} />;
}
