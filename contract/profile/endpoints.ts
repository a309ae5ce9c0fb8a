import * as z from 'zod';
import {
  GENDERS,
  GOALS,
  INTERESTS,
  PROMPTS,
  SPOKEN_LANGUAGES,
  VALUES,
  type Prompt,
} from '../catalogue/ids.ts';
import {endpoint} from '../common/endpoint.ts';
import {defineErrors} from '../common/errors.ts';
import {choices, id, obeys, text} from '../common/schemas.ts';
import {
  AGE,
  BIO_LENGTH,
  CAPTION_LENGTH,
  DISTANCE_KM,
  FACT_LENGTH,
  HEIGHT_CM,
  INTEREST_COUNT,
  LANGUAGE_COUNT,
  NAME_LENGTH,
  PHOTO_COUNT,
  PROMPT_ANSWER_LENGTH,
  PROMPTS_MAX,
  VALUE_COUNT,
} from './limits.ts';
import {ageRangeRule, captionsRule, heightRule, nameRule, promptsRule} from './rules.ts';
import {answersShape, ownProfile, type Caption} from './views.ts';

export const profileErrors = defineErrors('profile', {
  profile_exists: {status: 409},
});

export const age = z.int().min(AGE.min).max(AGE.max);

const profileFields = z.object({
  displayName: text(NAME_LENGTH).check(obeys(nameRule)),
  birthDate: z.iso.date(),
  gender: z.enum(GENDERS),
  seekingGender: choices(z.enum(GENDERS), {min: 1, max: GENDERS.length}),
  cityId: z.string().max(20),
  ageMin: age,
  ageMax: age,
  maxDistanceKm: z.int().min(DISTANCE_KM.min).max(DISTANCE_KM.max).nullish(),
  /** Keeps Discover to the country of the member's town, as well as to any distance. */
  ownCountryOnly: z.boolean().optional(),
  goal: z.enum(GOALS),
  values: choices(z.enum(VALUES), VALUE_COUNT),
  interests: choices(z.enum(INTERESTS), INTEREST_COUNT),
  photoIds: choices(id, PHOTO_COUNT),
  bio: text(BIO_LENGTH).nullish(),
  prompts: z
    .array(z.object({prompt: z.enum(PROMPTS), answer: text(PROMPT_ANSWER_LENGTH)}))
    .max(PROMPTS_MAX)
    .check(obeys<{prompt: Prompt; answer: string}[]>(promptsRule))
    .optional(),
  occupation: text(FACT_LENGTH).nullish(),
  hometown: text(FACT_LENGTH).nullish(),
  heightCm: z
    .number()
    .check(obeys(heightRule))
    .meta({minimum: HEIGHT_CM.min, maximum: HEIGHT_CM.max})
    .nullish(),
  languages: choices(z.enum(SPOKEN_LANGUAGES), LANGUAGE_COUNT).optional(),
  /** Replaces all of them. A caption goes when its photo does. */
  captions: z
    .array(z.object({photoId: id, text: text(CAPTION_LENGTH)}))
    .max(PHOTO_COUNT.max)
    .check(obeys<Caption[]>(captionsRule))
    .optional(),
  ...z.object(answersShape).partial().shape,
});

export const submitProfile = endpoint({
  method: 'POST',
  path: '/profile',
  summary: 'Submit the wizard: queues the profile for review and starts the trial',
  access: 'activeAccount',
  changes: ['me'],
  ifLost: 'receipt',
  body: profileFields.extend({consent: z.literal(true)}).check(obeys(ageRangeRule, 'ageMax')),
  response: ownProfile,
  errors: [profileErrors.profile_exists],
});
export type ProfileSubmission = z.infer<typeof submitProfile.body>;

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/profile',
  summary: 'Change any field: text, photos, basics, values and interests are reviewed first',
  access: 'member',
  changes: ['me'],
  ifLost: 'repeat',
  body: profileFields
    .extend({
      hideAge: z.boolean(),
      hiddenFromSearch: z.boolean(),
      paused: z.boolean(),
      openToFriendship: z.boolean(),
      incognito: z.boolean(),
      hideLastActive: z.boolean(),
      consent: z.literal(true),
    })
    .partial(),
  response: ownProfile,
});
export type ProfileChanges = z.infer<typeof updateProfile.body>;

export const withdrawConsent = endpoint({
  method: 'DELETE',
  path: '/profile/consent',
  summary: 'Withdraw consent, which erases religion, every answer on faith and the gender sought',
  access: 'member',
  changes: ['me', 'dealBreakers', 'savedSearches', 'answers'],
  ifLost: 'repeat',
  response: ownProfile,
});
