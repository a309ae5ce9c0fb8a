import pick from 'lodash/pick';
import {
  ANSWER_FIELDS,
  type Answers,
  type Gender,
  type Goal,
  type Interest,
  type SpokenLanguage,
  type Value,
} from '#contract/catalogue/ids';
import {cleanText} from '#contract/common/text';
import {parseTypedDate, typedDateOf} from '#contract/profile/birthDate';
import {captionsOf, changedFields, NO_ANSWERS, type Content} from '#contract/profile/content';
import type {ProfileChanges, ProfileSubmission} from '#contract/profile/endpoints';
import type {Caption, OwnProfile, PromptAnswer} from '#contract/profile/views';
import type {PhotoSlot} from '../../photos';
import type {Town} from '../fields/TownField';

/** A profile as the form holds it: unfinished, and with dates and numbers as they were typed. */
export interface Draft extends Answers {
  displayName: string;
  birthDate: string;
  gender: Gender | null;
  town: Town | null;
  seekingGender: Gender[];
  ageMin: string;
  ageMax: string;
  maxDistanceKm: number | null;
  /** Missing from a draft that an earlier release saved. */
  ownCountryOnly?: boolean;
  goal: Goal | null;
  values: Value[];
  interests: Interest[];
  bio: string;
  occupation: string;
  hometown: string;
  heightCm: string;
  languages: SpokenLanguage[];
  captions: Caption[];
  prompts: PromptAnswer[];
  photos: PhotoSlot[];
  consent: boolean;
}

export const EMPTY_DRAFT: Draft = {
  ...NO_ANSWERS,
  displayName: '',
  birthDate: '',
  gender: null,
  town: null,
  seekingGender: [],
  ageMin: '',
  ageMax: '',
  maxDistanceKm: null,
  ownCountryOnly: true,
  goal: null,
  values: [],
  interests: [],
  bio: '',
  occupation: '',
  hometown: '',
  heightCm: '',
  languages: [],
  captions: [],
  prompts: [],
  photos: [],
  consent: false,
};

export function draftOf(profile: OwnProfile): Draft {
  return {
    ...NO_ANSWERS,
    ...pick(profile, ANSWER_FIELDS),
    ...pick(profile, 'displayName', 'gender', 'goal', 'values', 'interests', 'prompts', 'photos'),
    ...pick(profile, 'seekingGender', 'maxDistanceKm'),
    ownCountryOnly: profile.ownCountryOnly ?? false,
    birthDate: typedDateOf(profile.birthDate),
    town: {id: profile.cityId, name: profile.city},
    ageMin: String(profile.ageMin),
    ageMax: String(profile.ageMax),
    bio: profile.bio ?? '',
    occupation: profile.occupation ?? '',
    hometown: profile.hometown ?? '',
    heightCm: String(profile.heightCm ?? ''),
    languages: profile.languages ?? [],
    captions: profile.captions ?? [],
    consent: profile.consentedAt !== null,
  };
}

/** Reads "172" and "172 cm". Null for an empty field. */
export function typedHeightOf(typed: string): number | null {
  return typed.trim() ? Number(typed.replace(/cm\s*$/i, '')) : null;
}

/** A removed photo's caption is neither checked nor sent. */
export function captionsIn(draft: Draft): Caption[] {
  return captionsOf(
    draft,
    draft.photos.map(photo => photo.id),
  );
}

function contentOf(draft: Draft): Content {
  const {gender, goal, town, values, interests, languages} = draft;
  const birthDate = parseTypedDate(draft.birthDate);
  if (!gender || !goal || !town || !birthDate)
    throw new Error('The draft has not passed its rules');
  return {
    ...pick(draft, ANSWER_FIELDS),
    ...{birthDate, gender, goal, values, interests, languages},
    displayName: cleanText(draft.displayName),
    cityId: town.id,
    bio: cleanText(draft.bio) || null,
    occupation: cleanText(draft.occupation) || null,
    hometown: cleanText(draft.hometown) || null,
    heightCm: typedHeightOf(draft.heightCm),
    captions: captionsIn(draft)
      .map(({photoId, text}) => ({photoId, text: cleanText(text)}))
      .filter(({text}) => text !== ''),
    prompts: draft.prompts
      .map(({prompt, answer}) => ({prompt, answer: cleanText(answer)}))
      .filter(({answer}) => answer !== ''),
  };
}

function preferencesOf(draft: Draft) {
  return {
    seekingGender: draft.seekingGender,
    ageMin: Number(draft.ageMin),
    ageMax: Number(draft.ageMax),
    maxDistanceKm: draft.maxDistanceKm,
    ownCountryOnly: draft.ownCountryOnly ?? false,
    photoIds: draft.photos.map(photo => photo.id),
  };
}

export function submissionOf(draft: Draft): ProfileSubmission {
  return {...contentOf(draft), ...preferencesOf(draft), consent: true};
}

/** Only what was edited, so that saving never undoes a change made on another device. */
export function changesBetween(before: Draft, after: Draft): ProfileChanges {
  const content = contentOf(after);
  const earlier: Record<string, unknown> = preferencesOf(before);
  return Object.fromEntries([
    ...changedFields(contentOf(before), content).map(field => [field, content[field]]),
    ...Object.entries(preferencesOf(after)).filter(
      ([field, value]) => String(value) !== String(earlier[field]),
    ),
    ...(after.consent && !before.consent ? [['consent', true]] : []),
  ]) as ProfileChanges;
}
