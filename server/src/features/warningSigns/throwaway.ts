import type {Db} from '../../services/database/database.ts';

/** The listed domain of throwaway mailboxes that the member's address is at or under, if any. */
export async function throwawayDomainOf(db: Db, userId: string): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  // The list is large, and only a server that moderators use needs it.
  const {default: mailchecker} = await import('mailchecker');
  const labels = user?.email?.split('@').at(-1)?.split('.') ?? [];
  return labels
    .map((_, at) => labels.slice(at).join('.'))
    .find(domain => mailchecker.blacklist().has(domain));
}
