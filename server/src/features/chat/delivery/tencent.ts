import {commonErrors} from '#contract/common/errors';
import type {Deps, Job, Provider} from '../../../services/deps.ts';
import {Refusal} from '../../../services/refusal.ts';
import {
  createTencentClient,
  isUnknownAccount,
  tencentSettings,
  type TencentClient,
} from '../../../services/tencent/index.ts';
import type {Delivery} from './port.ts';
import {socketDelivery} from './socket.ts';

/** Null also for a job that was queued before Tencent was switched off, which then does nothing. */
export const tencentClient: Provider<TencentClient | null> = deps => {
  const settings = deps.use(tencentSettings);
  return (
    settings &&
    createTencentClient({
      origin: settings.TENCENT_URL,
      sdkAppId: settings.TENCENT_SDK_APP_ID,
      secretKey: settings.TENCENT_SECRET_KEY,
      adminId: settings.TENCENT_ADMIN,
    })
  );
};

/** Imports those who are not there yet. False if one of them is suspended or has left. */
async function admit({db}: Deps, client: TencentClient, userIds: string[]): Promise<boolean> {
  const members = await db
    .selectFrom('users')
    .leftJoin('tencentAccounts', 'userId', 'users.id')
    .select(['id', 'userId as admitted'])
    .where('id', 'in', userIds)
    .where('status', '=', 'active')
    .execute();
  if (members.length < userIds.length) return false;

  for (const {id} of members.filter(member => !member.admitted)) {
    await client.admit(id);
    await db
      .insertInto('tencentAccounts')
      .values({userId: id})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return true;
}

const relay: Job<{conversationId: string; seq: number}> = {
  name: 'tencent.relay',
  options: {retryDelay: 1, retryDelayMax: 60, retryLimit: 1440},
  async run(deps, {conversationId, seq}) {
    const client = deps.use(tencentClient);
    const message = await deps.db
      .selectFrom('messages')
      .innerJoin('conversationSides as side', join =>
        join.onRef('side.id', '=', 'conversationId').onRef('side.userId', '=', 'senderId'),
      )
      .selectAll('messages')
      .select('partnerId as recipientId')
      .where('conversationId', '=', conversationId)
      .where('seq', '=', seq)
      .executeTakeFirst();
    if (!client || !message) return;
    const members = [message.senderId, message.recipientId];
    if (!(await admit(deps, client, members))) return;

    try {
      await client.send(message);
    } catch (error) {
      // An account was removed on Tencent's side, so the next attempt imports both again.
      if (isUnknownAccount(error)) {
        await deps.db.deleteFrom('tencentAccounts').where('userId', 'in', members).execute();
      }
      throw error;
    }
  },
};

const kick: Job<{userId: string}> = {
  name: 'tencent.kick',
  run: async (deps, {userId}) => deps.use(tencentClient)?.kick(userId),
};

const remove: Job<{userId: string}> = {
  name: 'tencent.remove',
  async run(deps, {userId}) {
    // Deletion can be disallowed in the console, and the member must be cut off even then.
    await deps.use(tencentClient)?.kick(userId);
    await deps.use(tencentClient)?.remove(userId);
  },
};

export const tencentJobs: Job[] = [relay, kick, remove];

export function tencentDelivery(deps: Deps, client: TencentClient): Delivery {
  const {queue, log} = deps;
  return {
    // Our socket tells of it too, since no server can know whether Tencent reaches a given app.
    async dispatch(tx, message, recipientId) {
      const {conversationId, seq} = message;
      await socketDelivery(deps).dispatch(tx, message, recipientId);
      await queue.enqueue(tx, relay, {conversationId, seq});
    },
    disconnect: (tx, userId) => queue.enqueue(tx, kick, {userId}),
    forget: (tx, userId) => queue.enqueue(tx, remove, {userId}),

    // No login is handed out before the account is muted.
    async describe(userId) {
      const admitted = await admit(deps, client, [userId]).catch((err: unknown) => {
        log.warn({err}, 'Tencent Cloud Chat did not admit a member');
        return false;
      });
      if (!admitted) throw new Refusal(commonErrors.service_unavailable);
      return {tencent: client.loginFor(userId)};
    },
  };
}
