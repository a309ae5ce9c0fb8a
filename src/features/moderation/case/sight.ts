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

interface Sight {
  status: 'loading' | 'failed' | 'showing' | 'seen';
  report: Report;
}

/** Whether an item has been on screen with all its pictures. A new `version` has to be seen afresh. */
export function useSight(version: string): Sight {
  const [pictures, setPictures] = useState<Record<string, PictureStatus | undefined>>({});
  const [seenVersion, setSeenVersion] = useState<string>();
  const report = useCallback<Report>(
    (picture, status) => setPictures(all => ({...all, [picture]: status})),
    [],
  );
  const statuses = Object.values(pictures);
  const lacking = (['failed', 'loading'] as const).find(status => statuses.includes(status));
  const [focused, foreground] = [useIsFocused(), useForeground()];
  const inView = focused && foreground && !lacking;

  useEffect(() => {
    if (!inView) return;
    const timer = setTimeout(setSeenVersion, GLANCE_MS, version);
    return () => clearTimeout(timer);
  }, [inView, version]);

  return {status: lacking ?? (seenVersion === version ? 'seen' : 'showing'), report};
}
