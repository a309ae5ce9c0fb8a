import {defineErrors} from '../common/errors.ts';

export const dateErrors = defineErrors({
  date_open: {
    status: 409,
    en: 'A proposal between you is still waiting. It has to be answered or cancelled first.',
    pl: 'Jedna Wasza propozycja wciąż czeka. Najpierw trzeba na nią odpowiedzieć lub ją wycofać.',
  },
  date_not_yours_to_answer: {
    status: 403,
    en: 'Only the person who was invited can answer.',
    pl: 'Odpowiedzieć może tylko zaproszona osoba.',
  },
  date_settled: {
    status: 409,
    en: 'This proposal has already been answered or cancelled.',
    pl: 'Ta propozycja ma już odpowiedź albo została wycofana.',
  },
  date_started: {
    status: 409,
    en: 'The time of this date has already come, so it cannot be changed.',
    pl: 'Termin tej randki już nadszedł, więc nie można nic zmienić.',
  },
  date_not_accepted: {
    status: 409,
    en: 'This is only possible for an accepted date.',
    pl: 'To możliwe tylko przy potwierdzonej randce.',
  },
  date_not_started: {
    status: 409,
    en: 'You can check in once the date has started.',
    pl: 'Możesz dać znać, gdy randka się zacznie.',
  },
  date_not_over: {
    status: 409,
    en: 'You can answer once the date is over.',
    pl: 'Odpowiesz, gdy randka się skończy.',
  },
  sharing_over: {
    status: 409,
    en: 'This date is too long ago to share.',
    pl: 'Ta randka była zbyt dawno, aby ją udostępnić.',
  },
  feedback_given: {
    status: 409,
    en: 'You have already answered for this date.',
    pl: 'Twoja odpowiedź po tej randce jest już zapisana.',
  },
});
