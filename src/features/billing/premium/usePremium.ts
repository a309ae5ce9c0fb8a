import type {EntitlementView} from '#contract/billing/views';
import {useMe} from '../../auth';

export interface Premium extends EntitlementView {
  /** Paid or on trial. It is the server's word, so a wrong clock on the phone locks nobody out. */
  isPremium: boolean;
}

export function usePremium(): Premium {
  const {entitlement} = useMe();
  return {...entitlement, isPremium: entitlement.tier !== 'free'};
}
