import {CODE_LIFETIME_MINUTES} from '#contract/auth/rules';
import type {Language, Wording} from '#contract/common/wording';
import type {Mail} from '../../services/mail.ts';
import {say} from '../../services/say.ts';

const SUBJECTS = {
  signIn: 'server/auth:codeMail.subjects.signIn',
  changeEmail: 'server/auth:codeMail.subjects.changeEmail',
  deleteAccount: 'server/auth:codeMail.subjects.deleteAccount',
} satisfies Record<string, Wording>;

export type CodePurpose = keyof typeof SUBJECTS;

const ADVICE: Wording = {
  key: 'server/auth:codeMail.advice',
  values: {codeLifetimeMinutes: CODE_LIFETIME_MINUTES},
};

export function codeMail(to: string, code: string, purpose: CodePurpose, language: Language): Mail {
  const subject = say(SUBJECTS[purpose], language);
  return {to, subject, text: `${subject}: ${code}\n\n${say(ADVICE, language)}\n`};
}
