import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {HOUR_MS, MINUTE_MS} from '../common/calendar.ts';
import {
  DATE_ROLES,
  statusAt,
  tabOf,
  transition,
  type DateAction,
  type DateState,
  type DateStatus,
} from './machine.ts';
import {startRule} from './rules.ts';

const startsAt = new Date('2027-03-27T23:30:00Z');
const after = (ms: number) => new Date(startsAt.getTime() + ms);

const step = fc.record({
  action: fc.constantFrom<DateAction>('accept', 'decline', 'counter', 'cancel', 'sever'),
  role: fc.constantFrom(...DATE_ROLES),
  // Half-hours, so that the start and the end are often hit exactly.
  at: fc.integer({min: -12, max: 8}).map(halves => after(halves * 30 * MINUTE_MS)),
});

const POSSIBLE_HISTORIES = [
  'proposed',
  'proposed accepted',
  'proposed accepted cancelled',
  'proposed cancelled',
  'proposed countered',
  'proposed declined',
];

test('any actions in any order give one of six histories, each move by the right member in time', () => {
  const seen = new Set<string>();
  fc.assert(
    fc.property(fc.array(step, {maxLength: 8}), steps => {
      let date: DateState = {status: 'proposed', startsAt};
      const history: DateStatus[] = [date.status];
      for (const {action, role, at} of [...steps].sort((a, b) => +a.at - +b.at)) {
        const result = transition(date, action, role, at);
        if (result.outcome !== 'moved') continue;
        if (result.status !== 'cancelled') expect(role).toBe('recipient');
        const stillUnderWay = action === 'sever' && date.status === 'accepted';
        expect(+at).toBeLessThan(+after(stillUnderWay ? 3 * HOUR_MS : 0));
        date = {status: result.status, startsAt};
        history.push(date.status);
        expect(transition(date, action, role, at).outcome).toBe(
          action === 'counter' ? 'refused' : 'repeated',
        );
      }
      seen.add(history.join(' '));
    }),
    {seed: 18, numRuns: 1000},
  );
  expect([...seen].sort()).toEqual(POSSIBLE_HISTORIES);
});

test('once a date is under Past, nothing moves it again', () => {
  const stored = fc.constantFrom<DateStatus>('proposed', 'accepted', 'declined', 'cancelled');
  fc.assert(
    fc.property(stored, step, fc.nat(9 * HOUR_MS), (status, {action, role, at}, wait) => {
      const date = {status, startsAt};
      fc.pre(tabOf(statusAt(date, at)) === 'past');
      const later = new Date(+at + wait);
      expect(statusAt(date, later)).toBe(statusAt(date, at));
      expect(transition(date, action, role, later).outcome).not.toBe('moved');
    }),
    {seed: 18, numRuns: 500},
  );
});

test('a proposal lapses at its start, and a date is done three real hours later, across a clock change', () => {
  expect(statusAt({status: 'proposed', startsAt}, after(-1))).toBe('proposed');
  expect(statusAt({status: 'proposed', startsAt}, startsAt)).toBe('lapsed');
  // 00:30 in Warsaw; the clocks then jump from 02:00 to 03:00.
  const accepted: DateState = {status: 'accepted', startsAt};
  expect(statusAt(accepted, new Date('2027-03-28T04:29:59+02:00'))).toBe('accepted');
  expect(statusAt(accepted, new Date('2027-03-28T04:30:00+02:00'))).toBe('done');
});

test('a start is between an hour and a year ahead', () => {
  const problem = (ms: number) => startRule(startsAt)(after(ms)) ?? undefined;
  expect(problem(-1)).toBe('dates:startRule.inThePast');
  expect(problem(HOUR_MS - 1)).toBe('dates:startRule.tooSoon');
  expect(problem(HOUR_MS)).toBeUndefined();
  expect(problem(367 * 24 * HOUR_MS)).toBe('dates:startRule.tooFar');
  expect(problem(NaN)).toBe('dates:startRule.missing');
});
