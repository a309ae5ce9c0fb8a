import type {ReactNode} from 'react';
import {TRIAL_REMINDER_DAYS} from '#contract/billing/rules';
import {useProfile} from '../features/auth';
import {PremiumStatus, usePremiumSummary} from '../features/billing';
import {DealBreakersOffer} from '../features/dealBreakers';
import {Discover, PausedBanner} from '../features/discovery';
import {useIntroductions} from '../features/introductions';
import {LikesYouEntry, useHasWaitingLikes, WithChoices} from '../features/likes';
import {MatchCelebration} from '../features/matches';
import {ConsentBanner, LifePlansInvitation, ReviewBanner} from '../features/profile';

export default function DiscoverPage(): ReactNode {
  const {seekingGender, reviewStatus, photos, paused} = useProfile();
  const premium = usePremiumSummary();
  const isLiked = useHasWaitingLikes();
  const introductions = useIntroductions();
  const underReview = reviewStatus === 'pending_review';
  const rejected = [{reviewStatus}, ...photos].some(part => part.reviewStatus === 'rejected');
  const onTrial = premium.kind === 'trial';
  const urgent =
    premium.kind === 'paymentFailed' || (onTrial && premium.daysLeft <= TRIAL_REMINDER_DAYS);
  const trialWaits = onTrial && !urgent && !underReview;
  // Only the weightiest stands above the first card, apart from the review and a trial's start or end.
  const [leading, ...later] = [
    seekingGender.length === 0 && <ConsentBanner key="consent" />,
    rejected && !underReview && <ReviewBanner key="rejected" />,
    urgent && <PremiumStatus key="urgent" />,
    paused && <PausedBanner key="paused" />,
    isLiked && <LikesYouEntry key="likes" />,
    trialWaits && <PremiumStatus key="trial" />,
  ].filter(Boolean);

  return (
    <WithChoices>
      <Discover
        featured={introductions}
        aside={
          <>
            {later}
            <DealBreakersOffer>
              <LifePlansInvitation />
            </DealBreakersOffer>
          </>
        }
      >
        {underReview && <ReviewBanner />}
        {!urgent && !trialWaits && <PremiumStatus />}
        {leading}
      </Discover>
      <MatchCelebration />
    </WithChoices>
  );
}
