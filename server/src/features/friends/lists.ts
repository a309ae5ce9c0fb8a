import {sql, type SelectQueryBuilder} from 'kysely';
import type {Page} from '#contract/common/endpoint';
import type {FriendList, Friendship, FriendView} from '#contract/friends/endpoints';
import type {Db} from '../../services/database/database.ts';
import {pageByTime} from '../../services/database/pageByTime.ts';
import type {Deps} from '../../services/deps.ts';
import {inTouchWith, presentMemberRef, seenMember} from '../members/index.ts';

interface Entry {
  id: string;
  at: Date;
}

function rowsOf(db: Db, userId: string, list: FriendList) {
  const open = db.selectFrom('friendRequests').where('open', '=', true);
  switch (list) {
    case 'friends':
      return db
        .selectFrom('friendships')
        .select(['targetId as id', 'createdAt as at'])
        .where('ownerId', '=', userId);
    case 'sent':
      return open.select(['addresseeId as id', 'sentAt as at']).where('requesterId', '=', userId);
    case 'received':
      return open
        .select(['requesterId as id', 'sentAt as at'])
        .where('addresseeId', '=', userId)
        .where('declined', '=', false);
  }
}

/** Leaves out whoever is out of sight, so that a suspension looks the same as a block. */
export function friendEntries(
  db: Db,
  userId: string,
  list: FriendList,
): SelectQueryBuilder<{entry: Entry}, 'entry', Entry> {
  return db
    .selectFrom(sql<Entry>`${rowsOf(db, userId, list)}`.as('entry'))
    .selectAll()
    .where(inTouchWith(userId, sql.ref('entry.id')));
}

export async function friendPage(
  deps: Deps,
  userId: string,
  list: FriendList,
  cursor?: string,
): Promise<Page<FriendView>> {
  const {items, nextCursor} = await pageByTime(
    deps,
    {list: `${list} ${userId}`, cursor},
    friendEntries(deps.db, userId, list).select(({ref}) =>
      seenMember(userId, ref('entry.id')).as('seen'),
    ),
  );
  return {
    items: items.map(({id, at, seen}) => ({
      member: presentMemberRef(deps, id, seen),
      since: at.toISOString(),
    })),
    nextCursor,
  };
}

const REQUESTS_COUNTED = 100;

export async function countFriendRequests({db}: Deps, userId: string): Promise<number> {
  return (await friendEntries(db, userId, 'received').limit(REQUESTS_COUNTED).execute()).length;
}

export async function friendshipWith(
  {db}: Deps,
  userId: string,
  otherId: string,
): Promise<Friendship> {
  const isOn = (list: FriendList) =>
    sql`exists ${friendEntries(db, userId, list).where('id', '=', otherId)}`;
  const state = sql<Friendship['state']>`case
    when ${isOn('friends')} then 'friends'
    when ${isOn('received')} then 'received'
    when ${isOn('sent')} then 'sent'
    else 'none' end`;
  return db.selectNoFrom(state.as('state')).executeTakeFirstOrThrow();
}
