import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('notifications', {
  title: {en: 'Notifications', pl: 'Powiadomienia'},
  discreet: {
    en: 'A notification never shows what a message says.',
    pl: 'Powiadomienie nigdy nie pokazuje treści wiadomości.',
  },
  messages: {en: 'Messages', pl: 'Wiadomości'},
  dates: {en: 'Dates and reminders', pl: 'Randki i przypomnienia'},
  friends: {en: 'Friend requests', pl: 'Zaproszenia do znajomych'},
  matches: {
    en: 'Introductions and saved searches',
    pl: 'Przedstawiane osoby i zapisane wyszukiwania',
  },
  reviews: {en: 'Decisions by moderators', pl: 'Decyzje moderatorów'},
  account: {en: 'Premium and your account', pl: 'Premium i Twoje konto'},

  askable: {
    en: 'Notifications are not on for this phone yet.',
    pl: 'Powiadomienia na tym telefonie nie są jeszcze włączone.',
  },
  denied: {
    en: 'Notifications are switched off in this phone’s settings.',
    pl: 'Powiadomienia są wyłączone w ustawieniach telefonu.',
  },
  unsupported: {
    en: 'This device gets no notifications. These choices apply to the app on your phone.',
    pl: 'To urządzenie nie dostaje powiadomień. Te ustawienia dotyczą aplikacji na Twoim telefonie.',
  },
  turnOn: {en: 'Turn on notifications', pl: 'Włącz powiadomienia'},

  inviteTitle: {en: 'Shall we let you know?', pl: 'Dać Ci znać?'},
  inviteReview: {
    en: 'We can tell you as soon as your profile has been checked, and when someone writes.',
    pl: 'Możemy Cię powiadomić, gdy tylko sprawdzimy Twój profil i gdy ktoś do Ciebie napisze.',
  },
  inviteMessages: {
    en: 'We can tell you when someone writes or proposes a date.',
    pl: 'Możemy Cię powiadomić, gdy ktoś napisze albo zaproponuje randkę.',
  },
  dismiss: {en: 'Dismiss the notification', pl: 'Zamknij powiadomienie'},
});
