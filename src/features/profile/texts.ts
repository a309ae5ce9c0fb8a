import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('profile', {
  underReview: {en: 'Your profile is under review.', pl: 'Twój profil czeka na sprawdzenie.'},
  underReviewHint: {
    en: 'Others will see it once a moderator has checked it.',
    pl: 'Inni zobaczą go, gdy zatwierdzi go moderator.',
  },
  editUnderReview: {
    en: 'Your changes are under review.',
    pl: 'Twoje zmiany czekają na sprawdzenie.',
  },
  rejected: {en: 'Your profile was not approved.', pl: 'Twój profil nie został zatwierdzony.'},
  editRejected: {
    en: 'Your changes were not approved.',
    pl: 'Twoje zmiany nie zostały zatwierdzone.',
  },
  photoRejected: {en: 'A photo was not approved.', pl: 'Jedno ze zdjęć nie zostało zatwierdzone.'},
  reason: {en: 'Reason: {{reason}}.', pl: 'Powód: {{reason}}.'},
  previousShown: {
    en: 'Others still see the approved version.',
    pl: 'Inni nadal widzą zatwierdzoną wersję.',
  },
  fix: {en: 'Edit and resubmit', pl: 'Popraw i wyślij ponownie'},
  changePhotos: {en: 'Change photos', pl: 'Zmień zdjęcia'},

  inviteTitle: {en: 'Add your life plans', pl: 'Dodaj swoje plany na życie'},
  inviteMessage: {
    en: 'Marriage, children, moving: a few optional answers save you both from guessing.',
    pl: 'Ślub, dzieci, przeprowadzka: kilka dobrowolnych odpowiedzi oszczędzi Wam domysłów.',
  },
  inviteAccept: {en: 'Add life plans', pl: 'Dodaj plany'},

  hideAge: {en: 'Hide my age', pl: 'Ukryj mój wiek'},
  hideAgeHint: {
    en: 'You are matched by a five-year band of birth years instead.',
    pl: 'Do dopasowań użyjemy wtedy pięcioletniego przedziału roczników.',
  },
  hideLastActive: {en: 'Hide my last active day', pl: 'Ukryj dzień ostatniej aktywności'},
  hideLastActiveHint: {
    en: 'Your profile will not say when you were last here.',
    pl: 'Inni nie zobaczą daty Twojej ostatniej wizyty.',
  },
  hiddenFromSearch: {en: 'Hide from search', pl: 'Ukryj mnie w wyszukiwarce'},
  hiddenFromSearchHint: {
    en: 'Only Search leaves you out. You still appear in Discover, and conversations go on.',
    pl: 'Znikasz tylko z wyszukiwarki. Nadal widać Cię w zakładce Odkrywaj, a rozmowy trwają.',
  },
  paused: {en: 'Pause my profile', pl: 'Wstrzymaj mój profil'},
  pausedHint: {
    en: 'Hides you from Discover and Search. Conversations go on.',
    pl: 'Znikasz z zakładki Odkrywaj i z wyszukiwarki. Rozmowy trwają.',
  },
  incognito: {en: 'Incognito', pl: 'Tryb incognito'},
  incognitoHint: {
    en: 'Only your friends, and members you write to or ask to be friends, can see you.',
    pl: 'Widzą Cię tylko znajomi oraz osoby, do których piszesz lub wysyłasz zaproszenie.',
  },
  openToFriendship: {en: 'Open to friendship', pl: 'Otwartość na przyjaźń'},
  openToFriendshipHint: {
    en: 'Members of any gender can meet you in Find friends.',
    pl: 'Osoby każdej płci zobaczą Cię na liście „Znajdź znajomych”.',
  },

  consentTitle: {en: 'Religion and gender sought', pl: 'Religia i poszukiwana płeć'},
  consentGiven: {
    en: 'You agreed to their use on {{date}}.',
    pl: 'Zgoda na użycie tych danych obowiązuje od {{date}} r.',
  },
  withdraw: {en: 'Withdraw consent', pl: 'Wycofaj zgodę'},
  withdrawTitle: {en: 'Withdraw your consent?', pl: 'Wycofać zgodę?'},
  withdrawMessage: {
    en: 'We will erase your religion, the place of faith in your life and the gender you seek. Without them Discover and Search stop, for you and for those looking for you. Conversations and friends stay.',
    pl: 'Usuniemy informacje o Twojej religii, roli wiary w Twoim życiu i poszukiwanej płci. Bez nich nikogo Ci nie pokażemy w zakładkach Odkrywaj i Szukaj, a inni nie znajdą tam Ciebie. Rozmowy i znajomi zostaną.',
  },
  consentWithdrawn: {en: 'You have withdrawn your consent.', pl: 'Twoja zgoda została wycofana.'},
  consentWithdrawnHint: {
    en: 'Discover and Search need to know whom you seek.',
    pl: 'Aby pokazywać Ci profile, musimy wiedzieć, kogo szukasz.',
  },
  consentAgain: {en: 'Choose whom you seek', pl: 'Wybierz, kogo szukasz'},
});
