export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const warsawDay = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Warsaw',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The calendar date in Warsaw, as `YYYY-MM-DD`. Ages and "today" follow it everywhere. */
export function warsawDate(moment: Date): string {
  const [month, day, year] = warsawDay.format(moment).split('/');
  return `${year}-${month}-${day}`;
}

/** Whole years between two `YYYY-MM-DD` dates. 29 February has its birthday on 1 March. */
export function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
