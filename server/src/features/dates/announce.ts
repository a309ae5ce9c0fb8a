import type {Wording} from '#contract/common/wording';
import type {Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {notificationRequested} from '../signals.ts';

// Never the place or the note: a notification shows on a locked screen.
const NOTICES = {
  proposed: {en: '{name} proposes a date.', pl: '{name} proponuje randkę.'},
  countered: {en: '{name} suggests another time.', pl: '{name} proponuje inny termin.'},
  accepted: {en: '{name} accepted your date.', pl: '{name} przyjmuje Twoją propozycję randki.'},
  declined: {
    en: '{name} answered your date proposal.',
    pl: '{name} odpowiada na Twoją propozycję randki.',
  },
  cancelled: {en: '{name} cancelled your date.', pl: '{name} odwołuje randkę.'},
  severed: {
    en: 'One of your dates has been cancelled.',
    pl: 'Jedna z Twoich randek została odwołana.',
  },
  reminder: {en: 'Your date starts soon.', pl: 'Twoja randka już niedługo.'},
  checkIn: {
    en: 'All well? Let your trusted person know.',
    pl: 'Wszystko w porządku? Daj znać zaufanej osobie.',
  },
  mutualYes: {
    en: 'You and {name} would both like to meet again.',
    pl: 'Ty i {name} chcecie spotkać się ponownie.',
  },
} satisfies Record<string, Wording>;

interface Notice {
  notice: keyof typeof NOTICES;
  dateId: string;
  userId: string;
  aboutId?: string;
}

export function notifyOfDate(
  tx: Tx,
  deps: Deps,
  {notice, dateId, userId, aboutId}: Notice,
): Promise<void> {
  return deps.emit(tx, notificationRequested, {
    userId,
    aboutId,
    kind: 'dates',
    key: `date ${dateId} ${notice}`,
    text: NOTICES[notice],
    link: `/dates/${dateId}`,
  });
}

/** A job, so that a suspension does not wait for a push to each of many partners. */
export const tellOfSevering: Job<{toTell: Pick<Notice, 'dateId' | 'userId'>[]}> = {
  name: 'dates.tell-of-severing',
  run: (deps, {toTell}) =>
    deps.db.transaction().execute(async tx => {
      for (const one of toTell) await notifyOfDate(tx, deps, {...one, notice: 'severed'});
    }),
};
