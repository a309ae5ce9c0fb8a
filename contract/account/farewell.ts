import type {Wording} from '../common/wording.ts';

/** What a member is told before deleting their account, in the app and on the web alike. */
export const DELETION_WARNINGS: Wording[] = [
  {
    en: 'Your profile, photos, friends and favourites are erased for good, and your dates are cancelled.',
    pl: 'Twój profil, zdjęcia, znajomi i ulubione znikną bezpowrotnie, a umówione randki zostaną odwołane.',
  },
  {
    en: 'People you wrote to keep those messages, from “Deleted member”.',
    pl: 'Twoi rozmówcy zachowają wiadomości od Ciebie, ale bez Twojego imienia i zdjęcia.',
  },
  {
    en: 'Your coins are lost. A subscription keeps being billed until you cancel it in the App Store or Google Play.',
    pl: 'Monety przepadną. Opłaty za subskrypcję będą pobierane, dopóki nie anulujesz jej w App Store lub Google Play.',
  },
];
