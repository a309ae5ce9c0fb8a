import {CODE_LIFETIME_MINUTES, LINK_LIFETIME_HOURS} from '#contract/auth/rules';
import {API_PREFIX} from '#contract/common/endpoint';
import type {Language} from '#contract/common/wording';
import type {Mail} from '../../services/mail.ts';
import {say} from '../../services/say.ts';

export const CODE_PURPOSES = ['signIn', 'changeEmail', 'deleteAccount'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

export const LINK_PATH = `${API_PREFIX}/auth/link`;

export function codeMail(
  publicUrl: string,
  {email, purpose, language}: {email: string; purpose: CodePurpose; language: Language},
  {digits, linkCode}: {digits: string | null; linkCode: string},
): Mail {
  const values = {codeLifetimeMinutes: CODE_LIFETIME_MINUTES, hours: LINK_LIFETIME_HOURS};
  const subject = say(`server/auth:codeMail.subjects.${purpose}`, language);
  const link = `${publicUrl}${LINK_PATH}/${purpose}/${linkCode}/${encodeURIComponent(email)}?lang=${language}`;
  const paragraphs = [
    digits ? `${subject}: ${digits}` : say('server/auth:codeMail.linkOnly', language),
    digits && say({key: 'server/auth:codeMail.orLink', values}, language),
    link,
    say({key: 'server/auth:codeMail.advice', values}, language),
  ];
  return {to: email, subject, text: `${paragraphs.filter(Boolean).join('\n\n')}\n`};
}
