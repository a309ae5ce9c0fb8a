export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Gives a moment's calendar date in an IANA zone, as `YYYY-MM-DD`. */
export function calendarOf(timeZone: string): (moment: Date) => string {
  const days = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return moment => {
    const [month, day, year] = days.format(moment).split('/');
    return `${year}-${month}-${day}`;
  };
}

/** Ages and the service's own "today" follow this calendar. */
export const warsawDate = calendarOf('Europe/Warsaw');

/** Whole years between two `YYYY-MM-DD` dates. 29 February has its birthday on 1 March. */
export function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
