import type {RejectionReason} from '#contract/catalogue/ids';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {audit} from '../cases/index.ts';
import {sendNotice, withdrawRestrictions} from '../moderationNotices/index.ts';
import {restoreProfile, takeDownProfile} from '../profile/index.ts';
import type {Act, Sanction} from './suspension.ts';

/** False if there is no profile, or it is already down. */
export async function takeDown(
  tx: Tx,
  deps: Deps,
  sanction: Sanction<RejectionReason>,
): Promise<boolean> {
  if (!(await takeDownProfile(tx, deps, sanction.userId, sanction.reason))) return false;
  await audit(tx, deps, {...sanction, action: 'taken_down'});
  await sendNotice(tx, deps, {...sanction, kind: 'taken_down'});
  return true;
}

/** False if the profile is up, or an edit of it awaits review. The caller tells the member. */
export async function restore(tx: Tx, deps: Deps, act: Act): Promise<boolean> {
  if (!(await restoreProfile(tx, deps, act.userId))) return false;
  await withdrawRestrictions(tx, deps, act.userId, ['taken_down'], 'accepted');
  await audit(tx, deps, {...act, action: 'restored'});
  return true;
}
