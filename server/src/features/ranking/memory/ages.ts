/** Dates are numbers such as 19900415, so that an age is a difference divided by `YEAR`. */
export const YEAR = 10_000;

const BAND_YEARS = 5;
const FIRST_DAY = 101;
const AFTER_LAST_DAY = 1232;

export function dateNumber(date: string): number {
  return Number(date.replaceAll('-', ''));
}

export interface BirthSpan {
  earliest: number;
  latest: number;
}

/**
 * When a member counts as born: on their birth date or, if they hide their age, anywhere in their
 * band of years. The band ends after 31 December, so its ages change at New Year and never else.
 */
export function birthSpan(member: {birthDate: string; hideAge: boolean}): BirthSpan {
  const born = dateNumber(member.birthDate);
  if (!member.hideAge) return {earliest: born, latest: born};
  const year = Math.floor(born / YEAR);
  const firstYear = year - (year % BAND_YEARS);
  return {
    earliest: firstYear * YEAR + FIRST_DAY,
    latest: (firstYear + BAND_YEARS - 1) * YEAR + AFTER_LAST_DAY,
  };
}

export function ageAt(born: number, today: number): number {
  return Math.floor((today - born) / YEAR);
}
