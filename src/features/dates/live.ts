import {useEffect} from 'react';
import {dateChanged} from '#contract/dates/endpoints';
import {useCatchUp, useNow, useServerEvent} from '../../hooks';
import {refreshDates, useDates} from './dateCache';
import {progressOf} from './progress';

/** Keeps dates current, and those still ahead on the device even if their tab was never opened. */
export function DateUpdates(): null {
  useServerEvent(dateChanged, refreshDates);
  useCatchUp(refreshDates);

  // The server sends no event when only the clock moves a date to another tab.
  const now = useNow();
  const overtaken = [useDates('upcoming'), useDates('pending')].some(({items}) =>
    items?.some(date => progressOf(date, now).status !== date.status),
  );
  useEffect(() => {
    if (overtaken) refreshDates();
  }, [overtaken, now]);

  return null;
}

export function useProposalsToAnswer(): number {
  return useDates('pending').items?.filter(({role}) => role === 'recipient').length ?? 0;
}
