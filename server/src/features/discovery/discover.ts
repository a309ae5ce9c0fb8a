import type {OutputOf} from '#contract/common/endpoint';
import type {
  discover,
  DiscoverOrder,
  EmptyDiscover,
  findFriends,
} from '#contract/discovery/endpoints';
import {AGE} from '#contract/profile/limits';
import type {Deps} from '../../services/deps.ts';
import {
  count,
  discoverCriteria,
  friendCriteria,
  liveIndex,
  openDiscover,
  todayAt,
  withAcquaintances,
  type AcquaintedViewer,
  type MemberIndex,
  type Viewer,
} from '../ranking/index.ts';
import {cardPage, type CardList} from './cardPage.ts';
import {mostFruitful} from './mostFruitful.ts';

const LIFTED = {
  distance: {maxDistanceKm: null, ownCountryOnly: false},
  age: {ageMin: AGE.min, ageMax: AGE.max},
  deal_breakers: {dealBreakers: {}},
};

/** Only the viewer's own settings are tried. Other members' preferences are never explained. */
function whatWouldWiden(
  index: MemberIndex,
  viewer: AcquaintedViewer,
  today: number,
): EmptyDiscover {
  const criteriaWith = (settings: Partial<Viewer>) =>
    discoverCriteria({...viewer, ...settings}, today);
  const listed = count(index, viewer, criteriaWith({}));
  const countWith = (settings: Partial<Viewer>) =>
    count(index, viewer, criteriaWith(settings)) - listed;
  const withAll = countWith({...LIFTED.distance, ...LIFTED.age, ...LIFTED.deal_breakers});
  if (withAll === 0) return {reason: 'nobody_yet', count: 0};

  const reasons = Object.keys(LIFTED) as (keyof typeof LIFTED)[];
  const single = mostFruitful(reasons.map(reason => ({reason, count: countWith(LIFTED[reason])})));
  return single ?? {reason: 'several', count: withAll};
}

export async function discoverMembers(
  deps: Deps,
  userId: string,
  {order = 'best', cursor}: {order?: DiscoverOrder; cursor?: string},
): Promise<OutputOf<typeof discover>> {
  const {index, viewer} = await openDiscover(deps, userId);
  const criteria = (today: number) => discoverCriteria(viewer, today);
  const list: CardList = {name: 'discover', order, withBoosts: true, criteria};
  const page = await cardPage(deps, {index, viewer}, list, cursor);
  if (page.nextCursor) return {...page, empty: null, end: null};
  const acquainted = await withAcquaintances(deps.db, viewer);
  const end = whatWouldWiden(index, acquainted, todayAt(deps.clock.now()));
  return {...page, empty: cursor || page.items.length > 0 ? null : end, end};
}

export async function discoverFriends(
  deps: Deps,
  userId: string,
  cursor: string | undefined,
): Promise<OutputOf<typeof findFriends>> {
  const opened = await deps.use(liveIndex).openFor(userId);
  const criteria = (today: number) => friendCriteria(opened.viewer, today);
  const list: CardList = {name: 'friends', order: 'best', withBoosts: false, criteria};
  const page = await cardPage(deps, opened, list, cursor);
  if (cursor || page.items.length > 0) return page;
  const viewer = await withAcquaintances(deps.db, opened.viewer);
  const anywhere = friendCriteria({...viewer, ...LIFTED.distance}, todayAt(deps.clock.now()));
  return {...page, fartherAway: count(opened.index, viewer, anywhere)};
}
