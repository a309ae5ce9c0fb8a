import {defineErrors} from '../common/errors.ts';

export const coinErrors = defineErrors({
  insufficient_coins: {status: 409, en: 'Not enough coins', pl: 'Za mało monet'},
  boost_active: {
    status: 409,
    en: 'Your profile is already boosted. No coins were taken.',
    pl: 'Twój profil jest już promowany. Nie pobraliśmy monet.',
  },
  profile_not_visible: {
    status: 409,
    en: 'Your profile is not shown in Discover now, so a boost would reach nobody. No coins were taken.',
    pl: 'Twój profil nie pojawia się teraz w zakładce Odkrywaj, więc promowanie nic by nie dało. Nie pobraliśmy monet.',
  },
});

export const purchaseErrors = defineErrors({
  invalid_purchase: {
    status: 422,
    en: 'The store did not confirm this purchase.',
    pl: 'Sklep nie potwierdził tego zakupu.',
  },
  wrong_app: {
    status: 422,
    en: 'This purchase was made in another app.',
    pl: 'Ten zakup pochodzi z innej aplikacji.',
  },
  unknown_product: {
    status: 422,
    en: 'This purchase is for something that we do not sell.',
    pl: 'Ten zakup dotyczy produktu, którego nie sprzedajemy.',
  },
  wrong_account: {
    status: 409,
    en: 'This purchase belongs to another account. Sign in with the address that you used when buying.',
    pl: 'Ten zakup należy do innego konta. Zaloguj się adresem używanym podczas zakupu.',
  },
  test_purchase: {
    status: 409,
    en: 'Test purchases count only on tester accounts.',
    pl: 'Zakupy testowe działają tylko na kontach testerów.',
  },
  purchase_pending: {
    status: 409,
    en: 'The store is still waiting for the payment.',
    pl: 'Sklep wciąż czeka na płatność.',
  },
  purchase_refunded: {
    status: 409,
    en: 'This purchase was refunded or called off.',
    pl: 'Ten zakup został zwrócony lub anulowany.',
  },
  store_unavailable: {
    status: 503,
    en: 'We cannot reach the store right now. Your purchase is safe, and we will try again.',
    pl: 'Nie możemy teraz połączyć się ze sklepem. Twój zakup nie przepadnie, spróbujemy ponownie.',
  },
});
