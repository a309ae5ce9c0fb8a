export {favour, favouriteCards, isFavourite, unfavour} from './favourites.ts';
