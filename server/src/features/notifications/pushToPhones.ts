import {sql} from 'kysely';
import {DAY_MS} from '#contract/common/calendar';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {pushSender} from '../../services/firebase/index.ts';
import {sentenceIn, type Request} from './request.ts';

/** Older news is better left to mail than announced. */
const LIFETIME_MS = DAY_MS;

function devicesOf(db: Db, userId: string) {
  return db
    .selectFrom('deviceRegistrations')
    .innerJoin('users', 'users.id', 'deviceRegistrations.userId')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['pushToken', 'sessionId'])
    .select(row => row.fn.coalesce('sessions.language', 'users.language').as('language'))
    .where('users.id', '=', userId)
    .execute();
}

export async function takesPushes(db: Db, deps: Deps, userId: string): Promise<boolean> {
  return !!deps.use(pushSender) && (await devicesOf(db, userId)).length > 0;
}

/** Tries the phones that are not served yet. `failures` are worth another try. */
export async function pushToPhones(
  deps: Deps,
  {userId, aboutId, link, text, keyHash, requestedAt}: Request,
  name: string,
  servedSessions: string[],
): Promise<{reached: boolean; failures: unknown[]}> {
  const {db, clock, log} = deps;
  const send = deps.use(pushSender);
  const now = clock.now();
  const expiresAt = new Date(requestedAt + LIFETIME_MS);
  if (!send || now >= expiresAt) return {reached: false, failures: []};

  const attempts = (await devicesOf(db, userId))
    .filter(({sessionId}) => !servedSessions.includes(sessionId))
    .map(async ({pushToken, sessionId, language}) => {
      const body = sentenceIn(language, text, name);
      // Ten messages from one person are one line on the phone.
      const topic = deps.signer.sign('push-topic', JSON.stringify([link, aboutId, body]));
      const outcome = await send(
        {token: pushToken, body, data: {userId, link}, topic, expiresAt},
        now,
      );
      if (outcome.status === 'refused') log.warn({code: outcome.code}, 'push refused');
      if (outcome.status === 'dead_token') {
        await db.deleteFrom('deviceRegistrations').where('pushToken', '=', pushToken).execute();
      }
      const sent = outcome.status === 'sent';
      await db
        .updateTable('pushes')
        .set({
          servedSessions: sql`served_sessions || ${sessionId}::uuid`,
          told: sql`told or ${sent}`,
        })
        .where('userId', '=', userId)
        .where('keyHash', '=', keyHash)
        .execute();
      return sent;
    });
  const results = await Promise.allSettled(attempts);
  return {
    reached: results.some(result => result.status === 'fulfilled' && result.value),
    failures: results.flatMap((result): unknown[] =>
      result.status === 'rejected' ? [result.reason] : [],
    ),
  };
}
