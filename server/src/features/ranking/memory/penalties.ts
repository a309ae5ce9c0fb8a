import {SCORE_WEIGHTS} from '#contract/members/score';
import {FEW_INTERESTS, OCCUPIED} from './columns.ts';
import type {ScoreColumns} from './scorer.ts';

/** A member who is not in the column loses at least these points. */
interface Loss {
  column: number;
  points: number;
}

/** Lacking one of the viewer's five values, for one, costs at least a fifth of that part. */
function shares(weight: number, columns: Int32Array): Loss[] {
  return [...columns].map(column => ({column, points: weight / columns.length}));
}

/** A short list of interests is only a small part of a long one, even when all of it is shared. */
function interestLosses({interests, interestsAmongFew}: ScoreColumns): Loss[] {
  const weight = SCORE_WEIGHTS.interests;
  if (interests.length >= FEW_INTERESTS) return shares(weight, interests);
  const mostWithLongList = (weight * interests.length) / (FEW_INTERESTS + 1);
  return [
    ...shares(mostWithLongList, interests),
    ...shares(weight - mostWithLongList, interestsAmongFew),
  ];
}

function lossesOf(scoreColumns: ScoreColumns): Loss[] {
  return [
    {column: scoreColumns.goal, points: SCORE_WEIGHTS.goal},
    ...shares(SCORE_WEIGHTS.values, scoreColumns.values),
    ...interestLosses(scoreColumns),
    ...shares(SCORE_WEIGHTS.views, scoreColumns.unopposedViews),
  ];
}

/** Losses rounded down to whole units of a few points, which are cheap to add up. */
export interface Penalties {
  /** The score of a member who lacks nothing. */
  topScore: number;
  /** What one unit costs. */
  points: number;
  /** The columns whose lack is four units, two and one. A column may be listed several times. */
  quadruple: Int32Array;
  double: Int32Array;
  single: Int32Array;
}

const ROUNDING_ERROR = 1e-9;

export function unitsIn(points: number, unitPoints: number): number {
  return Math.floor(points / unitPoints + ROUNDING_ERROR);
}

function inUnits(losses: Loss[], points: number): Penalties {
  const listed = (times: (units: number) => number) => {
    const columns = [];
    for (const loss of losses) {
      const count = times(unitsIn(loss.points, points));
      for (let added = 0; added < count; added++) columns.push(loss.column);
    }
    // They are added four at a time, and a column that nobody lacks fills the last four.
    while (columns.length % 4 !== 0) columns.push(OCCUPIED);
    return new Int32Array(columns);
  };
  return {
    topScore: losses.reduce((sum, loss) => sum + loss.points, 0),
    points,
    quadruple: listed(units => units >> 2),
    double: listed(units => (units >> 1) & 1),
    single: listed(units => units & 1),
  };
}

const UNIT_POINTS = [7.5, 20 / 3, 6, 5, 30 / 7, 4, 3.75, 10 / 3, 3, 2.5, 2];
/** Reading one more column takes as long as scoring the members whom this much rounding lets by. */
const POINTS_PER_COLUMN = 0.75;

/** Small units lose less to rounding, and large ones read fewer columns. */
export function penaltiesFor(scoreColumns: ScoreColumns): Penalties {
  const losses = lossesOf(scoreColumns);
  const plans = UNIT_POINTS.map(points => inUnits(losses, points));
  const worths = plans.map(({points, quadruple, double, single}) => {
    const counted = points * losses.reduce((sum, loss) => sum + unitsIn(loss.points, points), 0);
    return counted - POINTS_PER_COLUMN * (quadruple.length + double.length + single.length);
  });
  return plans[worths.indexOf(Math.max(...worths))]!;
}
