import type {ScamWarning} from '#contract/scams/kinds';
import {passagesOf, type Concept, type Passage} from './concepts.ts';
import {FAMILIES, signsOf} from './signs.ts';

/** Each is scored apart, and only in a passage that names one of its subjects. */
export const RISKS = {
  payment: [...FAMILIES.VALUE, 'pay', 'lend', 'code', 'number', 'bank', 'expense'],
  otherApp: [...FAMILIES.ELSEWHERE, 'leaving'],
} satisfies Record<string, Concept[]>;
export type Risk = keyof typeof RISKS;

/** A score is the bias plus the weight of each sign, and stands for the log-odds of a scam. */
export interface Scale {
  bias: number;
  weights: Record<string, number>;
}
export type Model = Record<Risk, Scale>;

/** Above even odds, because a warning that cries wolf soon goes unread. */
const WARN_ABOVE = 0.7;
/** A sentence this plain warns by itself, however much small talk surrounds it. */
const PLAIN_ABOVE = 2;

/** In order of precedence. A bare code or a promise of profit decides only if nothing else does. */
const PAYMENT_KINDS: [ScamWarning, Concept[]][] = [
  ['blik', ['blik', 'bankCode']],
  ['gift_card', ['giftCard']],
  ['crypto', ['crypto', 'investing']],
  ['blik', ['code']],
  ['crypto', ['profit']],
];

export function mentions(passage: Passage, concepts: Concept[]): boolean {
  return passage.some(sentence => sentence.some(concept => concepts.includes(concept)));
}

function scoreOf(passage: Passage, risk: Risk, model: Model): number {
  if (!mentions(passage, RISKS[risk])) return -Infinity;
  const {bias, weights} = model[risk];
  return signsOf(passage).reduce((score, sign) => score + (weights[sign] ?? 0), bias);
}

function shows(passage: Passage, risk: Risk, model: Model): boolean {
  if (scoreOf(passage, risk, model) > WARN_ABOVE) return true;
  return passage.length > 1 && passage.some(one => scoreOf([one], risk, model) > PLAIN_ABOVE);
}

export function judge(text: string, isEarly: boolean, model: Model): ScamWarning | null {
  const passages = passagesOf(text);
  const request = passages.find(passage => shows(passage, 'payment', model));
  if (request) return PAYMENT_KINDS.find(([, named]) => mentions(request, named))?.[0] ?? 'money';

  const inTime = passages.filter(passage => isEarly || mentions(passage, ['leaving']));
  return inTime.some(passage => shows(passage, 'otherApp', model)) ? 'other_app' : null;
}
