import type {Concept, Passage} from './concepts.ts';

/** What is learnt about one member of a family also holds for the others. */
export const FAMILIES = {
  VALUE: [
    'blik',
    'bankCode',
    'giftCard',
    'crypto',
    'investing',
    'money',
    'sum',
    'charge',
    'credentials',
    'remittance',
  ],
  HANDING: ['give', 'pay', 'lend', 'buy', 'help'],
  PRESSURE: ['hardship', 'faraway', 'urgency', 'repayment', 'pleading', 'endearment'],
  ELSEWHERE: ['app', 'socialNetwork', 'contact', 'address'],
  ORDINARY: ['ownShare', 'outing', 'thing', 'everyday', 'opinion', 'fraud'],
  NO_REQUEST: ['others', 'past', 'habit', 'denial', 'offer', 'enquiry', 'hypothetical', 'errand'],
  WRITER: ['toWriter', 'forWriter', 'writers'],
} satisfies Record<string, Concept[]>;

const FAMILY_OF = new Map(
  Object.entries(FAMILIES).flatMap(([family, members]) =>
    members.map((concept): [Concept, string] => [concept, family]),
  ),
);

const familyOf = (concept: Concept) => FAMILY_OF.get(concept) ?? concept;

/** How far apart two known concepts of a sentence may stand and still count as a pair. */
const REACH = 2;

/**
 * Everything that can carry a weight: each concept, its family, and pairs in their order, which
 * tell `request give` from `offer give` and `lend sum` from `lend thing`. A space joins neighbours,
 * and ` .. ` joins concepts that may have other words between them.
 */
export function signsOf(passage: Passage): string[] {
  const signs = new Set<string>();
  const addPair = (first: Concept, joint: string, second: Concept) =>
    signs.add(first + joint + second).add(familyOf(first) + joint + familyOf(second));

  for (const sentence of passage) {
    sentence.forEach((concept, at) => {
      const next = sentence[at + 1];
      if (next) addPair(concept, ' ', next);
    });
    const known = sentence.filter(concept => concept !== 'unknown');
    known.forEach((concept, at) => {
      signs.add(concept).add(familyOf(concept));
      for (const near of known.slice(at + 1, at + 1 + REACH)) addPair(concept, ' .. ', near);
    });
  }
  return [...signs];
}
