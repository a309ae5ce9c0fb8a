/** Dates are numbers such as 19900415, so that an age is a difference divided by `YEAR`. */
export const YEAR = 10_000;

const BAND_YEARS = 5;
const FIRST_DAY = 101;
const AFTER_LAST_DAY = 1232;

export function dateNumber(date: string): number {
  return Number(date.slice(0, 4)) * YEAR + Number(date.slice(5, 7)) * 100 + Number(date.slice(8));
}

export interface BirthSpan {
  earliest: number;
  latest: number;
}

/** Five birth years. It ends after 31 December, so the ages in it change only at New Year. */
export function bandOf(birthDate: string): BirthSpan {
  const year = Number(birthDate.slice(0, 4));
  const firstYear = year - (year % BAND_YEARS);
  return {
    earliest: firstYear * YEAR + FIRST_DAY,
    latest: (firstYear + BAND_YEARS - 1) * YEAR + AFTER_LAST_DAY,
  };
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
