import {sessionEnded} from '#contract/account/me';
import {DAY_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {ownWrite} from '#contract/socket/frames';
import {later} from '../../services/clock.ts';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {deviceSignedOut} from '../signals.ts';
import {issueAccessToken} from './accessToken.ts';

/** A session that has not been used for this long ends. */
export const SESSION_IDLE_MS = 90 * DAY_MS;

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
  signOutToken: string;
}

/** Signing in and out name no caller, so nothing else tells the member's other devices. */
export async function announceSessions(db: Db, {events}: Deps, userId: string): Promise<void> {
  await events.publish(db, [userId], {...ownWrite, changes: ['sessions']}, {});
}

export async function openSession(
  db: Db,
  deps: Deps,
  userId: string,
  deviceName?: string,
): Promise<Tokens> {
  const now = deps.clock.now();
  const session = await db
    .insertInto('sessions')
    .values({userId, deviceName: deviceName || null, createdAt: now, refreshedAt: now})
    .returning(['id', 'userId', 'generation'])
    .executeTakeFirstOrThrow();
  return tokensFor(deps, session);
}

/**
 * Rotates the refresh token. The one just before the newest still yields the newest, so a lost
 * response signs nobody out. An older one means that a copy is in use, and ends the session.
 */
export async function refreshSession(deps: Deps, refreshToken: string): Promise<Tokens> {
  const [id = '', given = '', signature = ''] = refreshToken.split('.');
  if (!deps.signer.verify('refresh-token', `${id}.${given}`, signature)) {
    throw new Refusal(commonErrors.unauthorized);
  }
  const generation = Number(given);
  const now = deps.clock.now();
  const session = await deps.db
    .updateTable('sessions')
    .set(row => ({
      generation: row.fn('greatest', ['generation', row.val(generation + 1)]),
      refreshedAt: now,
    }))
    .where('id', '=', id)
    .where('refreshedAt', '>', later(now, -SESSION_IDLE_MS))
    .returning(['id', 'userId', 'generation'])
    .executeTakeFirst();

  if (session?.generation === generation + 1) return tokensFor(deps, session);
  if (session) await signOutSession(deps, session.userId, id);
  throw new Refusal(commonErrors.unauthorized);
}

/** Does nothing for a session that has ended already, so a device may try until it is answered. */
export async function signOutByToken(deps: Deps, signOutToken: string): Promise<void> {
  const [id = '', signature = ''] = signOutToken.split('.');
  if (!deps.signer.verify('sign-out-token', id, signature)) return;
  const session = await deps.db
    .selectFrom('sessions')
    .select('userId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (session) await signOutSession(deps, session.userId, id);
}

/** Tells whether the member had such a session. */
export function signOutSession(deps: Deps, userId: string, sessionId: string): Promise<boolean> {
  return deps.db.transaction().execute(async tx => {
    const {numDeletedRows} = await tx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '=', sessionId)
      .executeTakeFirst();
    const ended = numDeletedRows > 0n;
    await deps.events.publish(tx, [userId], sessionEnded, {sessionId, reason: 'signed_out'});
    if (!ended) return false;
    await announceSessions(tx, deps, userId);
    await deps.emit(tx, deviceSignedOut, {userId});
    return true;
  });
}

export async function endAllSessions(
  db: Db,
  {events}: Deps,
  userId: string,
  reason: 'suspended' | 'deleted',
): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await events.publish(db, [userId], sessionEnded, {sessionId: null, reason});
}

export function refreshTokenNamed({signer}: Deps, name: string): string {
  return `${name}.${signer.sign('refresh-token', name)}`;
}

async function tokensFor(
  deps: Deps,
  {id, userId, generation}: {id: string; userId: string; generation: number},
): Promise<Tokens> {
  return {
    userId,
    accessToken: await issueAccessToken(deps, userId, id),
    refreshToken: refreshTokenNamed(deps, `${id}.${generation}`),
    signOutToken: `${id}.${deps.signer.sign('sign-out-token', id)}`,
  };
}
