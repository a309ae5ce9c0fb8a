import {sql, type RawBuilder} from 'kysely';
import {choiceOf, type Id} from '../members/index.ts';

export function isMatch(oneId: Id, otherId: Id): RawBuilder<boolean> {
  return sql`(${choiceOf(oneId, otherId)} is not distinct from 'matched')`;
}
