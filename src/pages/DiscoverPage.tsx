import type {ReactNode} from 'react';
import {useProfile} from '../features/auth';
import {PremiumStatus, usePremiumSummary} from '../features/billing';
import {DealBreakersOffer} from '../features/dealBreakers';
import {Discover, PausedBanner} from '../features/discovery';
import {useIntroductions} from '../features/introductions';
import {LikesYouEntry, WithChoices} from '../features/likes';
import {MatchCelebration} from '../features/matches';
import {ConsentBanner, LifePlansInvitation, ReviewBanner} from '../features/profile';

export default function DiscoverPage(): ReactNode {
  const {seekingGender, reviewStatus, photos, paused} = useProfile();
  const premium = usePremiumSummary().kind;
  const introductions = useIntroductions();
  const underReview = reviewStatus === 'pending_review';
  const rejected = [{reviewStatus}, ...photos].some(part => part.reviewStatus === 'rejected');
  // Only the weightiest stands above the first card, beside the review and the trial.
  const [leading, ...later] = [
    seekingGender.length === 0 && <ConsentBanner key="consent" />,
    rejected && !underReview && <ReviewBanner key="rejected" />,
    premium === 'paymentFailed' && <PremiumStatus key="payment" />,
    paused && <PausedBanner key="paused" />,
    <LikesYouEntry key="likes" />,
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
        {premium !== 'paymentFailed' && <PremiumStatus />}
        {leading}
      </Discover>
      <MatchCelebration />
    </WithChoices>
  );
}
