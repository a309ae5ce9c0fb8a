import type {ReactNode} from 'react';
import {Discover} from '../features/discovery';
import {Introductions} from '../features/introductions';
import {LikesYouEntry, WithChoices} from '../features/likes';
import {MatchCelebration} from '../features/matches';
import {PremiumStatus} from '../features/billing';
import {ConsentBanner, ReviewBanner} from '../features/profile';

export default function DiscoverPage(): ReactNode {
  return (
    <WithChoices>
      <Discover>
        <ConsentBanner />
        <ReviewBanner />
        <PremiumStatus />
        <LikesYouEntry />
        <Introductions />
      </Discover>
      <MatchCelebration />
    </WithChoices>
  );
}
