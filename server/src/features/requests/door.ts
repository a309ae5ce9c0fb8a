import {sql, type RawBuilder} from 'kysely';
import type {ContactLimit} from '#contract/requests/rules';
import type {Db} from '../../services/database/database.ts';
import {isMatch} from '../likes/index.ts';
import {choiceOf} from '../members/index.ts';

/** What a first message meets. Only `limit` may ever be shown to the sender. */
export interface Door {
  /** The two are a match or friends, so it is no request. */
  isOpen: boolean;
  limit: ContactLimit | null;
  /** The recipient has passed on the sender. */
  passed: boolean;
}

function areClose(one: string, other: string): RawBuilder<boolean> {
  return sql`(${isMatch(one, other)}
    or exists (select from friendships where owner_id = ${one} and target_id = ${other}))`;
}

/** The recipient's limit on first contact, if it stops this sender. */
export function contactLimitFor(
  senderId: string,
  recipientId: string,
): RawBuilder<ContactLimit | null> {
  return sql`(select first_contact from request_settings
    where user_id = ${recipientId} and not ${areClose(senderId, recipientId)}
      and (first_contact = 'matches_only' or (first_contact = 'verified_only' and not exists (
        select from profiles where profiles.user_id = ${senderId} and verified_at is not null))))`;
}

export function findDoor(db: Db, senderId: string, recipientId: string): Promise<Door> {
  return db
    .selectNoFrom([
      areClose(senderId, recipientId).as('isOpen'),
      contactLimitFor(senderId, recipientId).as('limit'),
      sql<boolean>`${choiceOf(recipientId, senderId)} is not distinct from 'passed'`.as('passed'),
    ])
    .executeTakeFirstOrThrow();
}
