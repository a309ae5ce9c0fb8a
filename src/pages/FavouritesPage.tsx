import type {ReactNode} from 'react';
import {Favourites} from '../features/favourites';

export default function FavouritesPage(): ReactNode {
  return <Favourites />;
}
