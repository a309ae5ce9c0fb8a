import {sql, type RawBuilder} from 'kysely';

/**
 * For `id = ${anyId(ids)}`. Shown the list itself, PostgreSQL finds a plan for its exact length
 * cheaper than the prepared one, and so plans the statement again at every call.
 */
export function anyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any((select ${ids}::uuid[])::uuid[])`;
}
