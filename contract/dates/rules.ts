import {DAY_MS, HOUR_MS} from '../common/calendar.ts';
import type {Range} from '../common/text.ts';
import type {Rule} from '../common/wording.ts';

export const PLACE_LENGTH: Range = {min: 3, max: 120};
export const NOTE_LENGTH: Range = {min: 0, max: 300};
const MIN_LEAD_MS = HOUR_MS;
const MAX_LEAD_MS = 366 * DAY_MS;

export function startRule(now: Date): Rule<Date> {
  return startsAt => {
    const lead = startsAt.getTime() - now.getTime();
    if (Number.isNaN(lead)) return 'dates:startRule.missing';
    if (lead < 0) {
      return 'dates:startRule.inThePast';
    }
    if (lead < MIN_LEAD_MS) {
      return 'dates:startRule.tooSoon';
    }
    if (lead > MAX_LEAD_MS) {
      return 'dates:startRule.tooFar';
    }
    return null;
  };
}
