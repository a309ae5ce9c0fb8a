import {changedFields, withUnreviewed, type Content} from '#contract/profile/content';
import type {ReviewStatus} from '#contract/profile/views';

interface Current extends Content {
  reviewStatus: ReviewStatus;
  approved: Content | null;
  photos: {id: string; reviewStatus: ReviewStatus}[];
}

/**
 * - `none`: nothing that others could see was touched.
 * - `back_to_approved`: after what applies at once, nothing is left for a moderator to look at.
 * - `amend_pending`: nothing new needs review, so the revision keeps its place in the queue.
 * - `submit`: a new revision.
 */
export type EditPlan = 'none' | 'back_to_approved' | 'amend_pending' | 'submit';

const differ = (a: Content, b: Content) => changedFields(a, b).length > 0;

/** `restChanged`: the order of the photos, a preference or a switch. */
export function planEdit(
  current: Current,
  edited: Content,
  photoIds: string[],
  restChanged: boolean,
): EditPlan {
  const kept = current.photos.filter(photo => photoIds.includes(photo.id));
  if (photoIds.length > kept.length) return 'submit';
  const resubmits = restChanged && current.reviewStatus === 'rejected';
  if (kept.length === current.photos.length && !differ(current, edited) && !resubmits)
    return 'none';

  const addsTo = (content: Content) => differ(withUnreviewed(content, edited), edited);
  const photoWaits = kept.some(photo => photo.reviewStatus === 'pending_review');
  if (current.approved && !addsTo(current.approved) && !photoWaits) return 'back_to_approved';
  return current.reviewStatus === 'pending_review' && !addsTo(current) ? 'amend_pending' : 'submit';
}
