import * as z from 'zod';
import {cleanText, countRule, textRule, type Range} from './text.ts';
import type {Rule} from './wording.ts';

/** A schema check from a rule. The issue carries its wording, which the server translates. */
export function obeys<Value>(rule: Rule<Value>, field?: string) {
  return z.superRefine<Value>((value, context) => {
    const wording = rule(value);
    if (!wording) return;
    const path = field ? [field] : [];
    context.addIssue({code: 'custom', path, params: {wording}});
  });
}

/** What a person typed: trimmed, in NFC and within its length. */
export function text(length: Range) {
  return z
    .string()
    .overwrite(cleanText)
    .check(obeys(textRule(length)))
    .meta({minLength: length.min, maxLength: length.max});
}

/** Distinct choices. One that is sent twice counts once. */
export function choices<Choice extends z.ZodType>(choice: Choice, count: Range) {
  return z
    .array(choice)
    .overwrite(items => [...new Set(items)])
    .check(obeys<z.output<Choice>[]>(countRule(count)))
    .meta({minItems: count.min, maxItems: count.max});
}

/** Ids are compared as strings, so one in upper case is lowered first. */
export const id = z.uuid().toLowerCase();
export const idParams = z.object({id});
export const memberParams = z.object({userId: id});

/** A moment in UTC, as responses give it. */
export const instant = z.iso.datetime();

const timeZoneRule: Rule<string> = name => {
  try {
    new Intl.DateTimeFormat('en', {timeZone: name});
    return null;
  } catch {
    return 'common:timeZoneUnknown';
  }
};

/** An IANA zone, such as `Europe/London`. */
export const timeZone = z.string().max(64).check(obeys(timeZoneRule)).default('Europe/Warsaw');
