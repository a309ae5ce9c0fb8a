import {defineTexts} from '../../../hooks';

export const useTexts = defineTexts('coins', {
  title: {en: 'Coins', pl: 'Monety'},
  uses: {
    en: 'A boost costs {{boost}} coins, and highlighting a date proposal {{highlight}}. Coins never expire.',
    pl: 'Promowanie profilu kosztuje {{boost}} monet, a wyróżnienie propozycji randki {{highlight}}. Monety nie tracą ważności.',
  },
  coins: {
    en: {one: '{{count}} coin', other: '{{count}} coins'},
    pl: {one: '{{count}} moneta', few: '{{count}} monety', many: '{{count}} monet'},
  },
  balance: {en: 'Your balance', pl: 'Twoje saldo'},
  shortfall: {
    en: {
      one: 'A refunded purchase left you {{count}} coin short. Your next pack covers that first, and until then you cannot spend.',
      other:
        'A refunded purchase left you {{count}} coins short. Your next pack covers that first, and until then you cannot spend.',
    },
    pl: {
      one: 'Po zwrocie zakupu brakuje {{count}} monety. Następny pakiet najpierw pokryje ten brak, a do tego czasu nie możesz wydawać monet.',
      few: 'Po zwrocie zakupu brakuje {{count}} monet. Następny pakiet najpierw pokryje ten brak, a do tego czasu nie możesz wydawać monet.',
      many: 'Po zwrocie zakupu brakuje {{count}} monet. Następny pakiet najpierw pokryje ten brak, a do tego czasu nie możesz wydawać monet.',
    },
  },
  opensStore: {
    en: 'Opens the store to buy this pack',
    pl: 'Otwiera sklep, w którym kupisz ten pakiet',
  },
  unit: {en: 'coins', pl: 'monet'},
  boostTitle: {en: 'Boost your profile', pl: 'Promuj swój profil'},
  boostHint: {
    en: 'For an hour, members within {{km}} km who fit your preferences see you first in Discover, marked as boosted.',
    pl: 'Przez godzinę pasujące do Ciebie osoby w promieniu {{km}} km zobaczą Twój profil na górze zakładki Odkrywaj, oznaczony jako promowany.',
  },
  boostFor: {en: 'Boost for {{cost}} coins', pl: 'Promuj za {{cost}} monet'},
  boostQuestion: {en: 'Boost your profile for an hour?', pl: 'Promować profil przez godzinę?'},
  boostCost: {
    en: 'It starts now and costs {{cost}} coins.',
    pl: 'Promowanie zacznie się od razu i kosztuje {{cost}} monet.',
  },
  boostConfirm: {en: 'Boost now', pl: 'Promuj teraz'},
  boosted: {en: 'Your profile is boosted', pl: 'Twój profil jest promowany'},
  minutesLeft: {
    en: {one: '{{count}} minute left', other: '{{count}} minutes left'},
    pl: {
      one: 'Została {{count}} minuta',
      few: 'Zostały {{count}} minuty',
      many: 'Zostało {{count}} minut',
    },
  },
  history: {en: 'Coin history', pl: 'Historia monet'},
  historyShort: {en: 'History', pl: 'Historia'},
  noHistory: {en: 'No coins yet', pl: 'Nie masz jeszcze monet'},
  noHistoryHint: {
    en: 'Coins that you buy and spend will be listed here.',
    pl: 'Tutaj zobaczysz kupione i wydane monety.',
  },
  seePacks: {en: 'See the packs', pl: 'Zobacz pakiety'},
  purchase: {en: 'Coins bought', pl: 'Zakup monet'},
  boost: {en: 'Profile boost', pl: 'Promowanie profilu'},
  highlight_date: {en: 'Highlighted date proposal', pl: 'Wyróżniona propozycja randki'},
  refund: {en: 'Refunded by the store', pl: 'Zwrot w sklepie'},
  refundReversed: {en: 'Refund reversed', pl: 'Cofnięcie zwrotu'},
});
