import type {ReactNode} from 'react';
import {Search} from '../features/discovery';
import {WithChoices} from '../features/likes';
import {MatchCelebration} from '../features/matches';

export default function SearchPage({saved}: {saved?: string}): ReactNode {
  return (
    <WithChoices>
      <Search savedId={saved} />
      <MatchCelebration />
    </WithChoices>
  );
}
