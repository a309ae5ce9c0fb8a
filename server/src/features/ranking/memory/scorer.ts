import {SCORED_VIEWS, scoreOf, type Tastes} from '#contract/members/score';
import {doesNotOppose, hasInterest, hasInterestAmongFew, hasTrait, holdsValue} from './columns.ts';
import type {ColumnTable} from './columnTable.ts';
import {traitOf} from './traits.ts';

/** The columns that a viewer's score depends on. */
export interface ScoreColumns {
  values: Int32Array;
  interests: Int32Array;
  interestsAmongFew: Int32Array;
  goal: number;
  /** For each view that the viewer answered: the same answer, no answer, and either. */
  sameViews: Int32Array;
  openViews: Int32Array;
  unopposedViews: Int32Array;
}

export function scoreColumnsOf(viewer: Tastes): ScoreColumns {
  const answered = SCORED_VIEWS.filter(view => viewer[view] !== null);
  const answers = answered.map(view => traitOf(view, viewer[view]));
  return {
    values: new Int32Array(viewer.values.map(holdsValue)),
    interests: new Int32Array(viewer.interests.map(hasInterest)),
    interestsAmongFew: new Int32Array(viewer.interests.map(hasInterestAmongFew)),
    goal: hasTrait(traitOf('goal', viewer.goal)),
    sameViews: new Int32Array(answers.map(hasTrait)),
    openViews: new Int32Array(answered.map(view => hasTrait(traitOf(view, null)))),
    unopposedViews: new Int32Array(answers.map(doesNotOppose)),
  };
}

function columnsHolding(bits: Int32Array, row: number, columns: Int32Array): number {
  let count = 0;
  for (let place = 0; place < columns.length; place++) {
    count += (bits[columns[place]! + (row >> 5)]! >>> row) & 1;
  }
  return count;
}

export function scoreAt(table: ColumnTable, row: number, scoreColumns: ScoreColumns): number {
  const {bits} = table;
  const {values, interests, goal, sameViews, openViews} = scoreColumns;
  const sharedValues = columnsHolding(bits, row, values);
  const sharedInterests = columnsHolding(bits, row, interests);
  return scoreOf({
    sharedValues,
    unionOfValues: values.length + table.valueCounts[row]! - sharedValues,
    sharedInterests,
    unionOfInterests: interests.length + table.interestCounts[row]! - sharedInterests,
    sameGoal: table.has(row, goal),
    matchedViews: columnsHolding(bits, row, sameViews),
    viewsBothAnswered: openViews.length - columnsHolding(bits, row, openViews),
  });
}
