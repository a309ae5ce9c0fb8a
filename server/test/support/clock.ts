import {DAY_MS, HOUR_MS, MINUTE_MS} from '#contract/common/calendar';

export function testClock(start: Date) {
  let time = start.getTime();
  return {
    now: () => new Date(time),
    set(moment: Date | string) {
      time = new Date(moment).getTime();
    },
    advance({days = 0, hours = 0, minutes = 0, seconds = 0}) {
      time += days * DAY_MS + hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000;
    },
  };
}
