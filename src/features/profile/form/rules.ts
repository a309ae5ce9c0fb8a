import {countRule, textRule} from '#contract/common/text';
import type {Rule, Wording} from '#contract/common/wording';
import {parseTypedDate} from '#contract/profile/birthDate';
import {CONSENTED_ANSWERS} from '#contract/profile/content';
import {
  AGE,
  BIO_LENGTH,
  INTEREST_COUNT,
  NAME_LENGTH,
  PHOTO_COUNT,
  PROMPT_ANSWER_LENGTH,
  VALUE_COUNT,
} from '#contract/profile/limits';
import {
  ageRangeRule,
  birthDateRule,
  CONSENT_NEEDED,
  nameRule,
  TOWN_NOT_CHOSEN,
} from '#contract/profile/rules';
import type {FormRules} from '../../../hooks';
import type {Draft} from './draft';

const CHOOSE_ONE: Wording = {en: 'Choose one.', pl: 'Wybierz jedną odpowiedź.'};
const CHOOSE_SOME: Wording = {
  en: 'Choose at least one.',
  pl: 'Wybierz co najmniej jedną odpowiedź.',
};
const ADD_PHOTO: Wording = {en: 'Add at least one photo.', pl: 'Dodaj co najmniej jedno zdjęcie.'};
const NOT_A_DATE: Wording = {
  en: 'Enter a real day, month and full year, such as 24.03.1990.',
  pl: 'Wpisz istniejący dzień, miesiąc i pełny rok, np. 24.03.1990.',
};
const NOT_AN_AGE: Wording = {
  en: `Enter an age from ${AGE.min} to ${AGE.max}.`,
  pl: `Wpisz wiek od ${AGE.min} do ${AGE.max} lat.`,
};

const typedAgeRule: Rule<string> = typed => {
  const age = Number(typed);
  return Number.isInteger(age) && age >= AGE.min && age <= AGE.max ? null : NOT_AN_AGE;
};

/** An answer that is left empty is dropped, not refused. */
export const promptAnswerRule: Rule<string> = textRule({...PROMPT_ANSWER_LENGTH, min: 0});

export const DRAFT_RULES: FormRules<Draft> = {
  displayName: name => textRule(NAME_LENGTH)(name) ?? nameRule(name),
  birthDate(typed) {
    const date = parseTypedDate(typed);
    return date ? birthDateRule(new Date())(date) : NOT_A_DATE;
  },
  gender: gender => (gender ? null : CHOOSE_ONE),
  town: town => (town ? null : TOWN_NOT_CHOSEN),
  seekingGender: genders => (genders.length > 0 ? null : CHOOSE_SOME),
  ageMin: typedAgeRule,
  ageMax: (typed, {ageMin}) =>
    typedAgeRule(typed) ?? ageRangeRule({ageMin: Number(ageMin), ageMax: Number(typed)}),
  goal: goal => (goal ? null : CHOOSE_ONE),
  values: countRule(VALUE_COUNT),
  interests: countRule(INTEREST_COUNT),
  bio: textRule(BIO_LENGTH),
  prompts: answers => answers.map(({answer}) => promptAnswerRule(answer)).find(Boolean) ?? null,
  photos: photos => (photos.length < PHOTO_COUNT.min ? ADD_PHOTO : null),
  consent: (given, draft) => (given || !needsConsent(draft) ? null : CONSENT_NEEDED),
};

export function needsConsent(draft: Draft): boolean {
  return draft.seekingGender.length > 0 || CONSENTED_ANSWERS.some(field => draft[field]);
}
