import type {Language} from '#contract/common/wording';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {accountCreated} from '../signals.ts';
import {lockMailbox} from './mailbox.ts';

export interface Identity {
  email: string;
  language: Language;
}

export function roleOf({settings}: Deps, email: string): 'member' | 'moderator' {
  return settings.moderatorEmails.includes(email) ? 'moderator' : 'member';
}

export async function ownerOf(db: Db, email: string): Promise<string | undefined> {
  const owner = db.selectFrom('users').select('id').where('email', '=', email);
  return (await owner.executeTakeFirst())?.id;
}

/** The id of the account with this proven address, which is created if there is none. */
export async function openAccount(tx: Tx, deps: Deps, identity: Identity): Promise<string> {
  const {email} = identity;
  await lockMailbox(tx, email);
  // Waits for a deletion or a change of address that is under way, and then finds nobody.
  const existing = await tx
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (existing) return existing.id;

  const now = deps.clock.now();
  const {id} = await tx
    .insertInto('users')
    .values({...identity, role: roleOf(deps, email), createdAt: now, lastActiveAt: now})
    .returning('id')
    .executeTakeFirstOrThrow();
  await deps.emit(tx, accountCreated, {userId: id, email});
  return id;
}
