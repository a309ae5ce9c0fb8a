import {meChanged} from '#contract/account/me';
import {NO_CONSENTED_ANSWERS} from '#contract/profile/content';
import type {OwnProfile} from '#contract/profile/views';
import type {Deps} from '../../services/deps.ts';
import {lockMembers} from '../users/index.ts';
import {consentWithdrawn} from '../signals.ts';
import {loadOwnProfile, required} from './ownProfile.ts';

/** Seeking no gender, the member fits nobody in Discover or Search until they consent again. */
export function eraseConsentedData(deps: Deps, userId: string): Promise<OwnProfile> {
  return deps.db.transaction().execute(async tx => {
    await lockMembers(tx, userId);
    await tx
      .updateTable('profileRevisions')
      .set(NO_CONSENTED_ANSWERS)
      .where('userId', '=', userId)
      .execute();
    await tx
      .updateTable('profiles')
      .set({seekingGender: [], consentedAt: null})
      .where('userId', '=', userId)
      .execute();

    await deps.emit(tx, consentWithdrawn, {userId});
    await deps.events.publish(tx, [userId], meChanged, {});
    return required(await loadOwnProfile(tx, deps, userId));
  });
}
