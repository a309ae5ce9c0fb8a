import memoize from 'lodash/memoize';
import {LOCALES, type Language} from '#contract/common/wording';

const TIME = {hour: '2-digit', minute: '2-digit'} as const;

type Moment = Date | string;

/** Moments are shown in the device's time zone. */
export interface Formats {
  /** 16:00 */
  time: (moment: Moment) => string;
  /** 9 Jan */
  shortDate: (moment: Moment) => string;
  /** 9 January 2027 */
  date: (moment: Moment) => string;
  /** The same for a day without a time zone, such as a date of birth: `2027-01-09`. */
  calendarDate: (day: string) => string;
  /** Saturday 9 January */
  day: (moment: Moment) => string;
  /** Saturday 9 January, 16:00 */
  dayAndTime: (moment: Moment) => string;
  /** 12,500 */
  number: (value: number) => string;
}

export const formatsFor = memoize((language: Language): Formats => {
  const {locale} = LOCALES[language];
  function formatter(options: Intl.DateTimeFormatOptions) {
    const format = new Intl.DateTimeFormat(locale, options);
    return (moment: Moment) => format.format(new Date(moment));
  }
  const time = formatter(TIME);
  const day = formatter({weekday: 'long', day: 'numeric', month: 'long'});
  const date = formatter({day: 'numeric', month: 'long', year: 'numeric'});
  const numbers = new Intl.NumberFormat(locale);
  return {
    time,
    day,
    shortDate: formatter({day: 'numeric', month: 'short'}),
    date,
    calendarDate: isoDay => date(`${isoDay}T12:00:00`),
    dayAndTime: moment => `${day(moment)}, ${time(moment)}`,
    number: value => numbers.format(value),
  };
});
