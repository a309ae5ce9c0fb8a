import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('account', {
  changeEmail: {en: 'Change e-mail address', pl: 'Zmiana adresu'},
  askNewEmail: {en: 'What is your new address?', pl: 'Jaki jest Twój nowy adres?'},
  whyNewEmail: {
    en: 'You now sign in as {{email}}. We will send a code to the new address to confirm that it is yours.',
    pl: 'Teraz logujesz się jako {{email}}. Na nowy adres wyślemy kod, aby potwierdzić, że należy do Ciebie.',
  },
  emailChanged: {en: 'Your address has been changed.', pl: 'Adres został zmieniony.'},

  devices: {en: 'Signed-in devices', pl: 'Zalogowane urządzenia'},
  devicesHint: {
    en: 'Sign out any device that you do not recognise or no longer use.',
    pl: 'Wyloguj każde urządzenie, którego nie rozpoznajesz lub już nie używasz.',
  },
  unknownDevice: {en: 'Unknown device', pl: 'Nieznane urządzenie'},
  thisDevice: {en: 'This device', pl: 'To urządzenie'},
  lastUsed: {en: 'Last used {{date}}', pl: 'Ostatnio używane: {{date}}'},
  signOutDevice: {en: 'Sign out', pl: 'Wyloguj'},
  signOutNamed: {en: 'Sign out {{name}}', pl: 'Wyloguj: {{name}}'},
  signOutQuestion: {en: 'Sign this device out?', pl: 'Wylogować to urządzenie?'},

  exportData: {en: 'Download my data', pl: 'Pobierz moje dane'},
  archive: {en: 'my-data', pl: 'moje-dane'},

  deleteAccount: {en: 'Delete account', pl: 'Usuń konto'},
  beforeYouGo: {en: 'Before you go', pl: 'Zanim odejdziesz'},
  ratherPause: {
    en: 'If you only need a break, you can pause instead and lose nothing.',
    pl: 'Jeśli potrzebujesz tylko przerwy, wstrzymaj profil. Niczego wtedy nie stracisz.',
  },
  deleteQuestion: {en: 'Delete your account?', pl: 'Usunąć konto?'},
  deleteIsFinal: {en: 'This cannot be undone.', pl: 'Tego nie da się cofnąć.'},
  deleteForGood: {en: 'Delete for good', pl: 'Usuń na zawsze'},
  deleted: {en: 'Your account has been deleted.', pl: 'Twoje konto zostało usunięte.'},
});
