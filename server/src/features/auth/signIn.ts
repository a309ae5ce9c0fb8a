import type {Language} from '#contract/common/wording';
import type {Deps} from '../../services/deps.ts';
import {openAccount} from '../users/index.ts';
import {proveAddress} from './codes.ts';
import {announceSessions, openSession, type Tokens} from './sessions.ts';

export async function signInByCode(
  deps: Deps,
  attempt: {email: string; code: string; deviceName?: string},
  {language, ip}: {language: Language; ip: string},
): Promise<Tokens> {
  await proveAddress(deps, 'signIn', attempt, ip);
  return deps.db.transaction().execute(async tx => {
    const userId = await openAccount(tx, deps, {email: attempt.email, language});
    await announceSessions(tx, deps, userId);
    return openSession(tx, deps, userId, attempt.deviceName);
  });
}
