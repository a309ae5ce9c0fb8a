import {TRIAL_DAYS} from '#contract/billing/rules';
import {AGE} from '#contract/profile/limits';
import {APPEAL_DAYS} from '#contract/moderationNotices/endpoints';
import type {Document} from './document.ts';

export const terms: Document = ({identity, contact}) => [
  {
    heading: {en: 'The service', pl: 'Serwis'},
    paragraphs: [
      {
        en: `Dating Service helps adults meet for a lasting relationship or friendship. Operator: ${identity}. You must be at least ${AGE.min}, have one account, and describe yourself truthfully, with your own photos.`,
        pl: `Dating Service pomaga dorosłym poznać kogoś do trwałego związku lub przyjaźni. Usługodawca: ${identity}. Musisz mieć ukończone ${AGE.min} lat, używać jednego konta i opisywać się zgodnie z prawdą, z własnymi zdjęciami.`,
      },
      {
        en: 'Your words and photos remain yours. You let us store them and show them as the service needs, until you remove them.',
        pl: 'Twoje teksty i zdjęcia pozostają Twoje. Pozwalasz nam je przechowywać i wyświetlać w zakresie potrzebnym do działania serwisu, dopóki ich nie usuniesz.',
      },
    ],
  },
  {
    heading: {en: 'What is not allowed', pl: 'Czego nie wolno'},
    paragraphs: [
      {
        en: 'Asking for money or any fraud; pretending to be someone else; harassment, insults or threats; sexual, violent or illegal content; advertising; and contact details or links in a profile. A main photo must show your face.',
        pl: 'Prosić o pieniądze ani oszukiwać, podawać się za kogoś innego, nękać, obrażać ani grozić, publikować treści seksualnych, drastycznych lub nielegalnych, reklamować się ani umieszczać w profilu danych kontaktowych i linków. Zdjęcie główne musi pokazywać Twoją twarz.',
      },
    ],
  },
  {
    heading: {en: 'Moderation', pl: 'Moderacja'},
    paragraphs: [
      {
        en: `A moderator reviews every profile and every change before others see it, and may reject it, take a profile down or suspend an account. We tell you what was decided and why. You can appeal in the app, free of charge, for ${APPEAL_DAYS} days, and you keep your right to go to court.`,
        pl: `Moderator sprawdza każdy profil i każdą zmianę, zanim zobaczą je inni. Może odrzucić zmianę, ukryć profil lub zawiesić konto. Informujemy o decyzji i jej powodzie. Możesz bezpłatnie odwołać się w aplikacji w ciągu ${APPEAL_DAYS} dni i zachowujesz prawo do drogi sądowej.`,
      },
    ],
  },
  {
    heading: {en: 'Premium and coins', pl: 'Premium i monety'},
    paragraphs: [
      {
        en: `Browsing, reading messages and answering date proposals are free. Writing and proposing dates need Premium, which is free for your first ${TRIAL_DAYS} days and then simply ends. A plan that you buy is billed from that day and renews until you cancel it in the App Store or Google Play. Refunds go through the store.`,
        pl: `Przeglądanie profili, czytanie wiadomości i odpowiadanie na propozycje randek są bezpłatne. Pisanie i proponowanie randek wymaga Premium, które przez pierwsze ${TRIAL_DAYS} dni jest bezpłatne, a potem po prostu wygasa. Kupiony plan jest płatny od dnia zakupu i odnawia się, dopóki nie anulujesz go w App Store lub Google Play. Zwroty obsługuje sklep.`,
      },
      {
        en: 'Coins pay for a boost or a highlighted proposal. They never expire, cannot be exchanged for money, and are lost when you delete your account. Refunded coins are taken off your balance.',
        pl: 'Monetami płacisz za promowanie profilu lub wyróżnienie propozycji randki. Nie wygasają, nie można ich wymienić na pieniądze i przepadają wraz z usunięciem konta. Monety, za które zwrócono pieniądze, odejmujemy od salda.',
      },
    ],
  },
  {
    heading: {en: 'Leaving, and complaints', pl: 'Rezygnacja i reklamacje'},
    paragraphs: [
      {
        en: `You can delete your account at any time. Send complaints to: ${contact}. Nothing here limits your rights as a consumer.`,
        pl: `Konto możesz usunąć w każdej chwili. Reklamacje przyjmujemy pod adresem: ${contact}. Nic w tym regulaminie nie ogranicza Twoich praw konsumenta.`,
      },
    ],
  },
  {
    heading: {en: 'Sources', pl: 'Źródła'},
    paragraphs: [
      {
        en: 'The list of towns is adapted from GeoNames (geonames.org), under the CC BY 4.0 licence (creativecommons.org/licenses/by/4.0).',
        pl: 'Lista miejscowości została opracowana na podstawie danych GeoNames (geonames.org), na licencji CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
      },
    ],
  },
];
