import {cursorBefore, MESSAGES_PER_PAGE} from '#contract/chat/rules';
import type {Message} from '#contract/chat/views';
import type {Page} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import type {Db} from '../../services/database/database.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {presentMessage} from './present.ts';

/** Numbers have no gaps, so a page is a range of the primary key however long the history is. */
export async function loadMessages(
  db: Db,
  userId: string,
  id: string,
  {cursor, after = 0, limit = MESSAGES_PER_PAGE}: {cursor?: string; after?: number; limit?: number},
): Promise<Page<Message>> {
  if (cursor && !/^[1-9]\d{0,8}$/.test(cursor)) throw new Refusal(commonErrors.invalid_cursor);
  const conversation = await db
    .selectFrom('conversations')
    .select('lastSeq')
    .where('id', '=', id)
    .where(row => row.or([row('memberA', '=', userId), row('memberB', '=', userId)]))
    .executeTakeFirst();
  if (!conversation) throw notFound();

  const newest = Math.min(conversation.lastSeq, cursor ? Number(cursor) - 1 : Infinity);
  const oldest = Math.max(after, newest - limit) + 1;
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where('seq', '>=', oldest)
    .where('seq', '<=', newest)
    .orderBy('seq', 'desc')
    .execute();
  return {
    items: rows.map(row => presentMessage(row, userId)),
    nextCursor: oldest > after + 1 ? cursorBefore(oldest) : null,
  };
}
