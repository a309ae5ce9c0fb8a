import type {ReactNode} from 'react';
import {SavedSearches} from '../features/search';

export default function SavedSearchesPage(): ReactNode {
  return <SavedSearches />;
}
