export const PARTS = [
  'photos',
  'about',
  'facts',
  'story',
  'tastes',
  'seeking',
  'views',
  'plans',
  'prompts',
] as const;

/** A part of the profile that can be edited by itself. */
export type ProfilePart = (typeof PARTS)[number];
