export const SCORE_WEIGHTS = {values: 40, interests: 30, goal: 15, views: 15};

export interface Overlap {
  sharedValues: number;
  unionOfValues: number;
  sharedInterests: number;
  unionOfInterests: number;
  sameGoal: boolean;
  matchedViews: number;
  viewsBothAnswered: number;
}

/**
 * The compatibility score, 0 to 100. It is summed over a common denominator and rounded once,
 * half up, because floating point gets some halves wrong.
 */
export function scoreOf(overlap: Overlap): number {
  const values = overlap.unionOfValues || 1;
  const interests = overlap.unionOfInterests || 1;
  const views = overlap.viewsBothAnswered || 1;
  const denominator = values * interests * views;
  const numerator =
    SCORE_WEIGHTS.values * overlap.sharedValues * interests * views +
    SCORE_WEIGHTS.interests * overlap.sharedInterests * values * views +
    SCORE_WEIGHTS.views * overlap.matchedViews * values * interests +
    (overlap.sameGoal ? SCORE_WEIGHTS.goal * denominator : 0);
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

export type ScorePart = keyof typeof SCORE_WEIGHTS;

/**
 * The score as whole points per part. Rounding each part alone could miss the total by one, so
 * all are rounded down and the points left over go to the largest remainders.
 */
export function scorePartsOf(overlap: Overlap): Record<ScorePart, number> {
  const share = (part: ScorePart, shared: number, of: number) => {
    const exact = (SCORE_WEIGHTS[part] * shared) / (of || 1);
    return {part, whole: Math.floor(exact), remainder: exact % 1};
  };
  const shares = [
    share('values', overlap.sharedValues, overlap.unionOfValues),
    share('interests', overlap.sharedInterests, overlap.unionOfInterests),
    share('goal', Number(overlap.sameGoal), 1),
    share('views', overlap.matchedViews, overlap.viewsBothAnswered),
  ].sort((a, b) => b.remainder - a.remainder);
  const leftOver = scoreOf(overlap) - shares.reduce((sum, {whole}) => sum + whole, 0);
  const parts = {values: 0, interests: 0, goal: 0, views: 0};
  shares.forEach(({part, whole}, rank) => (parts[part] = whole + (rank < leftOver ? 1 : 0)));
  return parts;
}

export interface Tastes {
  values: readonly string[];
  interests: readonly string[];
  goal: string;
  religion: string | null;
  childrenWanted: string | null;
  smoking: string | null;
}

export const SCORED_VIEWS = ['religion', 'childrenWanted', 'smoking'] as const;

export function sharedItems<Item>(mine: readonly unknown[], theirs: readonly Item[]): Item[] {
  return theirs.filter(item => mine.includes(item));
}

export function overlapOf(a: Tastes, b: Tastes): Overlap {
  const sharedValues = sharedItems(a.values, b.values).length;
  const sharedInterests = sharedItems(a.interests, b.interests).length;
  const answered = SCORED_VIEWS.filter(view => a[view] !== null && b[view] !== null);
  return {
    sharedValues,
    unionOfValues: a.values.length + b.values.length - sharedValues,
    sharedInterests,
    unionOfInterests: a.interests.length + b.interests.length - sharedInterests,
    sameGoal: a.goal === b.goal,
    matchedViews: answered.filter(view => a[view] === b[view]).length,
    viewsBothAnswered: answered.length,
  };
}
