import {passagesOf} from './concepts.ts';
import {mentions, RISKS, type Model, type Risk, type Scale} from './judge.ts';
import {FAMILIES, signsOf} from './signs.ts';

/** Messages by their label: the warning that they deserve, or `quiet`. */
export type Examples = Record<string, string[]>;

const ROUNDS = 300;
const STEP = 0.6;
/** How hard a weight is pulled towards zero. Pairs are many and rare, so they are trusted less. */
const RESTRAINT = {single: 0.6, pair: 3};
const SMALLEST_WEIGHT = 0.05;

// Whatever a few examples suggest, these never count the other way.
const {VALUE, HANDING, PRESSURE, ORDINARY, NO_REQUEST} = FAMILIES;
const NEVER_REASSURING = new Set<string>([
  ...VALUE,
  ...HANDING,
  ...PRESSURE,
  'need',
  'lack',
  'request',
  'profit',
  'recruiting',
  'moving',
  'leaving',
]);
const NEVER_SUSPICIOUS = new Set<string>([...ORDINARY, ...NO_REQUEST]);

/** Each example is also learnt after one of these, so that a friendly opening excuses nothing. */
const SMALL_TALK = [
  'Good morning, how did you sleep?',
  'Thanks for yesterday.',
  'I was at work all day.',
  'I always think of you over coffee.',
  'Lovely photo!',
  'Cześć, co słychać?',
  'Byłam dziś u siostry.',
  'Mam nadzieję, że w pracy spokojnie.',
  'Lubię z tobą pisać.',
  'Jak minął dzień?',
  'Wróciłem właśnie ze spaceru.',
];

interface Parameter {
  sign: string;
  restraint: number;
  weight: number;
  slope: number;
  squaredSlopes: number;
}

function newParameter(sign: string, restraint: number): Parameter {
  return {sign, restraint, weight: 0, slope: 0, squaredSlopes: 1};
}

function descend(parameter: Parameter): void {
  const slope = parameter.slope + parameter.restraint * parameter.weight;
  parameter.squaredSlopes += slope * slope;
  parameter.weight -= (STEP * slope) / Math.sqrt(parameter.squaredSlopes);
  parameter.slope = 0;
  const forbidden = parameter.weight < 0 ? NEVER_REASSURING : NEVER_SUSPICIOUS;
  if (forbidden.has(parameter.sign)) parameter.weight = 0;
}

/** Logistic regression by AdaGrad over the whole set, so the same examples give the same weights. */
function fit(risk: Risk, scams: string[], quiet: string[]): Scale {
  const bias = newParameter('bias', 0);
  const parameters = new Map<string, Parameter>();
  const parameterOf = (sign: string) => {
    const restraint = sign.includes(' ') ? RESTRAINT.pair : RESTRAINT.single;
    const parameter = parameters.get(sign) ?? newParameter(sign, restraint);
    parameters.set(sign, parameter);
    return parameter;
  };
  const rowsOf = (texts: string[], truth: number) =>
    [...texts, ...texts.map((text, at) => `${SMALL_TALK[at % SMALL_TALK.length]} ${text}`)]
      // The examples are short, and a long one ends with its point.
      .flatMap(text => passagesOf(text).slice(-1))
      .filter(passage => mentions(passage, RISKS[risk]))
      .map(passage => ({truth, terms: [bias, ...signsOf(passage).map(parameterOf)]}));
  const rows = [...rowsOf(scams, 1), ...rowsOf(quiet, 0)];

  for (let round = 0; round < ROUNDS; round++) {
    for (const {truth, terms} of rows) {
      const score = terms.reduce((sum, {weight}) => sum + weight, 0);
      const error = 1 / (1 + Math.exp(-score)) - truth;
      for (const term of terms) term.slope += error;
    }
    descend(bias);
    parameters.forEach(descend);
  }

  const rounded = ({weight}: Parameter) => Math.round(weight * 100) / 100;
  const kept = [...parameters.values()]
    .filter(({weight}) => Math.abs(weight) >= SMALLEST_WEIGHT)
    .sort((a, b) => rounded(b) - rounded(a));
  return {bias: rounded(bias), weights: Object.fromEntries(kept.map(p => [p.sign, rounded(p)]))};
}

export function train({quiet = [], other_app = [], ...payments}: Examples): Model {
  return {
    payment: fit('payment', Object.values(payments).flat(), quiet),
    otherApp: fit('otherApp', other_app, quiet),
  };
}
