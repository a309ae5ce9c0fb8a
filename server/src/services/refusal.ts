import {commonErrors, type ErrorKind} from '#contract/common/errors';
import type {Saying} from './say.ts';

export interface RefusalDetails {
  /** Says more than the kind's own wording. */
  wording?: Saying;
  fields?: Record<string, Saying>;
  retryAt?: Date;
}

/** An expected "no". Throwing it rolls the transaction back and answers `{code, message}`. */
export class Refusal extends Error {
  readonly kind: ErrorKind;
  readonly details: RefusalDetails;

  constructor(kind: ErrorKind, details: RefusalDetails = {}) {
    super(kind.code);
    this.kind = kind;
    this.details = details;
  }
}

/** Throws `invalid_input` for the field when a rule found a problem with it. */
export function refuseField(field: string, problem: Saying | null): void {
  if (problem) throw invalidField(field, problem);
}

export function invalidField(field: string, wording: Saying): Refusal {
  return new Refusal(commonErrors.invalid_input, {wording, fields: {[field]: wording}});
}

export function notFound(): Refusal {
  return new Refusal(commonErrors.not_found);
}
