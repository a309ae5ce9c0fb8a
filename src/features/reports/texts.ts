import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('reports', {
  title: {en: 'Report', pl: 'Zgłoszenie'},
  anonymous: {
    en: 'A moderator reads every report. This person is never told who made it.',
    pl: 'Każde zgłoszenie czyta moderator. Ta osoba nie dowie się, kto je wysłał.',
  },
  reason: {en: 'What is wrong?', pl: 'Co jest nie tak?'},
  details: {en: 'What happened?', pl: 'Co się stało?'},
  sharesProfile: {
    en: 'The moderator will see the profile as it is now, and none of your messages.',
    pl: 'Moderator zobaczy profil w obecnej postaci. Nie zobaczy żadnej z Twoich wiadomości.',
  },
  sharesConversation: {
    en: 'The moderator will see the profile and this conversation as they are now, and none of your other messages.',
    pl: 'Moderator zobaczy profil i tę rozmowę w obecnej postaci. Nie zobaczy Twoich pozostałych rozmów.',
  },
  danger: {
    en: 'If you or anyone else is in danger, call 112.',
    pl: 'Jeśli Tobie lub komuś innemu grozi niebezpieczeństwo, zadzwoń pod 112.',
  },
  send: {en: 'Send report', pl: 'Wyślij zgłoszenie'},
  sentTitle: {en: 'Thank you for telling us', pl: 'Dziękujemy za zgłoszenie'},
  sentMessage: {
    en: 'We will let you know when a moderator has handled it. If you would rather not hear from this person again, you can block them.',
    pl: 'Damy Ci znać, gdy moderator je rozpatrzy. Jeśli nie chcesz mieć więcej kontaktu z tą osobą, możesz ją zablokować.',
  },
  sentMessageBlocked: {
    en: 'We will let you know when a moderator has handled it. You have blocked this person, so they cannot reach you.',
    pl: 'Damy Ci znać, gdy moderator je rozpatrzy. Ta osoba jest zablokowana, więc nie może się z Tobą skontaktować.',
  },
  block: {en: 'Block this person', pl: 'Zablokuj tę osobę'},
});
