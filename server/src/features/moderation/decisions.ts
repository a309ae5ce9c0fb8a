import {REJECTION_REASONS} from '#contract/catalogue/ids';
import {moderationErrors} from '#contract/moderation/errors';
import type {Approval, Rejection} from '#contract/moderation/queue';
import type {Reason} from '#contract/safety/reasons';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {decideCase} from './claims.ts';
import {decideProfile} from './decideProfile.ts';

function oneOf<Allowed extends Reason>(allowed: readonly Allowed[], reason?: Reason): Allowed {
  const found = allowed.find(each => each === reason);
  if (!found) throw new Refusal(moderationErrors.wrong_decision);
  return found;
}

export function approve(
  deps: Deps,
  moderatorId: string,
  id: string,
  approval: Approval,
): Promise<void> {
  return decideCase(deps, moderatorId, id, deciding => {
    switch (deciding.item.kind) {
      case 'profile':
        return decideProfile(deciding, {...approval, reason: null});
      default:
        throw new Refusal(moderationErrors.wrong_decision);
    }
  });
}

export function reject(
  deps: Deps,
  moderatorId: string,
  id: string,
  rejection: Rejection,
): Promise<void> {
  return decideCase(deps, moderatorId, id, deciding => {
    switch (deciding.item.kind) {
      case 'profile':
        return decideProfile(deciding, {
          ...rejection,
          reason: oneOf(REJECTION_REASONS, rejection.reason),
        });
      default:
        throw new Refusal(moderationErrors.wrong_decision);
    }
  });
}
