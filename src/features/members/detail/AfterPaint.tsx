import {useDeferredValue, type ReactNode} from 'react';

/** Mounts its children once the frame that it is in has been shown, so they cannot delay it. */
export function AfterPaint({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) && children;
}
