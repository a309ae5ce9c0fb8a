import type {Language} from '#contract/common/wording';
import {say} from '../../services/say.ts';

const LEFT_OUT = [
  'othersWords',
  'othersChoices',
  'reportsAboutYou',
  'hiddenNames',
  'originals',
  'secrets',
  'technical',
] as const;

/** What an export does not contain, and why. */
export function leftOut(language: Language): Record<string, string> {
  return Object.fromEntries(
    LEFT_OUT.map(kind => [kind, say(`server/account:leftOut.${kind}`, language)]),
  );
}
