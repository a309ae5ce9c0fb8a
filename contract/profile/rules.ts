import {ageOn, warsawDate} from '../common/calendar.ts';
import type {Rule} from '../common/wording.ts';
import {AGE} from './limits.ts';

export function birthDateRule(now: Date): Rule<string> {
  return birthDate => {
    const age = ageOn(birthDate, warsawDate(now));
    if (age < 0 || age > AGE.max) {
      return {en: 'Check the year of your birth.', pl: 'Sprawdź rok urodzenia.'};
    }
    if (age < AGE.min) {
      return {
        en: `You must be at least ${AGE.min} years old to join.`,
        pl: `Aby dołączyć, musisz mieć ukończone ${AGE.min} lat.`,
      };
    }
    return null;
  };
}

export const ageRangeRule: Rule<{ageMin?: number; ageMax?: number}> = ({ageMin, ageMax}) =>
  ageMin !== undefined && ageMax !== undefined && ageMin > ageMax
    ? {
        en: 'The lowest age cannot be above the highest.',
        pl: 'Dolna granica wieku nie może być wyższa od górnej.',
      }
    : null;
