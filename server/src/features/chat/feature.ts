import {sql} from 'kysely';
import {conversationChanged} from '#contract/chat/events';
import type {Db} from '../../services/database/database.ts';
import {on, type Deps, type Job} from '../../services/deps.ts';
import type {Feature} from '../../services/feature.ts';
import {tencentSettings} from '../../services/tencent/index.ts';
import {hasBlocked} from '../members/index.ts';
import {
  deviceSignedOut,
  friendshipMade,
  matchMade,
  memberBlocked,
  memberDeleting,
  memberSuspended,
  passChanged,
  profileTakenDown,
  revisionDecided,
  suspensionLifted,
} from '../signals.ts';
import {followPass, openRequest} from './acceptance.ts';
import {delivery} from './delivery/index.ts';
import {tencentJobs} from './delivery/tencent.ts';
import {messagesWrittenBy} from './exportMessages.ts';
import {tidiedBy} from './tidy.ts';

/** Whoever the member blocked hears nothing, since any event would show that they are still here. */
function tellPartners(db: Db, {events}: Deps, userId: string): Promise<void> {
  const partners = db
    .selectFrom('conversationSides')
    .select('partnerId as id')
    .where('userId', '=', userId)
    .where(({not, ref}) => not(hasBlocked(userId, ref('partnerId'))));
  return events.publishToMany(db, partners, conversationChanged, {partnerId: userId});
}

/** A job, so that a moderator's decision does not wait for a thousand partners. */
const announceProfileStatus: Job<{userId: string}> = {
  name: 'conversations.announce-standing',
  run: (deps, {userId}) => tellPartners(deps.db, deps, userId),
};

/** Runs after the deletion commits, so that two members who leave at once cannot miss each other. */
const forgetAbandoned: Job<{userId: string}> = {
  name: 'conversations.forget',
  async run({db}, {userId}) {
    await sql`
      delete from conversations where id in (
        select side.id from conversation_sides side join users on users.id = side.partner_id
        where side.user_id = ${userId} and users.status = 'deleted')`.execute(db);
  },
};

export const feature: Feature = {
  settings: [tencentSettings],
  jobs: [announceProfileStatus, forgetAbandoned, ...tencentJobs],

  reactions: [
    ...[revisionDecided, profileTakenDown, memberSuspended, suspensionLifted].map(signal =>
      on<{userId: string}>(signal, (tx, {queue}, {userId}) =>
        queue.enqueue(tx, announceProfileStatus, {userId}),
      ),
    ),
    ...[matchMade, friendshipMade].map(signal =>
      on(signal, (tx, deps, {userIds}) => openRequest(tx, deps, ...userIds)),
    ),
    on(passChanged, followPass),
    on(memberBlocked, async (tx, {events}, {ownerId, targetId}) => {
      await events.publish(tx, [ownerId], conversationChanged, {partnerId: targetId});
      // Without a conversation, the event would tell a stranger who blocked them.
      const hasConversation = await tx
        .selectFrom('conversationSides')
        .select('id')
        .where('userId', '=', targetId)
        .where('partnerId', '=', ownerId)
        .executeTakeFirst();
      if (!hasConversation) return;
      await events.publish(tx, [targetId], conversationChanged, {partnerId: ownerId});
    }),
    ...[deviceSignedOut, memberSuspended].map(signal =>
      on<{userId: string}>(signal, (tx, deps, {userId}) =>
        deps.use(delivery).disconnect(tx, userId),
      ),
    ),
    on(memberDeleting, async (tx, deps, {userId}) => {
      // Not by the job, because the member's blocks go with their account.
      await tellPartners(tx, deps, userId);
      await deps.use(delivery).forget(tx, userId);
      await deps.queue.enqueue(tx, forgetAbandoned, {userId});
    }),
  ],

  exportData: async ({db}, userId) => ({
    messages: messagesWrittenBy(db, userId),
    archivedAndMuted: await tidiedBy(db, userId),
  }),
};
