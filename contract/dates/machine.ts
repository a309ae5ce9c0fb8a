import {HOUR_MS} from '../common/calendar.ts';

export const DATE_STATUSES = [
  'proposed',
  'accepted',
  'declined',
  'countered',
  'cancelled',
  'lapsed',
  'done',
] as const;
export type DateStatus = (typeof DATE_STATUSES)[number];

export const DATE_TABS = ['upcoming', 'pending', 'past'] as const;
export type DateTab = (typeof DATE_TABS)[number];

export const DATE_ROLES = ['proposer', 'recipient'] as const;
export type DateRole = (typeof DATE_ROLES)[number];

export const DATE_LENGTH_MS = 3 * HOUR_MS;

/** `sever` is what a block, a suspension or a deletion does. */
export type DateAction = 'accept' | 'decline' | 'counter' | 'cancel' | 'sever';

export interface DateState {
  readonly status: DateStatus;
  readonly startsAt: Date;
}

export type Transition =
  | {outcome: 'moved'; status: DateStatus}
  /** The same action already took effect, as when a request is repeated after a timeout. */
  | {outcome: 'repeated'}
  | {outcome: 'refused'; reason: 'date_not_yours_to_answer' | 'date_settled' | 'date_started'};

interface Move {
  from: readonly DateStatus[];
  to: DateStatus;
  by?: DateRole;
}

const MOVES: Record<DateAction, Move> = {
  accept: {from: ['proposed'], to: 'accepted', by: 'recipient'},
  decline: {from: ['proposed'], to: 'declined', by: 'recipient'},
  counter: {from: ['proposed'], to: 'countered', by: 'recipient'},
  cancel: {from: ['proposed', 'accepted'], to: 'cancelled'},
  sever: {from: ['proposed', 'accepted'], to: 'cancelled'},
};

export function endOf(startsAt: Date): Date {
  return new Date(startsAt.getTime() + DATE_LENGTH_MS);
}

/** `lapsed` and `done` follow from the clock alone, so no job has to run for them to be true. */
export function statusAt({status, startsAt}: DateState, now: Date): DateStatus {
  if (status === 'proposed' && now >= startsAt) return 'lapsed';
  if (status === 'accepted' && now >= endOf(startsAt)) return 'done';
  return status;
}

export function tabOf(status: DateStatus): DateTab {
  if (status === 'accepted') return 'upcoming';
  return status === 'proposed' ? 'pending' : 'past';
}

/** The server applies this, and the app offers only the actions that it would move. */
export function transition(
  date: DateState,
  action: DateAction,
  role: DateRole,
  now: Date,
): Transition {
  const {from, to, by} = MOVES[action];
  if (by && by !== role) return {outcome: 'refused', reason: 'date_not_yours_to_answer'};
  // A second counter-proposal would be a new date, not a repeat.
  if (date.status === to && action !== 'counter') return {outcome: 'repeated'};

  const status = statusAt(date, now);
  if (status === 'lapsed' || status === 'done') return {outcome: 'refused', reason: 'date_started'};
  if (!from.includes(status)) return {outcome: 'refused', reason: 'date_settled'};
  if (action !== 'sever' && now >= date.startsAt) {
    return {outcome: 'refused', reason: 'date_started'};
  }
  return {outcome: 'moved', status: to};
}
