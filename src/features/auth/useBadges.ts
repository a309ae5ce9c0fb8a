import {getBadges} from '#contract/account/me';
import type {OutputOf} from '#contract/common/endpoint';
import {useQuery, type Query} from '../../hooks';

/** One small answer for every badge, so that none reads a list. */
export function useBadges(): Query<OutputOf<typeof getBadges>> {
  return useQuery(getBadges, {}, {keep: 1, reuse: true});
}
