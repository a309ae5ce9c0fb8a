import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import type {RejectionReason} from '#contract/catalogue/ids';
import {Banner} from '../../components';
import {useNavigate, useSay, useTexts} from '../../hooks';
import {useProfile} from '../auth';

/** Where the profile stands with the moderators. Nothing, once all of it is approved. */
export function ReviewBanner({withoutAction}: {withoutAction?: boolean}): ReactNode {
  const t = useTexts('profile');
  const say = useSay();
  const {open} = useNavigate();
  const {reviewStatus, rejectReason, approved, photos} = useProfile();
  const because = (reason: RejectionReason | null) =>
    reason && t('reason', {reason: say(`moderation:decisionReason.${reason}`)});
  const action = (label: string, part?: 'photos') =>
    withoutAction ? undefined : {label, onPress: () => open('EditProfile', {part})};

  if (reviewStatus === 'pending_review') {
    return (
      <Banner
        icon={Hourglass}
        title={t(approved ? 'editUnderReview' : 'underReview')}
        message={t(approved ? 'previousShown' : 'underReviewHint')}
      />
    );
  }
  if (reviewStatus === 'rejected') {
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t(approved ? 'editRejected' : 'rejected')}
        message={[because(rejectReason), approved && t('previousShown')].filter(Boolean).join(' ')}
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
        message={because(rejectedPhoto.rejectReason) ?? undefined}
        action={action(t('changePhotos'), 'photos')}
      />
    )
  );
}
