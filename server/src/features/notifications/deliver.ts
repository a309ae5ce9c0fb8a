import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {loadMemberRef} from '../members/index.ts';
import type {Notification} from '../signals.ts';
import {leaveToMail} from './mail/waitingNews.ts';
import {pushToPhones} from './pushToPhones.ts';
import {sentencesOf, type Request} from './request.ts';
import {loadSettings} from './settings.ts';

/** Runs inside the sending of every message, so all look-ups are left to the job. */
export async function requestDelivery(
  tx: Tx,
  deps: Deps,
  {key, text, values, ...notification}: Notification,
): Promise<void> {
  await deps.queue.enqueue(tx, deliver, {
    ...notification,
    text: sentencesOf({text, values}),
    keyHash: deps.signer.sign('push-key', key),
    requestId: randomUUID(),
    requestedAt: deps.clock.now().getTime(),
  });
}

/** By push, or by mail when no phone takes it. */
export const deliver: Job<Request> = {
  name: 'push.send',
  // 200 at once carry 200 a second with room to spare, and a slow answer holds up only one worker.
  workers: 4,
  batchSize: 50,

  async run(deps, request) {
    const {db} = deps;
    const {userId, aboutId, kind, mail} = request;
    const wants = await loadSettings(db, userId);
    if (!wants[kind]) return;
    const name = aboutId ? (await loadMemberRef(deps, userId, aboutId)).displayName : '';
    if (name === null) return;
    const claimed = await claim(db, request);
    if (claimed?.requestId !== request.requestId) return;

    const {reached, failures} = await pushToPhones(deps, request, name, claimed.servedSessions);
    const awaitsRetry = failures.length > 0 && mail !== 'atOnce';
    if (!reached && !awaitsRetry && wants.email && mail !== 'own') await leaveToMail(deps, request);
    if (failures.length > 0) throw failures[0];
  },
};

/** The first request for a key keeps it, through all of its own retries. Only an active member has any. */
async function claim(db: Db, {userId, keyHash, requestId, requestedAt}: Request) {
  const {rows} = await sql<{requestId: string; servedSessions: string[]}>`
    insert into pushes (user_id, key_hash, request_id, requested_at)
    select id, ${keyHash}, ${requestId}, ${new Date(requestedAt)}
    from users where id = ${userId} and status = 'active'
    on conflict (user_id, key_hash) do update set key_hash = excluded.key_hash
    returning request_id, served_sessions`.execute(db);
  return rows[0];
}
