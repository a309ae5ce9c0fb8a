import type {Me} from '#contract/account/me';
import {commonErrors} from '#contract/common/errors';
import type {Language} from '#contract/common/wording';
import type {Db} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {coinsOf, entitlementOf} from '../billing/index.ts';
import {loadOwnProfile} from '../profile/index.ts';

const signedOut = () => new Refusal(commonErrors.unauthorized);

/** Refuses a member who has left since their request was let in. */
export function loadAccount(
  db: Db,
  userId: string,
): Promise<Pick<Me, 'email' | 'role' | 'language'>> {
  return db
    .selectFrom('users')
    .select(['email', 'role', 'language'])
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .$narrowType<{email: string}>()
    .executeTakeFirstOrThrow(signedOut);
}

export async function loadMe(deps: Deps, userId: string): Promise<Me> {
  const {db, clock} = deps;
  const [profile, entitlement, coins] = await Promise.all([
    loadOwnProfile(db, deps, userId),
    entitlementOf(db, userId, clock.now()),
    coinsOf(db, userId),
  ]);
  // Last, so that an account that is deleted meanwhile is not shown as one without a profile.
  return {userId, ...(await loadAccount(db, userId)), profile, entitlement, coins};
}

export async function changeLanguage(
  {db}: Deps,
  userId: string,
  language: Language,
): Promise<void> {
  await db
    .updateTable('users')
    .set({language})
    .where('id', '=', userId)
    .where('status', '<>', 'deleted')
    .returning('id')
    .executeTakeFirstOrThrow(signedOut);
}
