import {AGE} from '#contract/profile/limits';
import type {Document} from './document.ts';

export const safety: Document = ({childSafetyContact}) => [
  {
    heading: {en: 'Child safety', pl: 'Bezpieczeństwo dzieci'},
    paragraphs: [
      {
        en: `Nobody under ${AGE.min} may join. Any sexual abuse or exploitation of children, and any material that shows it, is forbidden. Reports about a child go to the front of the moderators’ queue and can be made anonymously. We remove such material, suspend the account, keep the evidence and report it to the authorities as the law requires.`,
        pl: `Serwis jest tylko dla osób, które ukończyły ${AGE.min} lat. Wszelkie wykorzystywanie seksualne dzieci i materiały, które je przedstawiają, są zakazane. Zgłoszenia dotyczące dziecka trafiają na początek kolejki moderatorów i można je wysłać anonimowo. Takie materiały usuwamy, konto zawieszamy, zabezpieczamy dowody i zawiadamiamy właściwe organy zgodnie z prawem.`,
      },
      {
        en: `Contact for child safety: ${childSafetyContact}.`,
        pl: `Kontakt w sprawach bezpieczeństwa dzieci: ${childSafetyContact}.`,
      },
    ],
  },
  {
    heading: {en: 'What we do', pl: 'Co robimy'},
    paragraphs: [
      {
        en: 'A moderator checks every profile and photo. A verified badge means that a moderator compared a selfie with the profile’s photos; we do not check identity documents or criminal records. We warn you beside a message that asks for money, and tell you if someone you talked to is suspended for a scam.',
        pl: 'Moderator sprawdza każdy profil i każde zdjęcie. Odznaka weryfikacji oznacza, że moderator porównał selfie ze zdjęciami w profilu; nie sprawdzamy dokumentów ani karalności. Ostrzegamy przy wiadomości z prośbą o pieniądze i informujemy, gdy Twój rozmówca zostanie zawieszony za oszustwo.',
      },
    ],
  },
  {
    heading: {en: 'What you can do', pl: 'Co możesz zrobić'},
    paragraphs: [
      {
        en: 'Never send money, a BLIK code or gift cards. Meet in a public place, arrange your own way home, and share the date with someone you trust. Report or block anyone from the menu on their profile or conversation; they are not told who reported them.',
        pl: 'Nigdy nie wysyłaj pieniędzy, kodów BLIK ani kart podarunkowych. Spotykaj się w miejscu publicznym, zadbaj o własny powrót i udostępnij randkę zaufanej osobie. Każdego możesz zgłosić lub zablokować z menu w profilu albo rozmowie; nie ujawniamy, kto wysłał zgłoszenie.',
      },
      {
        en: 'If anyone is in danger, call 112 first.',
        pl: 'Jeśli komuś grozi niebezpieczeństwo, najpierw zadzwoń pod 112.',
      },
    ],
  },
];
