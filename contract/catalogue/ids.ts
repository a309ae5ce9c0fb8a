// Ids are stored in profiles: add to these lists, never rename.

export const GENDERS = ['woman', 'man', 'nonbinary'] as const;
export type Gender = (typeof GENDERS)[number];

export const GOALS = ['marriage', 'relationship', 'friendship'] as const;
export type Goal = (typeof GOALS)[number];

// prettier-ignore
export const VALUES = [
  'love', 'family', 'honesty', 'fidelity', 'friendship', 'faith', 'kindness', 'respect', 'humour',
  'growth', 'stability', 'responsibility', 'tradition', 'independence', 'generosity', 'patience',
  'curiosity', 'health', 'ambition', 'simplicity',
] as const;
export type Value = (typeof VALUES)[number];

// prettier-ignore
export const INTEREST_GROUPS = {
  outdoors: ['mountains', 'walking', 'camping', 'sailing', 'kayaking', 'fishing', 'mushroom_picking', 'birdwatching', 'seaside', 'stargazing'],
  sport: ['cycling', 'running', 'swimming', 'skiing', 'football', 'volleyball', 'tennis', 'climbing', 'gym', 'yoga', 'martial_arts', 'horse_riding'],
  culture: ['books', 'theatre', 'cinema', 'museums', 'poetry', 'opera', 'architecture', 'series', 'comedy', 'fantasy'],
  music: ['concerts', 'classical_music', 'jazz', 'rock', 'pop', 'folk', 'electronic_music', 'singing', 'playing_music', 'dancing'],
  food: ['cooking', 'baking', 'coffee', 'tea', 'wine', 'restaurants', 'plant_based_food', 'barbecue', 'preserves', 'world_cuisine'],
  making: ['photography', 'painting', 'writing', 'woodwork', 'pottery', 'sewing', 'knitting', 'diy', 'design', 'filmmaking'],
  home: ['gardening', 'dogs', 'cats', 'houseplants', 'interiors', 'board_games', 'chess', 'puzzles', 'video_games', 'antiques'],
  learning: ['history', 'science', 'languages', 'psychology', 'philosophy', 'technology', 'economics', 'podcasts', 'genealogy', 'current_affairs'],
  travel: ['travelling', 'city_breaks', 'road_trips', 'railways', 'castles', 'countryside', 'motorcycles', 'cars'],
  community: ['volunteering', 'parish_life', 'pilgrimages', 'meditation', 'scouting', 'animal_welfare', 'ecology', 'mentoring', 'local_affairs', 'hosting_friends'],
} as const;
export type InterestGroup = keyof typeof INTEREST_GROUPS;
export type Interest = (typeof INTEREST_GROUPS)[InterestGroup][number];
export const INTERESTS: readonly Interest[] = Object.values(INTEREST_GROUPS).flat();

// prettier-ignore
export const RELIGIONS = [
  'catholic', 'orthodox', 'protestant', 'other_christian', 'jewish', 'muslim', 'buddhist', 'hindu',
  'spiritual', 'agnostic', 'atheist', 'other',
] as const;
const CHILDREN_WANTED = ['yes', 'no', 'maybe'] as const;
export const SMOKING = ['never', 'sometimes', 'regularly'] as const;

/** The optional answers that count in the score. */
export const VIEWS = {religion: RELIGIONS, childrenWanted: CHILDREN_WANTED, smoking: SMOKING};

/** Optional answers that are shown and filtered by, but never scored. */
export const LIFE_PLANS = {
  maritalStatus: ['never_married', 'divorced', 'separated', 'annulled', 'widowed'],
  hasChildren: ['no', 'at_home', 'elsewhere'],
  marriageTiming: ['within_two_years', 'within_five_years', 'no_hurry', 'not_planning'],
  relocation: ['no', 'nearby', 'within_country', 'anywhere'],
  faithPractice: ['central', 'important', 'occasional', 'none'],
} as const;

/** Where most members live or hope to, as ISO 3166 codes. */
// prettier-ignore
export const COUNTRIES = [
  'PL', 'UA', 'GB', 'DE', 'IE', 'NL', 'BE', 'FR', 'ES', 'PT', 'IT', 'AT', 'CH', 'CZ', 'SK',
  'HU', 'RO', 'LT', 'LV', 'BY', 'NO', 'SE', 'DK', 'FI', 'IS', 'GR', 'US', 'CA', 'AU', 'NZ',
] as const;

/** ISO 639 codes, and Polish Sign Language. */
// prettier-ignore
export const SPOKEN_LANGUAGES = [
  'pl', 'en', 'uk', 'de', 'ru', 'es', 'fr', 'it', 'be', 'cs', 'sk', 'lt', 'nl', 'no', 'sv',
  'pt', 'ro', 'hu', 'tr', 'ar', 'hi', 'zh', 'vi', 'pso', 'other',
] as const;
export type SpokenLanguage = (typeof SPOKEN_LANGUAGES)[number];

/** Like life plans, these are shown and filtered by, but never scored. */
export const BACKGROUND = {
  education: ['primary', 'vocational', 'secondary', 'studying', 'bachelor', 'master', 'doctorate'],
  drinking: ['never', 'rarely', 'socially', 'regularly'],
  settleIn: [...COUNTRIES, 'elsewhere', 'undecided'],
} as const;

export const BACKGROUND_FIELDS = Object.keys(BACKGROUND) as (keyof typeof BACKGROUND)[];
export const VIEW_FIELDS = Object.keys(VIEWS) as (keyof typeof VIEWS)[];
export const LIFE_PLAN_FIELDS = Object.keys(LIFE_PLANS) as (keyof typeof LIFE_PLANS)[];

export const OPTIONAL_ANSWERS = {...VIEWS, ...LIFE_PLANS, ...BACKGROUND};
export type AnswerField = keyof typeof OPTIONAL_ANSWERS;
export const ANSWER_FIELDS = Object.keys(OPTIONAL_ANSWERS) as AnswerField[];
type AnswersTo<Questions extends Record<string, readonly string[]>> = {
  -readonly [Field in keyof Questions]: Questions[Field][number] | null;
};
/** What an earlier release stored has no background. */
export type Answers = AnswersTo<typeof VIEWS & typeof LIFE_PLANS> &
  Partial<AnswersTo<typeof BACKGROUND>>;

// prettier-ignore
export const PROMPTS = [
  'home_means', 'i_show_love_by', 'ordinary_sunday', 'after_an_argument', 'in_ten_years',
  'learned_from_family', 'never_compromise', 'grateful_for',
  'good_marriage', 'feel_loved_when', 'friends_rely_on', 'changed_my_mind',
  'hard_times', 'tradition_to_keep', 'money_is_for', 'work_means',
  'look_up_to', 'still_learning', 'quietly_proud', 'at_our_table',
  'trust_grows', 'saying_sorry', 'growing_old', 'find_peace',
  'teach_a_child', 'small_kindness', 'laugh_together', 'make_time_for',
  'can_promise', 'ready_because',
] as const;
export type Prompt = (typeof PROMPTS)[number];

export const REJECTION_REASONS = [
  'no_clear_face',
  'not_own_photo',
  'inappropriate_photo',
  'offensive_text',
  'contact_details',
  'not_genuine',
  'advertising',
  'underage',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];
