import {sql, type RawBuilder} from 'kysely';

/** Matches the rows that join two members, whichever of them stands in which column. */
export function eitherWay(
  [left, right]: readonly [string, string],
  one: string,
  other: string,
): RawBuilder<boolean> {
  return sql`(${sql.ref(left)}, ${sql.ref(right)}) in ((${one}::uuid, ${other}::uuid), (${other}::uuid, ${one}::uuid))`;
}
