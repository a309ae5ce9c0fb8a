import {sql} from 'kysely';
import type {Tx} from '../../services/database/database.ts';

/**
 * Where mail to an address arrives, whatever `+tag` (or, at Gmail, dots) it is written with.
 * The database's `mailbox_of` gives the same answer, for its index of accounts.
 */
export function mailboxOf(email: string): string {
  const at = email.lastIndexOf('@');
  const name = email.slice(0, at).replace(/\+.*/, '');
  const domain = email.slice(at + 1).replace(/^googlemail\.com$/, 'gmail.com');
  return `${domain === 'gmail.com' ? name.replaceAll('.', '') : name}@${domain}`;
}

/** An address that nobody has yet has no row to lock. Take this before locking any member. */
export async function lockMailbox(tx: Tx, email: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${mailboxOf(email)}, 0))`.execute(tx);
}
