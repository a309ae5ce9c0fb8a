import {randomUUID} from 'node:crypto';
import {friendshipChanged} from '#contract/friends/endpoints';
import type {Tx} from '../../services/database/database.ts';
import {eitherWay} from '../../services/database/eitherWay.ts';
import type {Deps} from '../../services/deps.ts';
import type {PushText} from '../pushTexts.ts';
import {friendshipMade, notificationRequested} from '../signals.ts';

const OWNER_AND_TARGET = ['ownerId', 'targetId'] as const;
const REQUESTER_AND_ADDRESSEE = ['requesterId', 'addresseeId'] as const;

export function notify(
  tx: Tx,
  deps: Deps,
  userId: string,
  aboutId: string,
  text: PushText,
): Promise<void> {
  return deps.emit(tx, notificationRequested, {
    userId,
    aboutId,
    text,
    kind: 'friends',
    key: `friends ${randomUUID()}`,
    link: '/friends',
  });
}

export function tellBoth(tx: Tx, {events}: Deps, one: string, other: string): Promise<void> {
  return events.publishEach(tx, friendshipChanged, [
    {to: [one], data: {userId: other}},
    {to: [other], data: {userId: one}},
  ]);
}

/** Lets the target see the owner in incognito: nobody could answer a request from thin air. */
export async function reveal(tx: Tx, ownerId: string, targetId: string): Promise<void> {
  await tx
    .insertInto('acquaintances')
    .values({ownerId, targetId, via: 'friend'})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function befriend(
  tx: Tx,
  deps: Deps,
  accepterId: string,
  requesterId: string,
): Promise<void> {
  const createdAt = deps.clock.now();
  await tx
    .updateTable('friendRequests')
    .set({open: false, declined: false})
    .where(eitherWay(REQUESTER_AND_ADDRESSEE, accepterId, requesterId))
    .execute();
  await tx
    .insertInto('friendships')
    .values([
      {ownerId: accepterId, targetId: requesterId, createdAt},
      {ownerId: requesterId, targetId: accepterId, createdAt},
    ])
    .execute();
  await reveal(tx, accepterId, requesterId);
  await deps.emit(tx, friendshipMade, {userIds: [accepterId, requesterId]});
  await tellBoth(tx, deps, accepterId, requesterId);
  await notify(tx, deps, requesterId, accepterId, 'server/friends:accepted');
}

/** Ends whatever there was between two members: their friendship, or a request either way. */
export async function part(tx: Tx, deps: Deps, one: string, other: string): Promise<void> {
  const ended = await tx
    .with('requests', db =>
      db
        .updateTable('friendRequests')
        .set({open: false})
        .where(eitherWay(REQUESTER_AND_ADDRESSEE, one, other)),
    )
    .with('friends', db =>
      db.deleteFrom('friendships').where(eitherWay(OWNER_AND_TARGET, one, other)),
    )
    .deleteFrom('acquaintances')
    .where(eitherWay(OWNER_AND_TARGET, one, other))
    .where('via', '=', 'friend')
    .returning('ownerId')
    .execute();
  // An event with nothing behind it would tell a stranger that they were blocked.
  if (ended.length > 0) await tellBoth(tx, deps, one, other);
}
