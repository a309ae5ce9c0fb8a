import {defineErrors} from '../common/errors.ts';
import {NEW_CONVERSATIONS_PER_DAY} from './rules.ts';

export const chatErrors = defineErrors({
  conversation_limit: {
    status: 429,
    en: `You can start ${NEW_CONVERSATIONS_PER_DAY} new conversations in 24 hours. You can still reply in the ones you have.`,
    pl: `W ciągu doby możesz zacząć ${NEW_CONVERSATIONS_PER_DAY} nowych rozmów. W trwających nadal możesz odpisywać.`,
  },
  conversation_closed: {
    status: 409,
    en: 'This conversation is closed.',
    pl: 'Ta rozmowa została zakończona.',
  },
  closed_by_partner: {
    status: 409,
    en: 'Only the person who closed this conversation can reopen it.',
    pl: 'Rozmowę może wznowić tylko osoba, która ją zakończyła.',
  },
  links_not_allowed: {
    status: 403,
    en: 'You can send links once your profile is approved.',
    pl: 'Linki będzie można wysyłać po zatwierdzeniu Twojego profilu.',
  },
  profile_rejected: {
    status: 403,
    en: 'Correct your profile and send it for review again, and then you can write.',
    pl: 'Popraw profil i wyślij go ponownie do sprawdzenia, aby móc pisać.',
  },
  profile_taken_down: {
    status: 403,
    en: 'You can write again once a moderator approves your corrected profile.',
    pl: 'Pisanie będzie znów możliwe, gdy moderator zatwierdzi Twój poprawiony profil.',
  },
  client_id_reused: {
    status: 409,
    en: 'That request id was already used for something else.',
    pl: 'Ten identyfikator żądania został już użyty do czegoś innego.',
  },
  invalid_webhook: {
    status: 400,
    en: 'The signature is wrong or too old.',
    pl: 'Podpis jest nieprawidłowy albo nieaktualny.',
  },
});
