import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {DAY_MS} from '#contract/common/calendar';
import {LANGUAGES, type Language} from '#contract/common/wording';
import type {Db, Tx} from '../../services/database/database.ts';
import type {Deps, Job} from '../../services/deps.ts';
import {pushSender} from '../../services/firebase/index.ts';
import {say} from '../../services/say.ts';
import {loadMemberRef} from '../members/index.ts';
import type {Notification} from '../signals.ts';
import {loadSettings} from './settings.ts';

/** Older news is better found in the app than announced. */
const LIFETIME_MS = DAY_MS;
/** Stands for a member's name until the push is sent. */
const NAME = '{name}';

interface PushRequest extends Omit<Notification, 'key' | 'text' | 'values'> {
  /** Worded when queued, since a later release may run the job. */
  text: Record<Language, string>;
  keyHash: string;
  requestId: string;
  requestedAt: number;
}

/** Runs inside the sending of every message, so all look-ups are left to the job. */
export async function requestPush(
  tx: Tx,
  deps: Deps,
  {key, text, values, ...notification}: Notification,
): Promise<void> {
  if (!deps.use(pushSender)) return;
  await deps.queue.enqueue(tx, sendPush, {
    ...notification,
    text: Object.fromEntries(
      LANGUAGES.map(language => [
        language,
        say(text, language, {...values?.(language), name: NAME}),
      ]),
    ) as PushRequest['text'],
    keyHash: deps.signer.sign('push-key', key),
    requestId: randomUUID(),
    requestedAt: deps.clock.now().getTime(),
  });
}

export const sendPush: Job<PushRequest> = {
  name: 'push.send',

  async run(deps, request) {
    const {db, clock, log} = deps;
    const {userId, kind, link, keyHash} = request;
    const send = deps.use(pushSender);
    const now = clock.now();
    const expiresAt = new Date(request.requestedAt + LIFETIME_MS);
    if (!send || now >= expiresAt) return;

    const devices = await devicesOf(db, userId);
    if (!devices[0] || !(await loadSettings(db, userId))[kind]) return;
    const sentences = await sentencesOf(deps, request);
    if (!sentences) return;
    const {requestId, servedSessions} = await claim(db, request);
    if (requestId !== request.requestId) return;

    const attempts = devices
      .filter(({sessionId}) => !servedSessions.includes(sessionId))
      .map(async ({pushToken, sessionId, language}) => {
        const body = sentences(language);
        // Ten messages from one person are one line on the phone.
        const topic = deps.signer.sign('push-topic', JSON.stringify([link, request.aboutId, body]));
        const outcome = await send(
          {token: pushToken, body, data: {userId, link}, topic, expiresAt},
          now,
        );
        if (outcome.status === 'refused') log.warn({code: outcome.code}, 'push refused');
        if (outcome.status === 'dead_token') {
          await db.deleteFrom('deviceRegistrations').where('pushToken', '=', pushToken).execute();
        }
        await db
          .updateTable('pushes')
          .set({servedSessions: sql`served_sessions || ${sessionId}::uuid`})
          .where('userId', '=', userId)
          .where('keyHash', '=', keyHash)
          .execute();
      });
    // Every phone's result is recorded before a failure brings the job back for the others.
    await Promise.allSettled(attempts);
    await Promise.all(attempts);
  },
};

function devicesOf(db: Db, userId: string) {
  return db
    .selectFrom('deviceRegistrations')
    .innerJoin('users', 'users.id', 'deviceRegistrations.userId')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['pushToken', 'sessionId'])
    .select(row => row.fn.coalesce('sessions.language', 'users.language').as('language'))
    .where('users.id', '=', userId)
    .where('status', '=', 'active')
    .execute();
}

/** Null when it is about someone whom the recipient may not see. */
async function sentencesOf(
  deps: Deps,
  {userId, aboutId, text}: PushRequest,
): Promise<((language: Language) => string) | null> {
  if (!aboutId) return language => text[language];
  const {displayName} = await loadMemberRef(deps, userId, aboutId);
  if (displayName === null) return null;
  return language => text[language].replaceAll(NAME, () => displayName);
}

/** The first request for a key keeps it, through all of its own retries. */
function claim(db: Db, {userId, keyHash, requestId, requestedAt}: PushRequest) {
  return db
    .insertInto('pushes')
    .values({userId, keyHash, requestId, requestedAt: new Date(requestedAt)})
    .onConflict(conflict => conflict.columns(['userId', 'keyHash']).doUpdateSet({keyHash}))
    .returning(['requestId', 'servedSessions'])
    .executeTakeFirstOrThrow();
}
