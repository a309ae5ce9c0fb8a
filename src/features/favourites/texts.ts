import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('favourites', {
  title: {en: 'Favourites', pl: 'Ulubione'},
  add: {en: 'Add to favourites', pl: 'Dodaj do ulubionych'},
  remove: {en: 'Remove from favourites', pl: 'Usuń z ulubionych'},
  added: {
    en: 'Added to favourites. Only you can see them.',
    pl: 'Dodano do ulubionych. Widzisz je tylko Ty.',
  },
  removed: {en: 'Removed from favourites.', pl: 'Usunięto z ulubionych.'},
  private: {en: 'Only you can see this list.', pl: 'Tę listę widzisz tylko Ty.'},
  emptyTitle: {en: 'No favourites yet', pl: 'Nie masz jeszcze ulubionych'},
  emptyMessage: {
    en: 'Tap the star on a profile to come back to it later.',
    pl: 'Dotknij gwiazdki na profilu, aby móc do niego wrócić.',
  },
  openDiscover: {en: 'Open Discover', pl: 'Odkrywaj profile'},
});
