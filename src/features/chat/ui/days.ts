import {useCallback} from 'react';
import {useFormats, useTexts} from '../../../hooks';
import {serverNow} from '../../../services/clock';

/** By the device's own calendar. */
export function isSameDay(one: Date | string, other: Date | string): boolean {
  return new Date(one).setHours(0, 0, 0, 0) === new Date(other).setHours(0, 0, 0, 0);
}

function ageOf(moment: string): 'today' | 'yesterday' | 'thisYear' | 'older' {
  const now = serverNow();
  if (isSameDay(moment, now)) return 'today';
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (isSameDay(moment, yesterday)) return 'yesterday';
  return new Date(moment).getFullYear() === now.getFullYear() ? 'thisYear' : 'older';
}

/** Names a moment's day, as a heading between messages or briefly in the list. */
export function useDayName(style: 'heading' | 'brief'): (moment: string) => string {
  const t = useTexts('chat');
  const formats = useFormats();
  return useCallback(
    moment => {
      const age = ageOf(moment);
      if (age === 'yesterday') return t(age);
      if (style === 'brief')
        return age === 'today' ? formats.time(moment) : formats.shortDate(moment);
      if (age === 'today') return t(age);
      return age === 'thisYear' ? formats.day(moment) : formats.date(moment);
    },
    [style, t, formats],
  );
}
