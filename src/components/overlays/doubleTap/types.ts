import type {ReactNode} from 'react';

/** Keeps the second tap of a double tap from whatever the first one put under it. */
export interface DoubleTapGuard {
  /** Goes around the whole app, and notes where it was last tapped. */
  TapWatcher: (props: {children: ReactNode}) => ReactNode;
  /** Makes the spot that was just tapped deaf for a moment. Taps elsewhere work at once. */
  shieldLastTap: () => void;
}
