import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('members', {
  under_review: {en: 'New member, under review', pl: 'Nowa osoba, czeka na sprawdzenie'},
  unavailable: {en: 'Unavailable member', pl: 'Osoba niedostępna'},
  deleted: {en: 'Deleted member', pl: 'Usunięte konto'},
  inCommon: {en: '{{score}}% in common', pl: 'Łączy Was {{score}}%'},
  verified: {en: 'Verified by selfie', pl: 'Zdjęcia zweryfikowane na podstawie selfie'},
  boosted: {en: 'Boosted', pl: 'Promowany profil'},
  today: {en: 'today', pl: 'dzisiaj'},
  yesterday: {en: 'yesterday', pl: 'wczoraj'},
  daysAgo: {
    en: {one: '{{count}} day ago', other: '{{count}} days ago'},
    pl: {one: '{{count}} dzień temu', few: '{{count}} dni temu', many: '{{count}} dni temu'},
  },
  longAgo: {en: 'over a month ago', pl: 'ponad miesiąc temu'},
  active: {
    en: 'active {{when}}',
    pl: {woman: 'aktywna {{when}}', man: 'aktywny {{when}}', other: 'ostatnio {{when}}'},
  },
});
