import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('me', {
  title: {en: 'Me', pl: 'Ja'},
  myProfile: {en: 'My profile', pl: 'Mój profil'},
  pending_review: {en: 'Under review', pl: 'Czeka na sprawdzenie'},
  rejected: {en: 'Needs changes', pl: 'Wymaga poprawek'},
  paused: {en: 'Paused', pl: 'Wstrzymany'},
  verified: {en: 'Verified', pl: 'Zweryfikowany'},
  friends: {en: 'Friends', pl: 'Znajomi'},
  findFriends: {en: 'Find friends', pl: 'Znajdź znajomych'},
  favourites: {en: 'Favourites', pl: 'Ulubione'},
  dealBreakers: {en: 'Deal-breakers', pl: 'Warunki konieczne'},
  verification: {en: 'Get verified', pl: 'Zweryfikuj zdjęcia'},
  premium: {en: 'Premium & coins', pl: 'Premium i monety'},
  notices: {en: 'Notices', pl: 'Komunikaty'},
  settings: {en: 'Settings', pl: 'Ustawienia'},
  moderation: {en: 'Moderator queue', pl: 'Kolejka moderacji'},
});
