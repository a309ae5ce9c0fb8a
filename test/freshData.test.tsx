import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {requestEmailChange} from '#contract/account/endpoints';
import {getBadges, getMe, meChanged} from '#contract/account/me';
import {coinErrors} from '#contract/billing/errors';
import {blockMember, listBlocks} from '#contract/blocks/endpoints';
import {DAY_MS, HOUR_MS} from '#contract/common/calendar';
import {commonErrors} from '#contract/common/errors';
import {proposeDate} from '#contract/dates/endpoints';
import {countSearch, discover, search} from '#contract/discovery/endpoints';
import {listIntroductions} from '#contract/introductions/endpoints';
import {
  getSuspension,
  listNotices,
  markNoticesRead,
  noticesChanged,
  type Notice,
} from '#contract/moderationNotices/endpoints';
import {ownWrite, socketReady} from '#contract/socket/frames';
import {serverNow} from '../src/services/clock';
import {reportServerAnswered} from '../src/services/connectivity';
import {appInstance, call} from '../src/services/http';
import {formatsFor} from '../src/services/i18n';
import {makeDeviceFast, NO_RESPONSE, refuse, serve} from './support/api';
import {restoreClock} from './support/clock';
import {cardOf, JAN_ID, meOf, ownProfileOf} from './support/fixtures';
import {happen, leaveAndReturn} from './support/phone';
import {renderApp} from './support/render';
import {sendEvent} from './support/socket';

const press = async (name: string) => userEvent.press(await screen.findByRole('button', {name}));

const NO_BADGES = {friendRequests: 0, unreadNotices: 0, awaitsCheckIn: false};

async function openLongDiscover() {
  const reads = serve(discover, ({query}) => ({
    items: [query?.cursor ? cardOf({displayName: 'Marek', userId: 'marek'}) : cardOf()],
    nextCursor: query?.cursor ? null : 'more',
    empty: null,
  }));
  await renderApp();
  await screen.findByText(/^Marek/);
  reads.length = 0;
  return reads;
}

test('a socket that opens has only that read again which failed or may have missed an event', async () => {
  const badges = serve(getBadges, NO_BADGES);
  const blocks = serve(listBlocks, {items: [], nextCursor: null});
  const failed = serve(listIntroductions, refuse(commonErrors.internal));
  await openLongDiscover();
  const reads = () => [badges.length, blocks.length, failed.length];
  expect(reads()).toEqual([1, 0, 1]);

  await happen(() => sendEvent(socketReady, {quietMs: HOUR_MS}));
  await waitFor(() => expect(reads()).toEqual([1, 0, 2]));

  await happen(() => sendEvent(socketReady, {quietMs: 0}));
  await waitFor(() => expect(reads()).toEqual([2, 1, 3]));
});

test('a long Discover keeps its pages through a return, an outage and a block on another device', async () => {
  const reads = await openLongDiscover();

  await leaveAndReturn();
  await happen(() => reportServerAnswered(false));
  await happen(() => reportServerAnswered(true));
  await happen(() => sendEvent(socketReady, {}));
  await happen(() => sendEvent({...ownWrite, changes: blockMember.changes}, {hiddenId: JAN_ID}));

  expect(screen.queryByText(/^Jan/)).toBeNull();
  expect(screen.getByText(/^Marek/)).toBeOnTheScreen();
  expect(reads).toEqual([]);
});

test('a member who was blocked elsewhere while the app was away leaves a long Discover', async () => {
  await openLongDiscover();
  const member = {
    userId: JAN_ID,
    state: 'unavailable',
    displayName: null,
    gender: null,
    photo: null,
  } as const;
  serve(listBlocks, {items: [{member, blockedAt: '2027-03-01T10:00:00.000Z'}], nextCursor: null});

  await happen(() => sendEvent(socketReady, {}));

  await waitFor(() => expect(screen.queryByText(/^Jan/)).toBeNull());
});

test('a new distance opens Discover at its top, and Refresh reloads the introductions', async () => {
  const introductions = serve(listIntroductions, {items: [], nextCursor: null});
  const reads = await openLongDiscover();
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  serve(getMe, meOf({profile: ownProfileOf({maxDistanceKm: 25})}));
  await happen(() => sendEvent(meChanged, {}));
  await waitFor(() => expect(reads[0]?.query).toEqual({order: 'best'}));
  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));

  await happen();
  introductions.length = 0;
  await press('Refresh');
  await waitFor(() => expect(introductions).toHaveLength(1));
});

test('after a return, Search shows whom it counts', async () => {
  serve(search, {items: [], nextCursor: null});
  serve(countSearch, {count: 0, widen: null});
  await renderApp({path: 'search'});
  await screen.findByText(/Nobody matches/);

  serve(search, {items: [cardOf()], nextCursor: null});
  serve(countSearch, {count: 1, widen: null});
  await leaveAndReturn();

  await screen.findByText(/^Jan/);
  expect(screen.getByText('1 person')).toBeOnTheScreen();
});

