import {getDate, listDates} from '#contract/dates/endpoints';
import type {DateTab} from '#contract/dates/machine';
import type {DateView} from '#contract/dates/views';
import {useList, useQuery, type List, type Query} from '../../hooks';
import {updateLists, updateQueries} from '../../services/http';
import {useBadges} from '../auth';

/** The three tabs, and the dates that await a check-in. */
const KEPT_LISTS = 4;
const KEPT_DATES = 60;

export function useDates(tab: DateTab | null): List<typeof listDates> {
  return useList(listDates, tab && {query: {tab}}, {keep: KEPT_LISTS});
}

const REUSED = {keep: KEPT_LISTS, reuse: true};

/** The first of the dates that are accepted or proposed, as the whole app shares them. */
export function useDatesAhead(): DateView[] {
  return [
    useList(listDates, {query: {tab: 'upcoming'}}, REUSED),
    useList(listDates, {query: {tab: 'pending'}}, REUSED),
  ].flatMap(({items}) => items ?? []);
}

export function useAwaitingCheckIn(): DateView[] {
  const {data, error} = useBadges();
  // Safety must not rest on a count that could not be read.
  const mayAwait = !!error || !!data?.awaitsCheckIn;
  return useList(listDates, mayAwait ? {query: {awaiting: 'check_in'}} : null, REUSED).items ?? [];
}

/** Offline, a date that was never opened by itself is still found on the kept tabs. */
export function useDate(id: string | undefined): Query<DateView> {
  const query = useQuery(getDate, id ? {params: {id}} : null, {keep: KEPT_DATES});
  const stranded = !query.data && query.error?.code === 'offline';
  const listed = [
    useDates(stranded ? 'upcoming' : null),
    useDates(stranded ? 'pending' : null),
    useDates(stranded ? 'past' : null),
  ].flatMap(({items}) => items ?? []);
  return {...query, data: query.data ?? listed.find(date => date.id === id)};
}

/** Shows the server's answer at once, wherever that date is on screen. */
export function showDate(fresh: DateView): void {
  const replace = (date: DateView) => (date.id === fresh.id ? fresh : date);
  updateQueries(getDate, replace);
  updateLists(listDates, dates => dates.map(replace));
}
