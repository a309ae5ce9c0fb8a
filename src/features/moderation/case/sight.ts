import {useIsFocused} from '@react-navigation/native';
import {createContext, use, useCallback, useEffect, useId, useLayoutEffect, useState} from 'react';
import {useForeground} from '../../../hooks';

/** Longer than a double tap, and than it takes to stop a finger that is already on its way. */
const GLANCE_MS = 700;

type PictureStatus = 'loading' | 'loaded' | 'failed';
type Report = (picture: string, status?: PictureStatus) => void;

/** Given the `report` of `useSight`, around what a moderator must see before deciding. */
export const SightContext = createContext<Report>(() => {});

/** Holds the decision back until this picture has loaded. Call the result as that succeeds or fails. */
export function useMustBeSeen(needed = true): (loaded: boolean) => void {
  const report = use(SightContext);
  const picture = useId();
  const [status, setStatus] = useState<PictureStatus>('loading');
  useLayoutEffect(() => {
    if (!needed) return;
    report(picture, status);
    return () => report(picture);
  }, [report, picture, status, needed]);
  return loaded => setStatus(loaded ? 'loaded' : 'failed');
}

export interface Sight {
  seen: boolean;
  /** A picture did not load. */
  incomplete: boolean;
  report: Report;
}

/**
 * Whether an item has been on screen with all its pictures, or `waived` of those that failed.
 * A new `version` has to be seen afresh.
 */
export function useSight(version: string, waived: boolean): Sight {
  const [pictures, setPictures] = useState<Record<string, PictureStatus | undefined>>({});
  const [seenVersion, setSeenVersion] = useState<string>();
  const report = useCallback<Report>(
    (picture, status) => setPictures(all => ({...all, [picture]: status})),
    [],
  );
  const statuses = Object.values(pictures);
  const incomplete = statuses.includes('failed');
  const lacking = statuses.includes('loading') || (incomplete && !waived);
  const [focused, foreground] = [useIsFocused(), useForeground()];
  const inView = focused && foreground && !lacking;

  useEffect(() => {
    if (!inView) return;
    const timer = setTimeout(setSeenVersion, GLANCE_MS, version);
    return () => clearTimeout(timer);
  }, [inView, version]);

  return {seen: !lacking && seenVersion === version, incomplete, report};
}
