import {defineTexts} from '../../hooks';

export const useTexts = defineTexts('safety', {
  money: {
    en: 'This may be a request for money. Never send any to someone you know only online, however moving the story.',
    pl: 'To może być prośba o pieniądze. Nie wysyłaj ich osobie, którą znasz tylko z internetu, nawet jeśli jej historia jest poruszająca.',
  },
  blik: {
    en: 'A BLIK or bank code lets someone take money from your account, and it cannot be undone. Keep yours to yourself.',
    pl: 'Kod BLIK lub kod z banku pozwala wypłacić pieniądze z Twojego konta i nie da się tego cofnąć. Zachowaj go dla siebie.',
  },
  gift_card: {
    en: 'A gift card’s code is as good as cash. Do not buy one for someone you know only online.',
    pl: 'Kod z karty podarunkowej działa jak gotówka. Nie kupuj jej dla osoby, którą znasz tylko z internetu.',
  },
  crypto: {
    en: 'Investment tips from a new acquaintance are a common scam. Do not pay in or open an account on their word.',
    pl: 'Porady inwestycyjne od nowo poznanej osoby to częsta metoda oszustów. Niczego nie wpłacaj i nie zakładaj konta za jej namową.',
  },
  other_app: {
    en: 'There is no hurry to move to another app. Here you can report and block, and your number stays private.',
    pl: 'Nie musisz się spieszyć z przejściem do innej aplikacji. Tutaj możesz tę osobę zgłosić lub zablokować, a Twój numer pozostaje prywatny.',
  },
  title: {en: 'Take care. Only you see this.', pl: 'Uważaj. To ostrzeżenie widzisz tylko Ty.'},
  report: {en: 'Report this conversation', pl: 'Zgłoś tę rozmowę'},
});
