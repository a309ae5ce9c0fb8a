import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {messageAdded} from '#contract/chat/events';
import {socketReady} from '#contract/socket/frames';
import {getDealBreakers, setDealBreakers} from '#contract/dealBreakers/endpoints';
import {countAnswered, discover, listAnswered} from '#contract/discovery/endpoints';
import {choiceChanged, passMember} from '#contract/likes/endpoints';
import {serve} from '../../../../test/support/api';
import {cardOf, meOf, OLA_ID, ownProfileOf} from '../../../../test/support/fixtures';
import {renderApp} from '../../../../test/support/render';
import {sendEvent} from '../../../../test/support/socket';

const jan = cardOf({displayName: 'Jan', distanceKm: 12, childrenClash: 'no', newcomer: true});
const marek = cardOf({userId: '00000000-0000-4000-8000-000000000099', displayName: 'Marek'});

test('a passed card leaves a long list for the counted line, and the end says what widening brings', async () => {
  serve(discover, ({query}) =>
    query?.cursor
      ? {items: [marek], nextCursor: null, empty: null, end: {reason: 'age' as const, count: 3}}
      : {items: [jan], nextCursor: 'next', empty: null},
  );
  const passes = serve(passMember, undefined);
  serve(countAnswered, () => ({count: passes.length}));
  serve(listAnswered, {items: [{...jan, choice: 'passed'}], nextCursor: null});
  await renderApp();
  await screen.findByText('A wider age range would show 3 more people.');
  expect(screen.getByText(/· 12 km/)).toBeOnTheScreen();
  expect(screen.getByText('Does not want children, unlike you')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();

  await userEvent.press(screen.getAllByRole('button', {name: 'Not for me'})[0]!);
  const line = await screen.findByText('1 person you have answered');
  expect(screen.queryByText(/^Jan, /)).toBeNull();
  await userEvent.press(line);
  expect(await screen.findByText(/^Jan, /)).toBeOnTheScreen();
});

const proposal = {
  id: 'line',
  conversationId: 'talk',
  seq: 1,
  senderId: OLA_ID,
  clientId: 'sent',
  content: {kind: 'date', dateId: 'date'},
  kind: 'date',
  dateId: 'date',
  text: null,
  warning: null,
  sentAt: '2027-03-01T10:00:00.000Z',
  readAt: null,
} as const;

test.each<[string, () => void]>([
  [
    'passed on another device',
    () => sendEvent(choiceChanged, {userId: jan.userId, choice: 'passed'}),
  ],
  ['proposed a date to', () => sendEvent(messageAdded, {partnerId: jan.userId, message: proposal})],
  ['answered while this device was away', () => sendEvent(socketReady, {})],
])('a long list drops someone whom she has %s', async (_, happen) => {
  serve(discover, ({query}) =>
    query?.cursor
      ? {items: [marek], nextCursor: null, empty: null}
      : {items: [jan], nextCursor: 'next', empty: null},
  );
  serve(listAnswered, {items: [{...jan, choice: 'liked'}], nextCursor: null});
  await renderApp();
  await screen.findByText(/^Marek, /);

  await act(happen);
  await waitFor(() => expect(screen.queryByText(/^Jan, /)).toBeNull());
  expect(screen.getByText(/^Marek, /)).toBeOnTheScreen();
});

test('deal-breakers are offered from her own answers, and only those that she ticks are set', async () => {
  serve(discover, {items: [jan], nextCursor: null, empty: null});
  const rules = {
    childrenWanted: {accepted: ['yes' as const, 'maybe' as const], acceptUnanswered: true},
  };
  serve(getDealBreakers, {});
  const saved = serve(setDealBreakers, rules);
  await renderApp({me: meOf({profile: ownProfileOf({childrenWanted: 'yes', smoking: 'never'})})});

  await userEvent.press(await screen.findByRole('checkbox', {name: /children/i}));
  await userEvent.press(screen.getByRole('button', {name: 'Set deal-breakers'}));
  await waitFor(() => expect(screen.queryByText('Is any of these a must?')).toBeNull());
  expect(saved.map(({body}) => body)).toEqual([rules]);
});
