import {screen, userEvent} from '@testing-library/react-native';
import {commonErrors} from '#contract/common/errors';
import {moderationErrors} from '#contract/moderation/errors';
import {approveCase, claimCase, getCase, getQueue} from '#contract/moderation/queue';
import type {CaseView, QueueItem} from '#contract/moderation/views';
import {refuse, serve} from '../../../test/support/api';
import {meOf, ownProfileOf} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';

const openedAt = '2027-03-01T10:00:00.000Z';
const NAMES = ['Ola', 'Taken', 'Ewa'];

function itemOf(name: string): QueueItem {
  const plain = {urgent: false, isEdit: false, reportReasons: [], claimedByOther: false};
  return {...plain, id: name, kind: 'profile', userId: name, displayName: name, openedAt};
}

function caseOf(name: string): CaseView {
  const profile = ownProfileOf({displayName: name});
  const record = {verified: false, photos: [], signals: [], timesReported: 0, history: []};
  return {
    id: name,
    openedAt,
    member: {
      ...record,
      userId: name,
      displayName: name,
      city: null,
      age: 30,
      photo: null,
      standing: 'unapproved',
      joinedAt: openedAt,
      profile,
    },
    details: {
      kind: 'profile',
      submitted: profile,
      approved: null,
      photos: [],
      earlierBirthDates: [],
      notes: [],
    },
  };
}

beforeEach(() => {
  const counts = {profile: 3, verification: 0, report: 0, public_report: 0, appeal: 0, signal: 0};
  serve(getQueue, {items: NAMES.map(itemOf), nextCursor: null, counts, oldestOpenedAt: openedAt});
  serve(getCase, ({url}) => caseOf(url.split('/').at(-1)!));
  serve(claimCase, ({url}) =>
    url.includes('Taken') ? refuse(moderationErrors.claimed) : {claimedUntil: openedAt},
  );
});

test('a double tap does not approve the next item unseen', async () => {
  const approvals = serve(approveCase, undefined);
  await renderApp({me: meOf({role: 'moderator', profile: null})});
  const approve = async () => userEvent.press(await screen.findByRole('button', {name: 'Approve'}));
  await userEvent.press((await screen.findAllByTestId('queue-item'))[0]!);
  const now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now);

  await approve();
  await screen.findByRole('heading', {name: 'Ewa'});
  await approve();
  expect(approvals).toHaveLength(1);

  clock.mockReturnValue(now + 1_000);
  await approve();
  expect(approvals).toHaveLength(2);
  clock.mockRestore();
});

test('the desk passes over an item that a colleague took meanwhile, and keeps one whose approval failed', async () => {
  const approvals = serve(approveCase, refuse(commonErrors.internal));
  await renderApp({me: meOf({role: 'moderator', profile: null})});
  const user = userEvent.setup();

  await user.press((await screen.findAllByTestId('queue-item'))[0]!);
  await user.press(await screen.findByRole('button', {name: 'Approve'}));
  expect(await screen.findByRole('heading', {name: 'Ewa'})).toBeOnTheScreen();
  expect(approvals.map(({url}) => url)).toEqual(['/api/moderation/queue/Ola/approve']);

  await user.press(await screen.findByRole('button', {name: 'Open again'}));
  expect(await screen.findByRole('heading', {name: 'Ola'})).toBeOnTheScreen();
});
