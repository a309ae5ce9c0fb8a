import type {Language} from '#contract/common/wording';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {accountCreated} from '../signals.ts';

export interface Identity {
  email: string;
  language: Language;
  authSubject?: string;
}

export function roleOf({settings}: Deps, email: string): 'member' | 'moderator' {
  return settings.moderatorEmails.includes(email) ? 'moderator' : 'member';
}

/** The id of the account with this proven address, which is created if there is none. */
export async function openAccount(tx: Tx, deps: Deps, identity: Identity): Promise<string> {
  const {email} = identity;
  const now = deps.clock.now();
  const created = await tx
    .insertInto('users')
    .values({...identity, role: roleOf(deps, email), createdAt: now, lastActiveAt: now})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) {
    await deps.emit(tx, accountCreated, {userId: created.id, email});
    return created.id;
  }
  const existing = await tx
    .updateTable('users')
    .set(identity)
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow();
  return existing.id;
}
