import type {ReactNode} from 'react';
import {SavedSearches} from '../features/discovery';

export default function SavedSearchesPage(): ReactNode {
  return <SavedSearches />;
}
