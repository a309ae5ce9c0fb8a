import {sql} from 'kysely';
import {commonErrors} from '#contract/common/errors';
import type {Agreement, Comparison} from '#contract/questions/views';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {loadMemberRef} from '../members/index.ts';

/**
 * Each of the member's answers beside the viewer's, if any. Of the member's row only the answer
 * is in scope, so nothing built on this can depend on what they accept or how much they care.
 */
function sideBySide(db: Db, viewerId: string, memberId: string) {
  const theirs = db
    .selectFrom('questionAnswers')
    .select(['questionId', 'answer'])
    .where('userId', '=', memberId);
  return db
    .selectFrom(theirs.as('theirs'))
    .leftJoin('questionAnswers as mine', join =>
      join.onRef('mine.questionId', '=', 'theirs.questionId').on('mine.userId', '=', viewerId),
    );
}

/** For a profile, whose own loading decides whether the viewer may see the member. */
export function countAgreement(db: Db, viewerId: string, memberId: string): Promise<Agreement> {
  return sideBySide(db, viewerId, memberId)
    .select([
      sql<number>`count(*) filter (where mine.answer = theirs.answer)::int`.as('agreed'),
      sql<number>`count(mine.answer)::int`.as('compared'),
      sql<number>`count(*) filter (where mine.answer is null)::int`.as('theirOthers'),
    ])
    .executeTakeFirstOrThrow();
}

export async function loadComparison(
  deps: Deps,
  viewerId: string,
  memberId: string,
): Promise<Comparison> {
  const {state, displayName} = await loadMemberRef(deps, viewerId, memberId);
  if (state !== 'visible' || !displayName) throw new Refusal(commonErrors.unavailable);

  const rows = await sideBySide(deps.db, viewerId, memberId)
    .select([
      'theirs.questionId',
      'mine.answer as mine',
      'theirs.answer as theirs',
      sql<boolean>`theirs.answer = any(mine.accepted)`.as('acceptable'),
    ])
    .orderBy('mine.importance', 'desc')
    .orderBy('acceptable')
    .orderBy('theirs.questionId')
    .execute();
  return {
    displayName,
    items: rows.flatMap(({mine, ...row}) => (mine ? {...row, mine} : [])),
    theirOthers: rows.filter(({mine}) => !mine).map(({questionId}) => questionId),
    nextCursor: null,
  };
}
