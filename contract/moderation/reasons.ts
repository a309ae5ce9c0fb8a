import {REJECTION_REASONS} from '../catalogue/ids.ts';
import {REJECTION_LABELS} from '../catalogue/labels.ts';
import type {Rule, Wording} from '../common/wording.ts';

export const REPORT_REASONS = ['fake', 'offensive', 'scam', 'underage', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_LABELS: Record<ReportReason, Wording> = {
  fake: {en: 'Fake profile', pl: 'Fałszywy profil'},
  offensive: {en: 'Offensive or threatening', pl: 'Obrażanie lub groźby'},
  scam: {en: 'Scam or asking for money', pl: 'Oszustwo lub prośby o pieniądze'},
  underage: {en: 'Under 18', pl: 'Osoba niepełnoletnia'},
  other: {en: 'Something else', pl: 'Coś innego'},
};

/** A profile is taken down for the same reasons as it is rejected; these are for the account. */
export const SUSPENSION_REASONS = [
  'scam',
  'impersonation',
  'harassment',
  'underage',
  'inappropriate_content',
  'advertising',
  'illegal_content',
] as const;
export type SuspensionReason = (typeof SUSPENSION_REASONS)[number];

export const SELFIE_REASONS = ['wrong_pose', 'no_clear_face', 'different_person'] as const;
export type SelfieReason = (typeof SELFIE_REASONS)[number];

export const REASONS = [
  ...new Set([...REJECTION_REASONS, ...SUSPENSION_REASONS, ...SELFIE_REASONS]),
];
export type Reason = (typeof REASONS)[number];

export const REASON_LABELS: Record<Reason, Wording> = {
  ...REJECTION_LABELS,
  scam: {en: 'Fraud, or asking members for money', pl: 'Oszustwo lub wyłudzanie pieniędzy'},
  impersonation: {en: 'Pretending to be someone else', pl: 'Podawanie się za kogoś innego'},
  harassment: {en: 'Harassment, insults or threats', pl: 'Nękanie, obrażanie lub groźby'},
  inappropriate_content: {en: 'Sexual or violent content', pl: 'Treści seksualne lub drastyczne'},
  illegal_content: {en: 'Illegal content', pl: 'Treści niezgodne z prawem'},
  wrong_pose: {en: 'The pose is not the one asked for', pl: 'Poza jest inna niż wylosowana'},
  different_person: {
    en: 'The selfie does not match the profile’s photos',
    pl: 'Selfie nie pasuje do zdjęć w profilu',
  },
};

export const reasonRule: Rule<string | null> = reason =>
  reason ? null : {en: 'Choose a reason.', pl: 'Wybierz powód.'};
