import {commonErrors} from '#contract/common/errors';
import type {MemberDetail} from '#contract/members/endpoints';
import {overlapOf, scorePartsOf, sharedItems} from '#contract/members/score';
import {withCaptions} from '#contract/profile/content';
import {publicContent} from '#contract/profile/views';
import type {Deps} from '../../services/deps.ts';
import {Refusal} from '../../services/refusal.ts';
import {loadCards, loadViewer} from '../members/index.ts';
import {presentPhoto} from '../photos/index.ts';
import {findProfile} from './ownProfile.ts';

export async function loadMemberDetail(
  deps: Deps,
  viewerId: string,
  userId: string,
): Promise<MemberDetail> {
  const {db} = deps;
  const [viewer, profile] = await Promise.all([loadViewer(db, viewerId), findProfile(db, userId)]);
  // The card is what decides whether this viewer may see the member at all.
  const [card] = await loadCards(db, deps, viewer, [userId]);
  if (!card || !profile?.approved) throw new Refusal(commonErrors.unavailable);

  const content = publicContent.parse(profile.approved);
  return {
    ...card,
    ...content,
    photos: withCaptions(
      profile.photos.filter(photo => photo.shown).map(photo => presentPhoto(deps, photo)),
      profile.approved.captions,
    ),
    sharedInterests: sharedItems(viewer.interests, content.interests),
    scoreParts: scorePartsOf(overlapOf(viewer, content)),
  };
}
