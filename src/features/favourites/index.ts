export {FavouriteButton} from './FavouriteButton';
export {Favourites} from './Favourites';
