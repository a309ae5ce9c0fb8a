import {sql} from 'kysely';
import {anyId} from '../../services/database/anyId.ts';
import type {Tx} from '../../services/database/database.ts';

/**
 * Makes other use cases that lock any of these members wait until this transaction ends.
 * Lock everyone in one call: it takes them in a fixed order, which rules out deadlock.
 */
export async function lockMembers(tx: Tx, ...userIds: string[]): Promise<void> {
  const lock = sql`select 1 from users where id = ${anyId(userIds)} order by id for no key update`;
  await lock.execute(tx);
}
