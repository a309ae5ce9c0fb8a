import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('session', {
  welcome: {en: 'Welcome', pl: 'Witamy'},
  promise: {
    en: 'Meet someone who wants the same life',
    pl: 'Poznaj kogoś, kto chce żyć tak jak Ty',
  },
  purpose: {
    en: 'For people who care about love, honesty and family. A moderator checks every profile.',
    pl: 'Dla osób, dla których liczą się miłość, uczciwość i rodzina. Każdy profil sprawdza moderator.',
  },
  trial: {
    en: 'Your first {{days}} days of Premium are free',
    pl: 'Pierwsze {{days}} dni Premium za darmo',
  },
  createAccount: {en: 'Create account', pl: 'Załóż konto'},
  signIn: {en: 'Sign in', pl: 'Zaloguj się'},
  expired: {
    en: 'Your session has ended. Sign in to carry on.',
    pl: 'Twoja sesja wygasła. Zaloguj się ponownie.',
  },
  askEmail: {en: 'What is your e-mail?', pl: 'Jaki masz adres e-mail?'},
  whyEmail: {
    en: 'We will send you a code, so there is no password to remember. Other members never see your address.',
    pl: 'Wyślemy Ci kod, więc nie musisz pamiętać hasła. Inni nigdy nie zobaczą Twojego adresu.',
  },
  email: {en: 'E-mail address', pl: 'Adres e-mail'},
  accepting: {
    en: 'By continuing, you accept our terms.',
    pl: 'Przechodząc dalej, akceptujesz regulamin.',
  },
  sendCode: {en: 'Send code', pl: 'Wyślij kod'},
  askCode: {en: 'Check your inbox', pl: 'Sprawdź skrzynkę'},
  codeSent: {
    en: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    pl: 'Wysłaliśmy kod na adres {{email}}. Jest ważny przez {{minutes}} minut.',
  },
  code: {en: 'Six-digit code', pl: 'Sześciocyfrowy kod'},
  noCode: {
    en: 'Nothing there? Look in your spam folder.',
    pl: 'Nie ma wiadomości? Zajrzyj do spamu.',
  },
  continue: {en: 'Continue', pl: 'Dalej'},
  resend: {en: 'Send a new code', pl: 'Wyślij nowy kod'},
  resent: {en: 'A new code is on its way.', pl: 'Nowy kod jest już w drodze.'},
  signOut: {en: 'Sign out', pl: 'Wyloguj się'},
  signOutTitle: {en: 'Sign out?', pl: 'Wylogować się?'},
  signOutMessage: {
    en: 'Drafts and everything saved for offline use will be removed from this device.',
    pl: 'Usuniemy z tego urządzenia szkice i dane zapisane do użytku offline.',
  },
});
