import type {WarningSign} from '#contract/moderation/views';
import {writtenIn} from '#contract/profile/content';
import type {RevisionContent} from '#contract/profile/views';
import {contactDetailsIn} from '../scams/index.ts';
import type {Deps} from '../../services/deps.ts';
import {presentPrivatePhoto, similarPhotos} from '../photos/index.ts';
import {accountsWithSameSelfie} from '../verification/index.ts';
import {MANY_RECIPIENTS, mostPasted} from './openers.ts';
import {throwawayDomainOf} from './throwaway.ts';

// These are things for a moderator to look at. Nothing follows from them by itself.

export async function signsInConduct(deps: Deps, userId: string): Promise<WarningSign[]> {
  const [matches, recipients, otherUserIds, domain] = await Promise.all([
    similarPhotos(deps.db, userId),
    mostPasted(deps.db, deps, userId),
    accountsWithSameSelfie(deps.db, userId),
    throwawayDomainOf(deps.db, userId),
  ]);
  const signs: WarningSign[] = matches.map(({photoId, otherUserId, ...photo}) => ({
    kind: 'similar_photo',
    photoId,
    otherUserId,
    otherPhoto: presentPrivatePhoto(deps, photo),
  }));
  if (recipients >= MANY_RECIPIENTS) signs.push({kind: 'pasted_opener', recipients});
  if (otherUserIds.length > 0) signs.push({kind: 'reused_selfie', otherUserIds});
  if (domain) signs.push({kind: 'throwaway_address', domain});
  return signs;
}

export function signsInProfile(content: RevisionContent): WarningSign[] {
  const found = contactDetailsIn(writtenIn(content).join('\n'));
  return found.length > 0 ? [{kind: 'contact_details', found}] : [];
}
