import {foldText} from '../common/text.ts';

// The start of each month's name in English and Polish, or its Roman numeral, as in "4 III 1990".
// prettier-ignore
const MONTHS = [
  /^(jan|sty|i$)/, /^(feb|lut|ii$)/, /^(mar|iii$)/, /^(apr|kwi|iv$)/, /^(ma[yj]|v$)/,
  /^(jun|cze|vi$)/, /^(jul|lip|vii$)/, /^(aug|sie|viii$)/, /^(sep|wrz|ix$)/, /^(oct|paz|x$)/,
  /^(nov|lis|xi$)/, /^(dec|gru|xii$)/,
];

function partsOf(typed: string): string[] {
  const folded = foldText(typed)
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/(\d)\s*r(oku?)?\.?\s*$/, '$1');
  const parts: string[] = folded.match(/\d+|[a-z]+/g) ?? [];
  const [only = ''] = parts;
  if (parts.length > 1 || only.length !== 8) return parts;
  // Eight bare digits: no month is 19 or 20, so the place of the century tells the order.
  return /^\d{4}(19|20)/.test(only)
    ? [only.slice(0, 2), only.slice(2, 4), only.slice(4)]
    : [only.slice(0, 4), only.slice(4, 6), only.slice(6)];
}

/**
 * A typed date as `YYYY-MM-DD`, or null. The day comes first unless the year or a month's name
 * does. Any separator will do, but the year needs all four digits.
 */
export function parseTypedDate(typed: string): string | null {
  const parts = partsOf(typed);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return null;

  let [day, month, year] = [first, second, third];
  if (/^\d{4}$/.test(first)) [year, day] = [first, third];
  else if (/^[a-z]/.test(first)) [month, day] = [first, second];
  if (!/^\d{4}$/.test(year) || !/^\d\d?$/.test(day)) return null;

  const monthNumber = Number(month) || MONTHS.findIndex(name => name.test(month)) + 1;
  if (monthNumber < 1 || monthNumber > 12) return null;
  const date = `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const real = new Date(Date.UTC(Number(year), monthNumber - 1, Number(day)));
  return real.toISOString().startsWith(date) ? date : null;
}

/** `YYYY-MM-DD` as a member would type it. */
export function typedDateOf(date: string): string {
  return date.split('-').reverse().join('.');
}