test('"Not enough coins" goes when coins arrive', async () => {
  serve(proposeDate, refuse(coinErrors.insufficient_coins));
  await renderApp({path: `propose/${JAN_ID}`});
  await userEvent.paste(await screen.findByLabelText('Place'), 'The tea room');
  await userEvent.press(screen.getByRole('switch'));
  await press('Send proposal');
  await screen.findByText('Not enough coins');

  serve(getMe, meOf({coins: 150}));
  await happen(() => sendEvent(meChanged, {}));

  await waitFor(() => expect(screen.queryByText('Not enough coins')).toBeNull());
});

test('"No connection" under a form goes when the connection returns', async () => {
  serve(requestEmailChange, NO_RESPONSE);
  await renderApp({path: 'settings'});
  await userEvent.press(await screen.findByRole('button', {name: /E-mail address/}));
  const address = await screen.findByDisplayValue('');
  await userEvent.paste(address, 'new@example.org');
  await happen(() => reportServerAnswered(false));
  await happen(() => fireEvent(address, 'submitEditing'));
  await screen.findByText(/^No connection/);

  await happen(() => reportServerAnswered(true));

  expect(screen.queryByText(/^No connection/)).toBeNull();
});

function noticeOf(facts: Partial<Notice>): Notice {
  const blank = {reason: null, note: null, afterReport: false, aboutUserId: null, appeal: null};
  return {
    ...blank,
    id: 'notice',
    read: false,
    kind: 'verified',
    createdAt: '2027-03-01T10:00:00.000Z',
    ...facts,
  };
}

test('the badge follows another device but not its own echo', async () => {
  serve(getBadges, {...NO_BADGES, unreadNotices: 40, friendRequests: 2});
  await renderApp();
  await screen.findByText('42');

  const reads = serve(getBadges, NO_BADGES);
  const marked = {...ownWrite, changes: markNoticesRead.changes};
  await happen(() => sendEvent(marked, {origin: appInstance()}));
  expect(reads).toEqual([]);
  await happen(() => sendEvent(marked, {origin: 'another device'}));
  await waitFor(() => expect(screen.queryByText('42')).toBeNull());
});

test('a notice that arrives under another screen stays unread until it is in front', async () => {
  const marks = serve(markNoticesRead, undefined);
  const old = noticeOf({id: 'old', read: true, kind: 'taken_down', appeal: 'possible'});
  serve(listNotices, {items: [old], nextCursor: null});
  await renderApp({path: 'notices'});
  await press('Appeal');
  await screen.findByRole('button', {name: 'Send appeal'});

  const reads = serve(listNotices, {items: [noticeOf({id: 'new'}), old], nextCursor: null});
  await happen(() => sendEvent(noticesChanged, {}));
  await happen();
  expect([reads.length, marks.length]).toEqual([1, 0]);

  await press('Back');
  await waitFor(() => expect(marks.map(({body}) => body)).toEqual([{ids: ['new']}]));
});

test('a suspended member who waits on the notice sees her appeal answered', async () => {
  const serveAppeal = (appeal: Notice['appeal'], appealAnswer: string | null) =>
    serve(getSuspension, {notice: noticeOf({kind: 'suspended', appeal}), appealAnswer});
  await renderApp();
  serveAppeal('pending', null);
  serve(getMe, refuse(commonErrors.suspended));
  jest.useFakeTimers({advanceTimers: true});
  try {
    await happen(() => call(getMe));
    await screen.findByText(/awaiting a moderator/);

    serveAppeal('refused', 'The decision stands.');
    await happen(() => jest.advanceTimersByTimeAsync(30_000));
    expect(screen.getByText('The decision stands.')).toBeOnTheScreen();
  } finally {
    await restoreClock();
  }
});

test.each([5, -5])('a device that is %i hours fast follows the server', async hours => {
  makeDeviceFast(hours * HOUR_MS);
  await renderApp();
  expect((Date.now() - serverNow().getTime()) / HOUR_MS).toBeCloseTo(hours, 1);
});

test("a limit says when it lifts, in the device's time zone", async () => {
  const lifts = new Date(Date.now() + 2 * DAY_MS);
  lifts.setHours(16, 4, 30);
  await renderApp();
  serve(getMe, refuse(commonErrors.rate_limited, lifts.toISOString()));
  let message;
  await happen(async () => (message = (await call(getMe)).error?.message));
  expect(message).toBe(
    `Too many attempts for now. You can try again on ${formatsFor('en').day(lifts)}, 16:05.`,
  );
});
