import type {ReactNode} from 'react';
import {Favourites} from '../features/favourites';
import {WithChoices} from '../features/likes';
import {MatchCelebration} from '../features/matches';

export default function FavouritesPage(): ReactNode {
  return (
    <WithChoices>
      <Favourites />
      <MatchCelebration />
    </WithChoices>
  );
}
