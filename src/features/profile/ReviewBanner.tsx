import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import type {RejectionReason} from '#contract/catalogue/ids';
import {Banner} from '../../components';
import {useNavigate, useSay, useTexts} from '../../hooks';
import {useProfile} from '../auth';

const lines = (...texts: unknown[]) => texts.filter(Boolean).join('\n');

/** Where the profile stands with the moderators. Nothing, once all of it is approved. */
export function ReviewBanner({withoutAction}: {withoutAction?: boolean}): ReactNode {
  const t = useTexts('profile');
  const say = useSay();
  const {open} = useNavigate();
  const {reviewStatus, rejectReason, rejectNote, approved, photos, paused, incognito} =
    useProfile();
  const faceless = approved && !photos.some(photo => photo.reviewStatus === 'approved');
  const meanwhile = approved && t(faceless ? 'noPhotoShown' : 'previousShown');
  const because = (reason: RejectionReason | null) =>
    reason && t('reason', {reason: say(`moderation:decisionReason.${reason}`)});
  const action = (label: string, part?: 'photos') =>
    withoutAction ? undefined : {label, onPress: () => open('EditProfile', {part})};

  if (reviewStatus === 'pending_review') {
    return (
      <Banner
        icon={Hourglass}
        title={t(approved ? 'editUnderReview' : 'underReview')}
        message={meanwhile ?? t(paused || incognito ? 'underReviewHidden' : 'underReviewHint')}
      />
    );
  }
  if (reviewStatus === 'rejected') {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t(approved ? 'editRejected' : 'rejected')}
        message={lines(
          because(rejectReason),
          rejectNote && t('note', {note: rejectNote}),
          meanwhile,
        )}
        action={action(t('fix'))}
      />
    );
  }
  const rejectedPhoto = photos.find(photo => photo.reviewStatus === 'rejected');
  return (
    rejectedPhoto && (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('photoRejected')}
        message={lines(because(rejectedPhoto.rejectReason), faceless && meanwhile)}
        action={action(t('changePhotos'), 'photos')}
      />
    )
  );
}
