import * as z from 'zod';
import {commonErrors} from '#contract/common/errors';
import type {Wording} from '#contract/common/wording';
import {Refusal} from '../refusal.ts';

const PROBLEMS_MAX = 10;
const polish = z.locales.pl().localeError;

/** Parses a request's part, or refuses it with each wrong field explained in both languages. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const inPolish = schema.safeParse(input, {error: polish}).error?.issues ?? [];
  const problems = result.error.issues.slice(0, PROBLEMS_MAX).map((issue, index) => {
    const own =
      issue.code === 'custom' ? (issue.params?.wording as Wording | undefined) : undefined;
    const wording = own ?? {en: issue.message, pl: inPolish[index]?.message ?? issue.message};
    return {field: issue.path.join('.'), wording};
  });

  const summary = (language: keyof Wording) =>
    problems.map(({field, wording}) => (field ? `${field}: ` : '') + wording[language]).join('\n');
  throw new Refusal(commonErrors.invalid_input, {
    wording: {en: summary('en'), pl: summary('pl')},
    fields: Object.fromEntries(problems.toReversed().map(({field, wording}) => [field, wording])),
  });
}
