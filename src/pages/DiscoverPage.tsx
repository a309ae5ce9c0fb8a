import type {ReactNode} from 'react';
import {Discover} from '../features/discover';
import {Introductions} from '../features/introductions';
import {PremiumStatus} from '../features/premium';
import {ConsentBanner, ReviewBanner} from '../features/profile';

export default function DiscoverPage(): ReactNode {
  return (
    <Discover>
      <ConsentBanner />
      <ReviewBanner />
      <PremiumStatus />
      <Introductions />
    </Discover>
  );
}
