import type {Db} from '../../services/database/database.ts';

const BATCH = 500;

/** Only what the member wrote: their partners' words are the partners' own. */
export async function* messagesWrittenBy(db: Db, userId: string): AsyncGenerator<object[]> {
  const conversations = await db
    .selectFrom('conversationSides')
    .select(['id', 'partnerId', 'lastSeq'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  for (const {id, partnerId, lastSeq} of conversations) {
    for (let first = 1; first <= lastSeq; first += BATCH) {
      const entries = await db
        .selectFrom('messages')
        .select(['senderId', 'kind', 'text', 'dateId', 'questionId', 'sentAt'])
        .where('conversationId', '=', id)
        .where(eb => eb.between('seq', first, first + BATCH - 1))
        .orderBy('seq')
        .execute();
      // Not in the query, where the planner may read all of the member's messages for each batch.
      yield entries.flatMap(({senderId, ...entry}) =>
        senderId === userId ? {conversationId: id, recipientId: partnerId, ...entry} : [],
      );
    }
  }
}
