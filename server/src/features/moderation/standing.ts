import {moderationErrors} from '#contract/moderation/errors';
import type {Tx} from '../../services/database/database.ts';
import type {Deps} from '../../services/deps.ts';
import {notFound, Refusal} from '../../services/refusal.ts';
import {sendNotice} from '../moderationNotices/index.ts';
import {currentAccountSql, lift, restore, suspend, takeDown, type Act} from '../sanctions/index.ts';
import {restorePhoto, takeDownPhoto} from './photoTakeDown.ts';

/** Locks the account that the member uses now, which a moderator's own never is. */
export async function lockSubject(tx: Tx, {userId, moderatorId}: Act): Promise<string> {
  const {id} = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', currentAccountSql(userId))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (id === moderatorId) throw new Refusal(moderationErrors.own_case);
  return id;
}

function changeStanding<Change extends Act>(
  change: (tx: Tx, deps: Deps, act: Change) => Promise<boolean>,
  announcement?: 'suspension_lifted' | 'profile_restored' | 'photo_restored',
) {
  return (deps: Deps, act: Change): Promise<void> =>
    deps.db.transaction().execute(async tx => {
      const userId = await lockSubject(tx, act);
      if (!(await change(tx, deps, {...act, userId})))
        throw new Refusal(moderationErrors.standing_changed);
      if (announcement) await sendNotice(tx, deps, {userId, kind: announcement});
    });
}

export const suspendAccount = changeStanding(suspend);
export const liftAccount = changeStanding(lift, 'suspension_lifted');
export const takeDownAccount = changeStanding(takeDown);
export const restoreAccount = changeStanding(restore, 'profile_restored');
export const takeDownAccountPhoto = changeStanding(takeDownPhoto);
export const restoreAccountPhoto = changeStanding(restorePhoto, 'photo_restored');
