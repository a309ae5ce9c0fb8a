import {useEffect} from 'react';
import {useNow} from '../../hooks';
import {refresh} from '../../services/http';
import {useDates, useDatesAhead} from './dateCache';
import {progressOf} from './progress';

/** Keeps dates current, and those still ahead on the device even if their tab was never opened. */
export function DateUpdates(): null {
  // The server sends no event when only the clock moves a date to another tab.
  const now = useNow();
  const overtaken = useDatesAhead().some(date => progressOf(date, now).status !== date.status);
  useEffect(() => {
    if (overtaken) refresh('dates');
  }, [overtaken, now]);

  return null;
}

export function useProposalsToAnswer(): number {
  return useDates('pending').items?.filter(({role}) => role === 'recipient').length ?? 0;
}
