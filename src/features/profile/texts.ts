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
  inviteDecline: {en: 'Not now', pl: 'Nie teraz'},

  hideAge: {en: 'Hide my age', pl: 'Ukryj mój wiek'},
  hideAgeHint: {
    en: 'You are matched by a five-year band of birth years instead.',
    pl: 'Do dopasowań użyjemy wtedy pięcioletniego przedziału roczników.',
  },
  hideLastActive: {en: 'Hide my last active day', pl: 'Ukryj dzień ostatniej aktywności'},
  hideLastActiveHint: {
    en: 'Your profile will not say when you were last here.',
    pl: 'Profil nie pokaże, kiedy była Twoja ostatnia wizyta.',
  },
  hiddenFromSearch: {en: 'Hide from search', pl: 'Ukryj w wyszukiwarce'},
  hiddenFromSearchHint: {
    en: 'Only Search leaves you out. You still appear in Discover, and conversations go on.',
    pl: 'Znikasz tylko z wyszukiwarki. Nadal widać Cię w Odkrywaj, a rozmowy trwają.',
  },
  paused: {en: 'Pause my profile', pl: 'Wstrzymaj mój profil'},
  pausedHint: {
    en: 'Hides you from Discover and Search. Conversations go on.',
    pl: 'Znikasz z Odkrywaj i z wyszukiwarki. Rozmowy trwają.',
  },
  incognito: {en: 'Incognito', pl: 'Tryb incognito'},
  incognitoHint: {
    en: 'Only members you have written to or befriended can see you.',
    pl: 'Widzą Cię tylko Twoi znajomi i osoby, do których piszesz.',
  },
  openToFriendship: {en: 'Open to friendship', pl: 'Chętnie poznam przyjaciół'},
  openToFriendshipHint: {
    en: 'Members of any gender can meet you in Find friends.',
    pl: 'Osoby każdej płci szukające przyjaciół mogą trafić na Twój profil.',
  },

  consentTitle: {en: 'Religion and gender sought', pl: 'Religia i poszukiwana płeć'},
  consentGiven: {
    en: 'You agreed to their use on {{date}}.',
    pl: 'Zgoda na ich użycie została wyrażona {{date}} r.',
  },
  withdraw: {en: 'Withdraw consent', pl: 'Wycofaj zgodę'},
  withdrawTitle: {en: 'Withdraw your consent?', pl: 'Wycofać zgodę?'},
  withdrawMessage: {
    en: 'We will erase your religion, the place of faith in your life and the gender you seek. Without them Discover and Search stop, for you and for those looking for you. Conversations and friends stay.',
    pl: 'Usuniemy informacje o Twojej religii, roli wiary w Twoim życiu i poszukiwanej płci. Bez nich Odkrywaj i wyszukiwarka nie pokażą Ci nikogo, a Ciebie nikomu. Rozmowy i znajomi zostaną.',
  },
  consentWithdrawn: {en: 'You have withdrawn your consent.', pl: 'Twoja zgoda została wycofana.'},
  consentWithdrawnHint: {
    en: 'Discover and Search need to know whom you seek.',
    pl: 'Odkrywaj i wyszukiwarka muszą wiedzieć, kogo szukasz.',
  },
  consentAgain: {en: 'Choose whom you seek', pl: 'Wybierz, kogo szukasz'},
});
