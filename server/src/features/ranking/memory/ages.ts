import type {Range} from '#contract/common/text';

/** Dates are numbers that count 32 to a month, so that an age is a difference divided by `YEAR`. */
const YEAR = 512;
export const DATE_BITS = 17;

const MONTH = 32;
const FIRST_YEAR = 1890;
const BAND_YEARS = 5;
export const BANDS = Math.ceil(2 ** DATE_BITS / YEAR / BAND_YEARS);

function numberOf(year: number, month: number, day: number): number {
  return (year - FIRST_YEAR) * YEAR + month * MONTH + day;
}

export function dateNumber(date: string): number {
  return numberOf(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8)));
}

export function daysEarlier(date: number, days: number): number {
  const [year, month] = [FIRST_YEAR + Math.floor(date / YEAR), Math.floor((date % YEAR) / MONTH)];
  return dateNumber(
    new Date(Date.UTC(year, month - 1, (date % MONTH) - days)).toISOString().slice(0, 10),
  );
}

interface BirthSpan {
  earliest: number;
  latest: number;
}

/** Five birth years. It ends after 31 December, so the ages in it change only at New Year. */
function bandOf(birthDate: string): BirthSpan {
  const year = Number(birthDate.slice(0, 4));
  const firstYear = year - (year % BAND_YEARS);
  return {
    earliest: numberOf(firstYear, 1, 1),
    latest: numberOf(firstYear + BAND_YEARS - 1, 12, 32),
  };
}

/** Which band a date falls in, counted from the first year. */
export function bandNumber(date: number): number {
  return Math.floor(date / (YEAR * BAND_YEARS));
}

/** When a member counts as born: on their birth date or, if they hide their age, all through its band. */
export function birthSpan({birthDate, hideAge}: {birthDate: string; hideAge: boolean}): BirthSpan {
  if (hideAge) return bandOf(birthDate);
  const born = dateNumber(birthDate);
  return {earliest: born, latest: born};
}

export function ageAt(born: number, today: number): number {
  return Math.floor((today - born) / YEAR);
}

export interface BirthLimits {
  after: number;
  by: number;
}

/** Someone of these ages was born after one date and by the other. */
export function birthLimits({min, max}: Range, today: number): BirthLimits {
  return {after: Math.max(0, today - (max + 1) * YEAR), by: today - min * YEAR};
}
