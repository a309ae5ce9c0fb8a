import {countRule, textRule} from '#contract/common/text';
import type {Rule, Wording} from '#contract/common/wording';
import {parseTypedDate} from '#contract/profile/birthDate';
import {CONSENTED_ANSWERS} from '#contract/profile/content';
import {
  AGE,
  BIO_LENGTH,
  CAPTION_LENGTH,
  FACT_LENGTH,
  INTEREST_COUNT,
  LANGUAGE_COUNT,
  NAME_LENGTH,
  PHOTO_COUNT,
  PROMPT_ANSWER_LENGTH,
  VALUE_COUNT,
} from '#contract/profile/limits';
import {ageRangeRule, birthDateRule, heightRule, nameRule} from '#contract/profile/rules';
import type {FormRules} from '../../../hooks';
import {serverNow} from '../../../services/clock';
import {isUnsent} from '../../photos';
import {captionsIn, typedHeightOf, type Draft} from './draft';

const NOT_AN_AGE: Wording = {
  key: 'profileForm:notAnAge',
  values: {ageMin: AGE.min, ageMax: AGE.max},
};

const typedAgeRule: Rule<string> = typed => {
  const age = Number(typed);
  return Number.isInteger(age) && age >= AGE.min && age <= AGE.max ? null : NOT_AN_AGE;
};

/** An answer that is left empty is dropped, not refused. */
export const promptAnswerRule: Rule<string> = textRule({...PROMPT_ANSWER_LENGTH, min: 0});

export const captionRule: Rule<string> = textRule(CAPTION_LENGTH);

export const DRAFT_RULES: FormRules<Draft> = {
  displayName: name => textRule(NAME_LENGTH)(name) ?? nameRule(name),
  birthDate(typed) {
    const date = parseTypedDate(typed);
    return date ? birthDateRule(serverNow())(date) : 'profileForm:notADate';
  },
  gender: gender => (gender ? null : 'profileForm:chooseOne'),
  town: town => (town ? null : 'profile:townNotChosen'),
  seekingGender: genders => (genders.length > 0 ? null : 'profileForm:chooseSome'),
  ageMin: typedAgeRule,
  ageMax: (typed, {ageMin}) =>
    typedAgeRule(typed) ?? ageRangeRule({ageMin: Number(ageMin), ageMax: Number(typed)}),
  goal: goal => (goal ? null : 'profileForm:chooseOne'),
  values: countRule(VALUE_COUNT),
  interests: countRule(INTEREST_COUNT),
  bio: textRule(BIO_LENGTH),
  occupation: textRule(FACT_LENGTH),
  hometown: textRule(FACT_LENGTH),
  heightCm(typed) {
    const cm = typedHeightOf(typed);
    return cm === null ? null : heightRule(cm);
  },
  languages: countRule(LANGUAGE_COUNT),
  captions: (_, draft) =>
    captionsIn(draft)
      .map(({text}) => captionRule(text))
      .find(Boolean) ?? null,
  prompts: answers => answers.map(({answer}) => promptAnswerRule(answer)).find(Boolean) ?? null,
  photos(photos) {
    if (photos.some(isUnsent)) return 'profileForm:photoUnsent';
    return photos.length < PHOTO_COUNT.min
      ? 'profileForm:addPhoto'
      : countRule(PHOTO_COUNT)(photos);
  },
  consent: (given, draft) => (given || !needsConsent(draft) ? null : 'profile:consentNeeded'),
};

export function needsConsent(draft: Draft): boolean {
  return draft.seekingGender.length > 0 || CONSENTED_ANSWERS.some(field => draft[field]);
}
