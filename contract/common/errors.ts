import * as z from 'zod';
import type {KeyIn, Namespace, TextKey, TextValues} from './wording.ts';

/** A refusal, which is also the `Wording` that explains it. */
export interface ErrorKind<Code extends string = string> {
  readonly code: Code;
  readonly status: number;
  readonly key: TextKey;
  readonly values?: TextValues;
}

type CodeOf<Key> = Key extends `refusal.${infer Code}` ? Code : never;

/** Each code's text is `refusal.<code>` in the namespace. */
export function defineErrors<N extends Namespace, Code extends CodeOf<KeyIn<N>>>(
  namespace: N,
  kinds: Record<Code, Pick<ErrorKind, 'status' | 'values'>>,
): {[C in Code]: ErrorKind<C>} {
  const entries = Object.entries<object>(kinds).map(([code, kind]) => [
    code,
    {code, key: `${namespace}:refusal.${code}`, ...kind},
  ]);
  return Object.fromEntries(entries) as {[C in Code]: ErrorKind<C>};
}

/** `message` and `fields` come in the language of the request's `Accept-Language`. */
export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  retryAt: z.iso.datetime().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

export const commonErrors = defineErrors('common', {
  invalid_input: {status: 400},
  invalid_cursor: {status: 400},
  unauthorized: {status: 401},
  forbidden: {status: 403},
  profile_required: {status: 403},
  premium_required: {status: 403},
  unavailable: {status: 403},
  not_found: {status: 404},
  in_progress: {status: 409},
  too_large: {status: 413},
  suspended: {status: 423},
  update_required: {status: 426},
  rate_limited: {status: 429},
  internal: {status: 500},
  service_unavailable: {status: 503},
});
