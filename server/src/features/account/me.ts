import type {Me} from '#contract/account/me';
import type {Language} from '#contract/common/wording';
import type {Deps} from '../../services/deps.ts';
import {coinsOf, entitlementOf} from '../billing/index.ts';
import {loadOwnProfile} from '../profile/index.ts';

export async function loadMe(deps: Deps, userId: string): Promise<Me> {
  const {db, clock} = deps;
  const [user, profile, entitlement, coins] = await Promise.all([
    db
      .selectFrom('users')
      .select(['email', 'role', 'language'])
      .where('id', '=', userId)
      .$narrowType<{email: string}>()
      .executeTakeFirstOrThrow(),
    loadOwnProfile(db, deps, userId),
    entitlementOf(db, userId, clock.now()),
    coinsOf(db, userId),
  ]);
  return {userId, ...user, profile, entitlement, coins};
}

export async function changeLanguage(
  {db}: Deps,
  userId: string,
  language: Language,
): Promise<void> {
  await db.updateTable('users').set({language}).where('id', '=', userId).execute();
}
