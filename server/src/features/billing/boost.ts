import {coinErrors} from '#contract/billing/errors';
import {BOOST_MS} from '#contract/billing/rules';
import {later} from '../../services/clock.ts';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {stateOf} from '../members/index.ts';
import {spendCoins} from './ledger.ts';

export function boostProfile(
  deps: Deps,
  userId: string,
  clientId: string,
): Promise<{coins: number}> {
  return deps.db.transaction().execute(async tx => {
    const {coins, charged} = await spendCoins(tx, deps, {userId, reason: 'boost', clientId});
    if (!charged) return {coins};

    const now = deps.clock.now();
    const profile = await tx
      .selectFrom('profiles')
      .select(['paused', 'incognito', 'seekingGender', 'boostedUntil'])
      .select(stateOf(userId, userId).as('state'))
      .where('userId', '=', userId)
      .executeTakeFirst();
    // Withdrawing consent erases the gender sought, and with it the member's place in Discover.
    const isHidden = profile?.paused || profile?.incognito || profile?.seekingGender.length === 0;
    if (profile?.state !== 'visible' || isHidden) {
      throw new Refusal(coinErrors.profile_not_visible);
    }
    if (profile.boostedUntil && profile.boostedUntil > now)
      throw new Refusal(coinErrors.boost_active);

    await tx
      .updateTable('profiles')
      .set({boostedUntil: later(now, BOOST_MS)})
      .where('userId', '=', userId)
      .execute();
    return {coins};
  });
}
