import * as z from 'zod';
import {whenUnknown} from '../common/unknown.ts';
import {
  GENDERS,
  GOALS,
  INTERESTS,
  OPTIONAL_ANSWERS,
  PROMPTS,
  REJECTION_REASONS,
  SPOKEN_LANGUAGES,
  VALUES,
} from '../catalogue/ids.ts';
import {instant} from '../common/schemas.ts';
import {photoView} from '../photos/views.ts';

export const answersShape = {
  religion: z.enum(OPTIONAL_ANSWERS.religion).nullable(),
  childrenWanted: z.enum(OPTIONAL_ANSWERS.childrenWanted).nullable(),
  smoking: z.enum(OPTIONAL_ANSWERS.smoking).nullable(),
  maritalStatus: z.enum(OPTIONAL_ANSWERS.maritalStatus).nullable(),
  hasChildren: z.enum(OPTIONAL_ANSWERS.hasChildren).nullable(),
  marriageTiming: z.enum(OPTIONAL_ANSWERS.marriageTiming).nullable(),
  relocation: z.enum(OPTIONAL_ANSWERS.relocation).nullable(),
  faithPractice: z.enum(OPTIONAL_ANSWERS.faithPractice).nullable(),
  education: z.enum(OPTIONAL_ANSWERS.education).nullish(),
  drinking: z.enum(OPTIONAL_ANSWERS.drinking).nullish(),
  settleIn: z.enum(OPTIONAL_ANSWERS.settleIn).nullish(),
};

const promptAnswer = z.object({prompt: z.enum(PROMPTS), answer: z.string()});
export type PromptAnswer = z.infer<typeof promptAnswer>;

const caption = z.object({photoId: z.string(), text: z.string()});
export type Caption = z.infer<typeof caption>;

/** The part of a revision that other members may read once it is approved. */
export const publicContent = z.object({
  displayName: z.string(),
  gender: z.enum(GENDERS),
  city: z.string(),
  goal: z.enum(GOALS),
  values: z.array(z.enum(VALUES)),
  interests: z.array(z.enum(INTERESTS)),
  bio: z.string().nullable(),
  prompts: z.array(promptAnswer),
  occupation: z.string().nullish(),
  hometown: z.string().nullish(),
  heightCm: z.number().nullish(),
  languages: z.array(z.enum(SPOKEN_LANGUAGES)).optional(),
  ...answersShape,
});

export type PublicContent = z.infer<typeof publicContent>;

/** Everything that a moderator reviews. */
export const revisionContent = publicContent.extend({
  birthDate: z.string(),
  cityId: z.string(),
  /** Others get a caption only with its photo. */
  captions: z.array(caption).optional(),
});
export type RevisionContent = z.infer<typeof revisionContent>;

const reviewStatus = whenUnknown(
  z.enum(['pending_review', 'approved', 'rejected']),
  () => 'pending_review',
);
export type ReviewStatus = z.infer<typeof reviewStatus>;
const review = {reviewStatus, rejectReason: z.enum(REJECTION_REASONS).nullable()};

export const ownPhoto = photoView.extend({
  ...review,
  /** The selfie was compared with this photo. The badge goes with the last such one. */
  vouchedFor: z.boolean().optional(),
});
export type OwnPhoto = z.infer<typeof ownPhoto>;

/** The owner's latest revision and preferences. Nobody else receives this. */
export const ownProfile = revisionContent.extend({
  ...review,
  /** The moderator's own words, while the profile stands rejected or taken down. */
  rejectNote: z.string().optional(),
  /** What others see meanwhile; null if never approved, or taken down. */
  approved: revisionContent.nullable(),
  /** In order; the first is the main photo. */
  photos: z.array(ownPhoto),
  seekingGender: z.array(z.enum(GENDERS)),
  ageMin: z.number(),
  ageMax: z.number(),
  maxDistanceKm: z.number().nullable(),
  ownCountryOnly: z.boolean().optional(),
  hideAge: z.boolean(),
  hiddenFromSearch: z.boolean(),
  paused: z.boolean(),
  openToFriendship: z.boolean(),
  incognito: z.boolean(),
  hideLastActive: z.boolean(),
  /** When religion and the gender sought were consented to; null once withdrawn. */
  consentedAt: instant.nullable(),
  verified: z.boolean(),
  boostedUntil: instant.nullable(),
});
export type OwnProfile = z.infer<typeof ownProfile>;
