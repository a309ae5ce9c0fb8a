import * as z from 'zod';
import {GOALS, OPTIONAL_ANSWERS} from '../catalogue/ids.ts';
import {choices} from '../common/schemas.ts';
import {CONSENTED_ANSWERS} from '../profile/content.ts';

/** The questions with one answer each that members filter by and set deal-breakers on. */
export const CHOICES = {goal: GOALS, ...OPTIONAL_ANSWERS};
export type ChoiceField = keyof typeof CHOICES;
export type Choice<Field extends ChoiceField> = (typeof CHOICES)[Field][number];
export type ChoiceAnswers = {[Field in ChoiceField]: Choice<Field> | null};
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
