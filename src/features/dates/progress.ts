import {statusAt, transition, type DateAction, type DateStatus} from '#contract/dates/machine';
import type {DateView} from '#contract/dates/views';

export interface DateProgress {
  status: DateStatus;
  started: boolean;
  can: (action: DateAction) => boolean;
}

/** Where a date stands now, which may be further on than when it was loaded. */
export function progressOf(date: DateView, now: Date): DateProgress {
  const state = {status: date.status, startsAt: new Date(date.startsAt)};
  return {
    status: statusAt(state, now),
    started: now >= state.startsAt,
    can: action => transition(state, action, date.role, now).outcome === 'moved',
  };
}
