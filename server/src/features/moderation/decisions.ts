import {REJECTION_REASONS} from '#contract/catalogue/ids';
import {moderationErrors} from '#contract/moderation/errors';
import type {Approval, CaseSanction, Rejection} from '#contract/moderation/queue';
import {SELFIE_REASONS, SUSPENSION_REASONS, type Reason} from '#contract/moderation/reasons';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {audit, REPORT_KINDS, type Case} from '../cases/index.ts';
import {answerReporters} from '../reports/index.ts';
import {suspend, takeDown, type Sanction} from '../sanctions/index.ts';
import {decideSelfie} from '../verification/index.ts';
import {decideCase, type Deciding} from './claims.ts';
import {decideAppeal} from './decideAppeal.ts';
import {decideProfile} from './decideProfile.ts';
import {takeDownPhoto} from './photoTakeDown.ts';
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

async function settleReports(
  {tx, deps, item}: Deciding,
  outcome: 'upheld' | 'dismissed',
  reportsSeen?: number,
): Promise<void> {
  if (!isReport(item)) return;
  await answerReporters(tx, deps, item, {upheld: outcome === 'upheld', reportsSeen});
  await tx.updateTable('cases').set({outcome}).where('id', '=', item.id).execute();
}

export function dismiss(
  deps: Deps,
  moderatorId: string,
  id: string,
  reportsSeen?: number,
): Promise<void> {
  return decideCase(deps, moderatorId, id, async deciding => {
    const {tx, item} = deciding;
    if (!isReport(item) && item.kind !== 'signal') throw wrongDecision();
    await settleReports(deciding, 'dismissed', reportsSeen);
    await audit(tx, deps, {action: 'dismissed', moderatorId, userId: item.userId});
  });
}

function restrict(
  {tx, deps, item}: Deciding,
  act: Omit<Sanction, 'reason'>,
  {action, reason, photoId}: CaseSanction,
): Promise<boolean> {
  if (action === 'suspend')
    return suspend(tx, deps, {...act, reason: oneOf(SUSPENSION_REASONS, reason)});
  const grounds = {...act, reason: oneOf(REJECTION_REASONS, reason)};
  if (action === 'take_down') return takeDown(tx, deps, grounds);
  // It would close a profile or a selfie undecided.
  if (!photoId || !(isReport(item) || item.kind === 'signal')) throw wrongDecision();
  return takeDownPhoto(tx, deps, {...grounds, photoId});
}

export function sanction(
  deps: Deps,
  moderatorId: string,
  id: string,
  decision: CaseSanction,
): Promise<void> {
  const {reason, note, reportsSeen} = decision;
  return decideCase(deps, moderatorId, id, async deciding => {
    const {tx, item} = deciding;
    const named = item.userId ?? decision.userId;
    if (!named || item.kind === 'appeal') throw wrongDecision();
    const userId = await lockSubject(tx, {userId: named, moderatorId});
    if (!item.userId) await tx.updateTable('cases').set({userId}).where('id', '=', id).execute();
    await settleReports(deciding, 'upheld', reportsSeen);

    const cause = isReport(item) ? {afterReport: true, reportCaseId: id} : {};
    const act = {userId, moderatorId, note, ...cause};
    const changed = await restrict(deciding, act, decision);
    if (changed) return;
    // A report is rightly upheld against someone who is already restricted, or gone.
    if (!isReport(item)) throw new Refusal(moderationErrors.standing_changed);
    await audit(tx, deps, {...act, reason, action: 'report_upheld'});
  });
}
