import {UNREAD_COUNTED} from '#contract/moderationNotices/endpoints';
import type {Deps} from '../../services/deps.ts';

export async function countUnread({db}: Deps, userId: string): Promise<number> {
  const unread = await db
    .selectFrom('notices')
    .select('id')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .limit(UNREAD_COUNTED)
    .execute();
  return unread.length;
}
