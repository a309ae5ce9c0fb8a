import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('purchases', {
  coinsAdded: {
    en: 'Thank you. Your coins have been added.',
    pl: 'Dziękujemy. Monety są już na Twoim koncie.',
  },
  subscribed: {
    en: 'Thank you. Your subscription is active.',
    pl: 'Dziękujemy. Twoja subskrypcja jest aktywna.',
  },
  restored: {
    en: 'Your Premium subscription is active on this device.',
    pl: 'Subskrypcja Premium działa na tym urządzeniu.',
  },
  nothingToRestore: {
    en: 'This store account has no active subscription. Coins stay with your account and need no restoring.',
    pl: 'Na tym koncie w sklepie nie ma aktywnej subskrypcji. Monety są przypisane do Twojego konta i nie trzeba ich przywracać.',
  },
  pending: {
    en: 'The store is waiting for your payment. Your purchase will arrive by itself once it goes through.',
    pl: 'Sklep czeka na płatność. Gdy tylko ją potwierdzi, zakup sam pojawi się na Twoim koncie.',
  },
  delayed: {
    en: 'We are still confirming your purchase. It is safe, so do not buy it again.',
    pl: 'Wciąż potwierdzamy zakup. Nic nie przepadnie, więc nie kupuj ponownie.',
  },
  failed: {
    en: 'The store could not complete this. Try again in a moment.',
    pl: 'Nie udało się dokończyć operacji w sklepie. Spróbuj ponownie za chwilę.',
  },
  confirming: {en: 'Confirming your purchase…', pl: 'Potwierdzamy zakup…'},
  noPrices: {en: 'The store’s prices did not load.', pl: 'Nie udało się wczytać cen ze sklepu.'},
  phoneOnly: {
    en: 'Purchases are made in the phone app',
    pl: 'Zakupów dokonasz w aplikacji na telefon',
  },
  phoneOnlyHint: {
    en: 'Sign in there with the same address. Whatever you buy works here too.',
    pl: 'Zaloguj się w niej tym samym adresem. Wszystko, co kupisz, zadziała także tutaj.',
  },
  restore: {en: 'Restore purchases', pl: 'Przywróć zakupy'},
  manage: {en: 'Manage subscription', pl: 'Zarządzaj subskrypcją'},
});
