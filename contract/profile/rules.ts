import {ageOn, warsawDate} from '../common/calendar.ts';
import type {Rule, Wording} from '../common/wording.ts';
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

export const nameRule: Rule<string> = name =>
  /\p{L}/u.test(name) && !/[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u.test(name.trim())
    ? null
    : {
        en: 'Write your name in letters, on one line.',
        pl: 'Wpisz imię literami, w jednym wierszu.',
      };

export const promptsRule: Rule<readonly {prompt: string}[]> = answers =>
  new Set(answers.map(answer => answer.prompt)).size === answers.length
    ? null
    : {en: 'Answer each prompt only once.', pl: 'Każde zdanie można dokończyć tylko raz.'};

export const TOWN_NOT_CHOSEN: Wording = {
  en: 'Choose a town from the list.',
  pl: 'Wybierz miejscowość z listy.',
};

export const CONSENT_NEEDED: Wording = {
  en: 'We need your consent to use your religion and the gender you seek.',
  pl: 'Potrzebujemy Twojej zgody na użycie informacji o religii i poszukiwanej płci.',
};
