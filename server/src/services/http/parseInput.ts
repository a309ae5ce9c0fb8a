import * as z from 'zod';
import {commonErrors} from '#contract/common/errors';
import type {Language, Wording} from '#contract/common/wording';
import {Refusal} from '../refusal.ts';
import {say, type Saying} from '../say.ts';

const PROBLEMS_MAX = 10;

/** Parses a request's part, or refuses it with each wrong field explained. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  // zod words its own issues while it parses.
  let worded: z.core.$ZodIssue[] | undefined;
  const issuesIn = (language: Language) =>
    (worded ??= schema.safeParse(input, {error: z.locales[language]().localeError}).error?.issues);
  const problems = result.error.issues.slice(0, PROBLEMS_MAX).map((issue, index) => {
    const own =
      issue.code === 'custom' ? (issue.params?.wording as Wording | undefined) : undefined;
    const wording: Saying =
      own ?? (language => issuesIn(language)?.[index]?.message ?? issue.message);
    return {field: issue.path.join('.'), wording};
  });

  throw new Refusal(commonErrors.invalid_input, {
    wording: language =>
      problems
        .map(({field, wording}) => (field ? `${field}: ` : '') + say(wording, language))
        .join('\n'),
    fields: Object.fromEntries(problems.toReversed().map(({field, wording}) => [field, wording])),
  });
}
