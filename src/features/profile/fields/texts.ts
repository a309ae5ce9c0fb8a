import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('profileFields', {
  townPlaceholder: {en: 'Type its name', pl: 'Wpisz nazwę'},
  townSuggestions: {en: 'Matching towns', pl: 'Pasujące miejscowości'},
  noTown: {
    en: 'No town by that name. Check the spelling, or try the nearest larger one.',
    pl: 'Nie znamy takiej miejscowości. Sprawdź pisownię albo wpisz najbliższą większą.',
  },
  interests: {en: 'Interests', pl: 'Zainteresowania'},
  chosen: {en: '{{chosen}} chosen', pl: 'Wybrano {{chosen}}'},
  chosenOfRange: {
    en: '{{chosen}} chosen · pick {{min}} to {{max}}',
    pl: 'Wybrano {{chosen}} · od {{min}} do {{max}}',
  },
  findInterest: {en: 'Find an interest', pl: 'Znajdź zainteresowanie'},
  findInterestShort: {en: 'Find an interest', pl: 'Szukaj'},
  noInterest: {
    en: 'Nothing by that name. Browse the list for something close.',
    pl: 'Nie mamy takiej pozycji. Poszukaj na liście czegoś podobnego.',
  },
  allInterests: {en: 'Browse all interests', pl: 'Przejrzyj wszystkie'},
  fewerInterests: {en: 'Show fewer', pl: 'Pokaż mniej'},
});
