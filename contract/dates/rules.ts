import {DAY_MS, HOUR_MS} from '../common/calendar.ts';
import type {Range} from '../common/text.ts';
import type {Rule} from '../common/wording.ts';

export const PLACE_LENGTH: Range = {min: 3, max: 120};
export const NOTE_LENGTH: Range = {min: 0, max: 300};
const MIN_NOTICE_MS = HOUR_MS;
const MAX_NOTICE_MS = 366 * DAY_MS;

export function startRule(now: Date): Rule<Date> {
  return startsAt => {
    const notice = startsAt.getTime() - now.getTime();
    if (Number.isNaN(notice))
      return {en: 'Choose a day and a time.', pl: 'Wybierz dzień i godzinę.'};
    if (notice < 0) {
      return {
        en: 'A date cannot start in the past.',
        pl: 'Randka nie może zaczynać się w przeszłości.',
      };
    }
    if (notice < MIN_NOTICE_MS) {
      return {
        en: 'Choose a time at least an hour from now.',
        pl: 'Wybierz termin najwcześniej za godzinę.',
      };
    }
    if (notice > MAX_NOTICE_MS) {
      return {en: 'Choose a day within a year.', pl: 'Wybierz termin w ciągu najbliższego roku.'};
    }
    return null;
  };
}
