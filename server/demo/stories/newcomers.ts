import {DAY_MS, HOUR_MS} from '#contract/common/calendar';
import {discover} from '#contract/discovery/endpoints';
import {later} from '../../src/services/clock.ts';
import type {Story} from '../cast.ts';

/** Someone near the top of Ola's Discover, and of Jan's, has arrived since their last visit. */
export const story: Story = async ({deps: {db, clock}, ola, jan}) => {
  for (const persona of [ola, jan]) {
    const newcomer = (await persona.call(discover, {query: {}})).items[3];
    if (!newcomer) continue;
    await db
      .updateTable('profiles')
      .set({firstApprovedAt: later(clock.now(), -HOUR_MS)})
      .where('userId', '=', newcomer.userId)
      .execute();
    await db
      .updateTable('users')
      .set({previousVisitAt: later(clock.now(), -DAY_MS)})
      .where('id', '=', persona.id)
      .execute();
  }
};
