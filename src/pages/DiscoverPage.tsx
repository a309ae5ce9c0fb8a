import type {ReactNode} from 'react';
import {Discover} from '../features/discovery';
import {Introductions} from '../features/introductions';
import {PremiumStatus} from '../features/billing';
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
