import type {SignedInDevice} from '#contract/account/endpoints';
import type {Language} from '#contract/common/wording';
import type {Deps} from '../../services/deps.ts';
import type {Caller} from '../../services/http/route.ts';
import {notFound} from '../../services/refusal.ts';
import {signOutSession} from './sessions.ts';

const DEVICES_SHOWN = 100;

export async function signedInDevices(
  {db}: Deps,
  {userId, sessionId}: Pick<Caller, 'userId'> & Partial<Caller>,
): Promise<SignedInDevice[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'refreshedAt'])
    .where('userId', '=', userId)
    .orderBy('refreshedAt', 'desc')
    .limit(DEVICES_SHOWN)
    .execute();
  return sessions.map(({id, deviceName, createdAt, refreshedAt}) => ({
    id,
    name: deviceName,
    signedInAt: createdAt.toISOString(),
    lastUsedAt: refreshedAt.toISOString(),
    current: id === sessionId,
  }));
}

export async function signOutDevice(deps: Deps, userId: string, sessionId: string): Promise<void> {
  if (!(await signOutSession(deps, userId, sessionId))) throw notFound();
}

export async function setDeviceLanguage(
  {db}: Deps,
  sessionId: string,
  language: Language,
): Promise<void> {
  await db.updateTable('sessions').set({language}).where('id', '=', sessionId).execute();
}
