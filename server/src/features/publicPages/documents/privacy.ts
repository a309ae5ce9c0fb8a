import {UNLINKED_PURCHASE_DAYS} from '#contract/billing/rules';
import {UNUSED_PHOTO_DAYS} from '#contract/photos/limits';
import {RETENTION_DAYS as DAYS} from '#contract/moderation/retention';
import type {Document} from './document.ts';

export const privacy: Document = ({identity, contact}) => [
  {
    heading: {en: 'Who is responsible', pl: 'Kto odpowiada za dane'},
    paragraphs: [
      {
        en: `Controller: ${identity}. Contact: ${contact}.`,
        pl: `Administrator danych: ${identity}. Kontakt: ${contact}.`,
      },
    ],
  },
  {
    heading: {en: 'What we keep, and why', pl: 'Co przechowujemy i po co'},
    paragraphs: [
      {
        en: 'To provide the service that you signed up for: your e-mail address, profile, photos, preferences, messages, dates, friends, favourites, blocks, saved searches, purchases, signed-in devices and when you were last active.',
        pl: 'Aby świadczyć usługę: Twój adres e-mail, profil, zdjęcia, preferencje, wiadomości, randki, znajomych, ulubione, blokady, zapisane wyszukiwania, zakupy, zalogowane urządzenia i czas ostatniej aktywności.',
      },
      {
        en: 'Only with your explicit consent: your religion, the place of faith in your life, and the gender that you seek. You can withdraw consent in Settings, which erases them.',
        pl: 'Tylko za Twoją wyraźną zgodą: religię, rolę wiary w Twoim życiu oraz płeć osób, których szukasz. Zgodę możesz wycofać w Ustawieniach, a wtedy usuniemy te dane.',
      },
      {
        en: 'In our legitimate interest of keeping members safe: reports, moderators’ decisions and automatic signals, such as a photo that resembles another account’s. Messages are checked automatically for requests for money, to warn their recipient. Only a person can suspend an account.',
        pl: 'W naszym prawnie uzasadnionym interesie, jakim jest bezpieczeństwo: zgłoszenia, decyzje moderatorów i automatyczne sygnały, np. zdjęcie podobne do zdjęcia z innego konta. Wiadomości są automatycznie sprawdzane pod kątem próśb o pieniądze, aby ostrzec odbiorcę. Konto może zawiesić tylko człowiek.',
      },
      {
        en: 'We store the centre of your town, never your position. Your device’s location is used for one search and not saved. Photos lose their location and other metadata on upload. We show no advertising and sell no data.',
        pl: 'Zapisujemy środek Twojej miejscowości, nigdy Twoje położenie. Lokalizacja urządzenia służy do jednego wyszukiwania i nie jest zapisywana. Ze zdjęć usuwamy lokalizację i inne metadane. Nie wyświetlamy reklam i nie sprzedajemy danych.',
      },
    ],
  },
  {
    heading: {en: 'Who sees it', pl: 'Kto to widzi'},
    paragraphs: [
      {
        en: 'Members see your approved profile. They never see your e-mail address, birth date, preferences, deal-breakers or favourites. Moderators see profiles, photos, verification selfies and your address, and a conversation only when one of its two people reports it. Anyone with your date-safety link sees a first name, the place, the time and your check-in.',
        pl: 'Inne osoby widzą Twój zatwierdzony profil. Nigdy nie widzą Twojego adresu e-mail, daty urodzenia, preferencji, warunków koniecznych ani ulubionych. Moderatorzy widzą profile, zdjęcia, selfie weryfikacyjne i Twój adres e-mail, a rozmowę tylko wtedy, gdy zgłosi ją jedna z jej dwóch stron. Osoba z Twoim linkiem bezpieczeństwa widzi imię, miejsce, godzinę i Twoje potwierdzenie, że wszystko w porządku.',
      },
      {
        en: 'Our hosting and mail providers process data for us. Apple and Google handle payments. Where they are switched on, Google Firebase delivers notifications (with a name, never a message’s text), Tencent Cloud Chat carries messages, and Sentry receives crash reports with nothing personal in them.',
        pl: 'Dane przetwarzają dla nas dostawcy hostingu i poczty. Płatności obsługują Apple i Google. Jeśli te usługi są włączone, Google Firebase dostarcza powiadomienia (z imieniem, nigdy z treścią wiadomości), Tencent Cloud Chat przesyła wiadomości, a Sentry otrzymuje raporty o awariach bez danych osobowych.',
      },
    ],
  },
  {
    heading: {en: 'For how long', pl: 'Jak długo'},
    paragraphs: [
      {
        en: `Your data stays until you remove it or delete your account. A verification selfie is deleted once it is decided, or after ${DAYS.undecidedSelfie} days; a photo that you never used, after ${UNUSED_PHOTO_DAYS} days.`,
        pl: `Dane przechowujemy, dopóki ich nie usuniesz albo nie usuniesz konta. Selfie weryfikacyjne kasujemy po decyzji lub po ${DAYS.undecidedSelfie} dniach, a nieużyte zdjęcie po ${UNUSED_PHOTO_DAYS} dniach.`,
      },
      {
        en: `After deletion, the people you wrote to keep those messages and date proposals, without your name. We keep only your account’s random number, the evidence in reports with what moderators decided (${DAYS.evidence} days from the decision), purchase records that no longer point to you (${UNLINKED_PURCHASE_DAYS} days), and a keyed hash of your address if you were reported or blocked (${DAYS.formerMember} days) or, with its reason, if you were suspended (${DAYS.suspendedFormerMember} days).`,
        pl: `Po usunięciu konta Twoi rozmówcy zachowują wiadomości i propozycje randek od Ciebie, bez Twojego imienia. My zachowujemy tylko losowy numer konta, dowody ze zgłoszeń wraz z decyzjami moderatorów (${DAYS.evidence} dni od decyzji), zapisy zakupów niepowiązane już z Tobą (${UNLINKED_PURCHASE_DAYS} dni) oraz kryptograficzny skrót adresu e-mail, jeśli konto zgłoszono lub zablokowano (${DAYS.formerMember} dni) albo zawieszono (${DAYS.suspendedFormerMember} dni, wraz z powodem).`,
      },
    ],
  },
  {
    heading: {en: 'Your rights', pl: 'Twoje prawa'},
    paragraphs: [
      {
        en: 'In Settings you can download your data, correct it, withdraw consent and delete your account. Write to us to object to or restrict processing. You can complain to a data protection authority; in Poland, the President of the Personal Data Protection Office (UODO).',
        pl: 'W Ustawieniach możesz pobrać swoje dane, poprawić je, wycofać zgodę i usunąć konto. Napisz do nas, aby wnieść sprzeciw lub ograniczyć przetwarzanie. Możesz też złożyć skargę do Prezesa Urzędu Ochrony Danych Osobowych.',
      },
      {
        en: 'In a browser we set one cookie, which keeps you signed in, and store what you last saw so that it can be read offline. Signing out removes both.',
        pl: 'W przeglądarce zapisujemy jeden plik cookie, który podtrzymuje logowanie, oraz ostatnio oglądane treści, aby dało się je czytać bez internetu. Wylogowanie usuwa jedno i drugie.',
      },
    ],
  },
];
