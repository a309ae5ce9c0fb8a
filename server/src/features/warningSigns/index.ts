import type {Signal} from '#contract/moderation/views';
import type {RevisionContent} from '#contract/profile/views';
import {contactDetailsIn} from '#contract/safety/contactDetails';
import type {Deps} from '../../services/deps.ts';
import {presentPhoto} from '../photos/index.ts';
import {MANY_RECIPIENTS, mostPasted} from './openers.ts';
import {similarPhotos} from './similarPhotos.ts';

/** Things for a moderator to look at. Nothing follows from them by itself. */
export async function warningSignsOf(
  deps: Deps,
  userId: string,
  profile: RevisionContent | null,
): Promise<Signal[]> {
  const [matches, recipients] = await Promise.all([
    similarPhotos(deps.db, userId),
    mostPasted(deps.db, deps, userId),
  ]);
  const written = profile
    ? [profile.displayName, profile.bio, ...profile.prompts.map(({answer}) => answer)]
    : [];
  const found = contactDetailsIn(written.join('\n'));

  const signs: Signal[] = matches.map(({photoId, otherUserId, ...photo}) => ({
    kind: 'similar_photo',
    photoId,
    otherUserId,
    otherPhoto: presentPhoto(deps, photo),
  }));
  if (recipients >= MANY_RECIPIENTS) signs.push({kind: 'pasted_opener', recipients});
  if (found.length > 0) signs.push({kind: 'contact_details', found});
  return signs;
}
