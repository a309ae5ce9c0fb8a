import * as z from 'zod';
import type {Language} from '#contract/common/wording';
import {defineSettings, type Deps} from '../../services/deps.ts';
import {say} from '../../services/say.ts';

export const operatorSettings = defineSettings(
  z.object({
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_ADDRESS: z.string().optional(),
    CONTACT_EMAIL: z.email().optional(),
    CHILD_SAFETY_CONTACT: z.string().optional(),
  }),
);

export interface Operator {
  /** The name, with the postal address. */
  identity: string;
  contact: string;
  childSafetyContact: string;
}

/** What is not configured is said to be missing, never made up. */
export function operatorOf(deps: Deps, language: Language): Operator {
  const given = deps.use(operatorSettings);
  const missing = `(${say('server/publicPages:unpublished', language)})`;
  return {
    identity: [given.OPERATOR_NAME, given.OPERATOR_ADDRESS].filter(Boolean).join(', ') || missing,
    contact: given.CONTACT_EMAIL ?? missing,
    childSafetyContact: given.CHILD_SAFETY_CONTACT ?? given.CONTACT_EMAIL ?? missing,
  };
}
