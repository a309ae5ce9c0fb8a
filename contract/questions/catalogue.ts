export const TOPICS = [
  'money',
  'home',
  'parents',
  'children',
  'faith',
  'conflict',
  'work',
  'time',
] as const;

// Stored answers name these ids, so none may be renamed or given another meaning.
const QUESTIONS = {
  sharedMoney: {topic: 'money', options: ['together', 'partly', 'apart']},
  spareMoney: {topic: 'money', options: ['save', 'enjoy', 'home', 'give']},
  borrowing: {topic: 'money', options: ['never', 'large', 'affordable']},
  purchases: {topic: 'money', options: ['most', 'large', 'shared']},
  property: {topic: 'money', options: ['joint', 'own', 'agreement']},
  place: {topic: 'home', options: ['city', 'town', 'country']},
  movingIn: {topic: 'home', options: ['serious', 'engaged', 'married', 'twoHomes']},
  chores: {topic: 'home', options: ['evenly', 'ability', 'onePerson']},
  order: {topic: 'home', options: ['tidy', 'weekly', 'relaxed']},
  guests: {topic: 'home', options: ['open', 'invited', 'quiet']},
  care: {topic: 'parents', options: ['withUs', 'nearby', 'professional']},
  visits: {topic: 'parents', options: ['weekly', 'monthly', 'occasions']},
  advice: {topic: 'parents', options: ['much', 'listen', 'none']},
  holidays: {topic: 'parents', options: ['visiting', 'hosting', 'ourselves']},
  upbringing: {topic: 'children', options: ['rules', 'talk', 'freedom']},
  earlyYears: {topic: 'children', options: ['oneParent', 'bothParents', 'family', 'nursery']},
  stepchildren: {topic: 'children', options: ['parent', 'friend', 'background']},
  grownChildren: {topic: 'children', options: ['always', 'start', 'need']},
  sharedFaith: {topic: 'faith', options: ['same', 'similar', 'respect']},
  ceremony: {topic: 'faith', options: ['religious', 'civil', 'either', 'none']},
  practice: {topic: 'faith', options: ['together', 'feasts', 'personal', 'none']},
  childrensFaith: {topic: 'faith', options: ['raised', 'choose', 'secular']},
  quarrel: {topic: 'conflict', options: ['talk', 'pause', 'closeness']},
  annoyance: {topic: 'conflict', options: ['say', 'wait', 'letGo']},
  apology: {topic: 'conflict', options: ['words', 'understanding', 'change']},
  outsideHelp: {topic: 'conflict', options: ['counsellor', 'close', 'ourselves']},
  privacy: {topic: 'conflict', options: ['nothing', 'little', 'corner']},
  workPlace: {topic: 'work', options: ['calling', 'balanced', 'means']},
  relocation: {topic: 'work', options: ['go', 'commute', 'stay']},
  earning: {topic: 'work', options: ['both', 'one', 'changing']},
  retirement: {topic: 'work', options: ['active', 'travel', 'family', 'calm']},
  togetherness: {topic: 'time', options: ['nearlyAll', 'most', 'half']},
  freeDay: {topic: 'time', options: ['home', 'outdoors', 'people', 'town']},
  planning: {topic: 'time', options: ['far', 'outline', 'spontaneous']},
  friends: {topic: 'time', options: ['together', 'mixed', 'apart']},
  pace: {topic: 'time', options: ['year', 'years', 'open']},
} as const satisfies Record<string, {topic: Topic; options: readonly string[]}>;

type Topic = (typeof TOPICS)[number];
export type QuestionId = keyof typeof QUESTIONS;
export type OptionOf<Id extends QuestionId> = (typeof QUESTIONS)[Id]['options'][number];
export type OptionId = OptionOf<QuestionId>;

export const QUESTION_IDS = Object.keys(QUESTIONS) as QuestionId[];

export const isQuestion = (id: string): id is QuestionId =>
  QUESTION_IDS.some(known => known === id);
export const topicOf = (id: QuestionId): Topic => QUESTIONS[id].topic;
export const optionsOf = (id: QuestionId): readonly OptionId[] => QUESTIONS[id].options;
export const questionsOn = (topic: Topic): QuestionId[] =>
  QUESTION_IDS.filter(id => topicOf(id) === topic);

/** These are answered only under the member's consent, and erased when it is withdrawn. */
export const needsConsent = (id: QuestionId): boolean => topicOf(id) === 'faith';

/** An answer's `importance` is a position in this list. */
export const IMPORTANCES = ['none', 'little', 'much', 'essential'] as const;
