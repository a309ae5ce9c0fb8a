import {REJECTION_REASONS} from '#contract/catalogue/ids';
import {moderationErrors} from '#contract/moderation/errors';
import type {Approval, CaseSanction, Rejection} from '#contract/moderation/queue';
import {SELFIE_REASONS, SUSPENSION_REASONS, type Reason} from '#contract/moderation/reasons';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {audit, REPORT_KINDS, type Case} from '../cases/index.ts';
import {answerReporters} from '../reports/index.ts';
import {suspend, takeDown} from '../sanctions/index.ts';
import {decideSelfie} from '../verification/index.ts';
import {decideCase} from './claims.ts';
import {decideAppeal} from './decideAppeal.ts';
import {decideProfile} from './decideProfile.ts';
import {lockSubject} from './standing.ts';

const wrongDecision = () => new Refusal(moderationErrors.wrong_decision);
const isReport = ({kind}: Case) => REPORT_KINDS.some(each => each === kind);

function oneOf<Allowed extends Reason>(allowed: readonly Allowed[], reason?: Reason): Allowed {
  const found = allowed.find(each => each === reason);
  if (!found) throw wrongDecision();
  return found;
}

export function approve(
  deps: Deps,
  moderatorId: string,
  id: string,
  approval: Approval,
): Promise<void> {
  return decideCase(deps, moderatorId, id, deciding => {
    const {tx, item} = deciding;
    switch (item.kind) {
      case 'profile':
        return decideProfile(deciding, {...approval, reason: null});
      case 'verification':
        return decideSelfie(tx, deps, {userId: item.userId!, moderatorId});
      case 'appeal':
        return decideAppeal(deciding, 'accepted');
      default:
        throw wrongDecision();
    }
  });
}

export function reject(
  deps: Deps,
  moderatorId: string,
  id: string,
  rejection: Rejection,
): Promise<void> {
  const {reason, note} = rejection;
  return decideCase(deps, moderatorId, id, deciding => {
    const {tx, item} = deciding;
    switch (item.kind) {
      case 'profile':
        return decideProfile(deciding, {...rejection, reason: oneOf(REJECTION_REASONS, reason)});
      case 'verification':
        return decideSelfie(tx, deps, {
          userId: item.userId!,
          moderatorId,
          reason: oneOf(SELFIE_REASONS, reason),
          note,
        });
      case 'appeal':
        return decideAppeal(deciding, 'refused', note);
      default:
        throw wrongDecision();
    }
  });
}

export function dismiss(
  deps: Deps,
  moderatorId: string,
  id: string,
  reportsSeen?: number,
): Promise<void> {
  return decideCase(deps, moderatorId, id, async ({tx, item}) => {
    if (!isReport(item) && item.kind !== 'signal') throw wrongDecision();
    await answerReporters(tx, deps, item, {upheld: false, reportsSeen});
    await audit(tx, deps, {action: 'dismissed', moderatorId, userId: item.userId});
  });
}

export function sanction(
  deps: Deps,
  moderatorId: string,
  id: string,
  decision: CaseSanction,
): Promise<void> {
  const {action, reason, note, reportsSeen} = decision;
  return decideCase(deps, moderatorId, id, async ({tx, item}) => {
    const named = item.userId ?? decision.userId;
    if (!named || item.kind === 'appeal') throw wrongDecision();
    const userId = await lockSubject(tx, {userId: named, moderatorId});
    if (!item.userId) await tx.updateTable('cases').set({userId}).where('id', '=', id).execute();
    await answerReporters(tx, deps, item, {upheld: true, reportsSeen});

    const act = {userId, moderatorId, note, afterReport: isReport(item)};
    const changed =
      action === 'suspend'
        ? await suspend(tx, deps, {...act, reason: oneOf(SUSPENSION_REASONS, reason)})
        : await takeDown(tx, deps, {...act, reason: oneOf(REJECTION_REASONS, reason)});
    if (changed) return;
    // A report is rightly upheld against someone who is already restricted, or gone.
    if (!isReport(item)) throw new Refusal(moderationErrors.standing_changed);
    await audit(tx, deps, {...act, reason, action: 'report_upheld'});
  });
}
