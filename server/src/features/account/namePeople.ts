import {sql} from 'kysely';
import {id as uuid} from '#contract/common/schemas';
import {anyId} from '../../services/database/anyId.ts';
import type {Db} from '../../services/database/database.ts';
import {seenMember} from '../members/index.ts';

function isId(field: [string, unknown]): field is [string, string] {
  const [key, value] = field;
  return key.endsWith('Id') && uuid.safeParse(value).success;
}

function fieldsOf(row: unknown): [string, unknown][] {
  return row instanceof Object ? Object.entries(row) : [];
}

/**
 * Beside each field such as `partnerId` that holds a member's id, puts `partnerName` and
 * `partnerState`. The name is null where the viewer may not see it, and the state says why.
 */
export async function namePeople(db: Db, viewerId: string, rows: unknown[]): Promise<unknown[]> {
  const ids = new Set(rows.flatMap(fieldsOf).flatMap(field => (isId(field) ? field[1] : [])));
  if (ids.size === 0) return rows;
  const members = await db
    .selectFrom('users as named')
    .select(({ref}) => [
      'id',
      // As in the viewer's own list of blocked members.
      seenMember(viewerId, ref('named.id'), {despiteOwnBlock: true}).as('seen'),
    ])
    .where(sql<boolean>`id = ${anyId([...ids])}`)
    .execute();
  const seenAs = new Map(members.map(({id, seen}) => [id, seen]));

  function withName(field: [string, unknown]): [string, unknown][] {
    const seen = isId(field) && seenAs.get(field[1]);
    if (!seen) return [field];
    const role = field[0].replace(/Id$/, '');
    return [
      field,
      [`${role}Name`, seen.state === 'visible' ? seen.displayName : null],
      [`${role}State`, seen.state],
    ];
  }
  return rows.map(row => {
    const fields = fieldsOf(row);
    return fields.some(isId) ? Object.fromEntries(fields.flatMap(withName)) : row;
  });
}
