import {useMemo} from 'react';
import {calendarOf, MINUTE_MS} from '#contract/common/calendar';
import {listIntroductions} from '#contract/introductions/endpoints';
import {useNow, useQuery, useTexts} from '../../hooks';
import type {FeaturedCard} from '../discovery';
import {useReason} from './useReason';

// No event announces a new day's introductions.
const READING = {keep: 1, pollMs: 10 * MINUTE_MS};

/** Today's by the device's calendar, so a copy kept for offline use ends at midnight too. */
export function useIntroductions(): FeaturedCard[] {
  const t = useTexts('introductions');
  const reasonFor = useReason();
  const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
  const today = calendarOf(timeZone)(useNow());
  const {data} = useQuery(listIntroductions, {query: {timeZone}}, READING);

  return useMemo(
    () =>
      (data?.items ?? [])
        .filter(({day}) => day === today)
        .map(one => ({card: one.member, label: t('label'), note: reasonFor(one)})),
    [data, today, t, reasonFor],
  );
}
