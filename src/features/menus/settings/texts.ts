import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('settings', {
  title: {en: 'Settings', pl: 'Ustawienia'},
  language: {en: 'Language', pl: 'Język'},
  privacy: {en: 'Privacy', pl: 'Prywatność'},
  blocked: {en: 'Blocked users', pl: 'Zablokowane osoby'},
  account: {en: 'Account', pl: 'Konto'},
  email: {en: 'E-mail address', pl: 'Adres e-mail'},
  devices: {en: 'Signed-in devices', pl: 'Zalogowane urządzenia'},
  about: {en: 'About the service', pl: 'O serwisie'},
  deleteAccount: {en: 'Delete account', pl: 'Usuń konto'},
});
