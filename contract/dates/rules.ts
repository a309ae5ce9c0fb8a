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
    if (Number.isNaN(notice)) return 'dates:startRule.missing';
    if (notice < 0) {
      return 'dates:startRule.inThePast';
    }
    if (notice < MIN_NOTICE_MS) {
      return 'dates:startRule.tooSoon';
    }
    if (notice > MAX_NOTICE_MS) {
      return 'dates:startRule.tooFar';
    }
    return null;
  };
}
