import * as z from 'zod';
import {HEIGHT_RANGES} from '../catalogue/heights.ts';
import {GOALS, OPTIONAL_ANSWERS, SPOKEN_LANGUAGES} from '../catalogue/ids.ts';
import {choices} from '../common/schemas.ts';
import {CONSENTED_ANSWERS} from '../profile/content.ts';

const SINGLE_CHOICES = {goal: GOALS, ...OPTIONAL_ANSWERS, heightRange: HEIGHT_RANGES};
export type SingleChoiceField = keyof typeof SINGLE_CHOICES;
/** The questions to which a member gives one answer at most. */
export const SINGLE_CHOICE_FIELDS = Object.keys(SINGLE_CHOICES) as SingleChoiceField[];

/** What members filter by and set deal-breakers on. Of someone's languages, any one is enough. */
export const CHOICES = {...SINGLE_CHOICES, languages: SPOKEN_LANGUAGES};
export type ChoiceField = keyof typeof CHOICES;
export type Choice<Field extends ChoiceField> = (typeof CHOICES)[Field][number];
export type ChoiceAnswers = {[Field in SingleChoiceField]: Choice<Field> | null};
export const CHOICE_FIELDS = Object.keys(CHOICES) as ChoiceField[];

export function someOf<const Id extends string>(ids: readonly Id[], min = 0) {
  return choices(z.enum(ids), {min, max: ids.length});
}

/** An object shape with one schema for each question, made from its answers. */
export function shapeOfChoices<Shape extends Record<ChoiceField, z.ZodType>>(
  schemaOf: (answers: readonly string[]) => z.ZodType,
): Shape {
  return Object.fromEntries(CHOICE_FIELDS.map(field => [field, schemaOf(CHOICES[field])])) as Shape;
}

/** Choices that tell of a member's faith or whom they seek, and are kept only with consent. */
export const CONSENTED_CHOICES = ['gender', ...CONSENTED_ANSWERS];
