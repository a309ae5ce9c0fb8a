import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('friends', {
  title: {en: 'Friends', pl: 'Znajomi'},
  friends: {en: 'Friends', pl: 'Znajomi'},
  received: {en: 'Requests', pl: 'Zaproszenia'},
  sent: {en: 'Sent', pl: 'Wysłane'},

  noneButton: {en: 'Add to friends', pl: 'Zaproś do znajomych'},
  sentButton: {en: 'Friend request sent', pl: 'Zaproszenie wysłane'},
  receivedButton: {en: 'Answer friend request', pl: 'Odpowiedz na zaproszenie'},
  friendsButton: {en: 'You are friends', pl: 'Jesteście znajomymi'},

  ask: {en: 'Send request', pl: 'Wyślij zaproszenie'},
  askTitle: {en: 'Let this member see you?', pl: 'Pokazać się tej osobie?'},
  askMessage: {
    en: 'You are incognito. A friend request shows them your profile, until you withdraw it.',
    pl: 'Masz włączony tryb incognito. Ta osoba będzie widzieć Twój profil, dopóki nie wycofasz zaproszenia.',
  },
  accept: {en: 'Accept', pl: 'Przyjmij'},
  decline: {en: 'Decline', pl: 'Odrzuć'},
  withdraw: {en: 'Withdraw request', pl: 'Wycofaj zaproszenie'},
  remove: {en: 'Remove from friends', pl: 'Usuń ze znajomych'},
  options: {en: 'Options', pl: 'Opcje'},
  removeTitle: {en: 'Remove from friends?', pl: 'Usunąć ze znajomych?'},
  removeMessage: {
    en: 'We will not notify them. Your conversation stays.',
    pl: 'Ta osoba nie dostanie powiadomienia. Wasza rozmowa zostanie.',
  },

  asked: {en: 'Friend request sent.', pl: 'Zaproszenie wysłane.'},
  nowFriends: {en: 'You are now friends.', pl: 'Jesteście teraz znajomymi.'},
  declined: {
    en: 'Declined. We will not tell them.',
    pl: 'Odrzucono. Ta osoba się o tym nie dowie.',
  },
  withdrawn: {en: 'Request withdrawn.', pl: 'Zaproszenie wycofane.'},
  removed: {en: 'Removed from friends.', pl: 'Usunięto ze znajomych.'},

  friendsSince: {en: 'Friends since {{date}}', pl: 'Znajomi od {{date}}'},
  receivedSince: {en: 'Asked on {{date}}', pl: 'Zaproszenie z {{date}}'},
  sentSince: {en: 'Sent on {{date}}', pl: 'Wysłano {{date}}'},

  friendsEmpty: {en: 'No friends here yet', pl: 'Nie masz tu jeszcze znajomych'},
  friendsEmptyHint: {
    en: 'Find people who share your values, and send a request from their profile.',
    pl: 'Znajdź osoby o podobnych wartościach i wyślij zaproszenie z ich profilu.',
  },
  receivedEmpty: {en: 'No requests to answer', pl: 'Żadne zaproszenie nie czeka'},
  receivedEmptyHint: {
    en: 'More people can find you with “Open to friendship” on, in Find friends.',
    pl: 'Więcej osób Cię zobaczy, gdy w sekcji „Znajdź znajomych” włączysz otwartość na przyjaźń.',
  },
  sentEmpty: {en: 'No requests waiting', pl: 'Brak wysłanych zaproszeń'},
  sentEmptyHint: {
    en: 'A request that you send from a profile waits here for its answer.',
    pl: 'Zaproszenie wysłane z czyjegoś profilu poczeka tu na odpowiedź.',
  },

  find: {en: 'Find friends', pl: 'Znajdź znajomych'},
  findHint: {
    en: 'People of any gender who share your values',
    pl: 'Osoby każdej płci o podobnych wartościach',
  },
});
