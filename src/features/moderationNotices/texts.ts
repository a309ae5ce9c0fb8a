import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('notices', {
  title: {en: 'Notices', pl: 'Komunikaty'},
  emptyTitle: {en: 'Nothing from the moderators', pl: 'Brak komunikatów'},
  emptyMessage: {
    en: 'Decisions about your profile and answers to your reports will appear here.',
    pl: 'Tutaj pojawią się decyzje dotyczące Twojego profilu i odpowiedzi na Twoje zgłoszenia.',
  },
  unread: {en: 'New', pl: 'Nowy'},
  editProfile: {en: 'Edit profile', pl: 'Edytuj profil'},
  tryAgain: {en: 'Try again', pl: 'Spróbuj ponownie'},
  openConversation: {en: 'See the conversation', pl: 'Zobacz rozmowę'},
  appeal: {en: 'Appeal', pl: 'Odwołaj się'},
  pending: {en: 'Appeal awaiting a moderator', pl: 'Odwołanie czeka na moderatora'},
  accepted: {en: 'Appeal accepted', pl: 'Odwołanie uwzględnione'},
  refused: {en: 'Appeal refused', pl: 'Odwołanie odrzucone'},
  lapsed: {
    en: 'Appeal closed: the profile has changed since',
    pl: 'Odwołanie zamknięte po zmianie profilu',
  },

  appealTitle: {en: 'Appeal', pl: 'Odwołanie'},
  appealIntro: {
    en: 'A moderator will look at the decision again and answer you here and by e-mail. You can appeal each decision once.',
    pl: 'Moderator ponownie przyjrzy się decyzji i odpowie Ci tutaj oraz e-mailem. Od każdej decyzji można odwołać się raz.',
  },
  appealText: {en: 'Why is the decision wrong?', pl: 'Dlaczego decyzja jest błędna?'},
  appealSend: {en: 'Send appeal', pl: 'Wyślij odwołanie'},
  appealSent: {en: 'Your appeal has been sent.', pl: 'Odwołanie zostało wysłane.'},

  suspendedTitle: {en: 'Account suspended', pl: 'Konto zawieszone'},
  signedOutTitle: {en: 'You have been signed out', pl: 'Wylogowaliśmy Cię'},
  signedOutMessage: {
    en: 'A moderator suspended your account, and we have e-mailed you the reason. Sign in again to appeal, download your data or delete the account.',
    pl: 'Moderator zawiesił Twoje konto. Powód wysłaliśmy e-mailem. Zaloguj się ponownie, aby się odwołać, pobrać swoje dane lub usunąć konto.',
  },
  signInAgain: {en: 'Sign in again', pl: 'Zaloguj się ponownie'},
  yourData: {en: 'Your data', pl: 'Twoje dane'},
  deletingKeepsBan: {
    en: 'Deleting the account ends neither the suspension nor a subscription. Cancel that in the store where you bought it.',
    pl: 'Usunięcie konta nie znosi zawieszenia ani nie kończy subskrypcji. Anuluj ją w sklepie, w którym została kupiona.',
  },
});
