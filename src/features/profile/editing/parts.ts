export const PARTS = ['photos', 'about', 'story', 'tastes', 'seeking', 'views', 'plans'] as const;

/** A part of the profile that can be edited by itself. */
export type ProfilePart = (typeof PARTS)[number];
