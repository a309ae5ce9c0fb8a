import {sql} from 'kysely';
import {HOUR_MS} from '#contract/common/calendar';
import type {Access} from '#contract/common/endpoint';
import {commonErrors} from '#contract/common/errors';
import type {Deps} from '../../services/deps.ts';
import type {Caller} from '../../services/http/route.ts';
import {Refusal} from '../../services/refusal.ts';
import {readAccessToken} from './accessToken.ts';

interface CallerRow {
  role: Caller['role'];
  status: 'active' | 'suspended' | 'deleted';
  lastActiveAt: Date;
  signedIn: boolean;
  hasProfile: boolean;
}

/** Asks the database every time, so that signing out or a suspension takes effect at once. */
export async function authenticate(
  deps: Deps,
  token: string,
  access: Exclude<Access, 'public'>,
): Promise<Caller> {
  const claims = await readAccessToken(deps, token);
  if (!claims) throw new Refusal(commonErrors.unauthorized);

  const {rows} = await sql<CallerRow>`
    select role, status, last_active_at,
      exists (select from sessions where id = ${claims.sessionId}) as signed_in,
      exists (select from profiles where user_id = users.id) as has_profile
    from users where id = ${claims.userId}`.execute(deps.db);
  const [user] = rows;

  if (user?.status === 'suspended' && access !== 'anyAccount')
    throw new Refusal(commonErrors.suspended);
  if (!user?.signedIn) throw new Refusal(commonErrors.unauthorized);
  if (access === 'moderator' && user.role !== 'moderator')
    throw new Refusal(commonErrors.forbidden);
  if (access === 'member' && !user.hasProfile) throw new Refusal(commonErrors.profile_required);

  await noteActivity(deps, claims.userId, user.lastActiveAt);
  return {...claims, role: user.role};
}

/** At most one write in each hour of the clock, which is enough to get the day right. */
async function noteActivity({db, clock}: Deps, userId: string, lastActiveAt: Date): Promise<void> {
  const now = clock.now();
  const hourOf = (moment: Date) => Math.floor(moment.getTime() / HOUR_MS);
  if (hourOf(now) <= hourOf(lastActiveAt)) return;
  // A visit goes on until an hour of the clock passes without a request.
  const previousVisitAt = hourOf(now) > hourOf(lastActiveAt) + 1 ? lastActiveAt : undefined;
  await db
    .updateTable('users')
    .set({lastActiveAt: now, previousVisitAt})
    .where('id', '=', userId)
    .execute();
}
