import {CODE_LIFETIME_MINUTES} from '#contract/auth/rules';
import type {Language, Wording} from '#contract/common/wording';
import type {Mail} from '../../services/mail.ts';

const SUBJECTS = {
  signIn: {en: 'Your sign-in code', pl: 'Twój kod logowania'},
  changeEmail: {en: 'Your code to confirm this address', pl: 'Twój kod potwierdzający ten adres'},
  deleteAccount: {en: 'Your code to delete your account', pl: 'Twój kod do usunięcia konta'},
} satisfies Record<string, Wording>;

export type CodePurpose = keyof typeof SUBJECTS;

const ADVICE: Wording = {
  en: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not give it to anyone: we will never ask for it. If you did not ask for a code, you can ignore this message.`,
  pl: `Kod działa tylko raz, przez ${CODE_LIFETIME_MINUTES} minut. Nie podawaj go nikomu: nigdy o niego nie prosimy. Jeśli to nie Ty prosisz o kod, zignoruj tę wiadomość.`,
};

export function codeMail(to: string, code: string, purpose: CodePurpose, language: Language): Mail {
  const subject = SUBJECTS[purpose][language];
  return {to, subject, text: `${subject}: ${code}\n\n${ADVICE[language]}\n`};
}
