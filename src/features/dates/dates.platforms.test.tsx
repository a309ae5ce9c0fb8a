import {screen, userEvent} from '@testing-library/react-native';
import {coinErrors} from '#contract/billing/errors';
import {DAY_MS, HOUR_MS} from '#contract/common/calendar';
import {acceptDate, getDate, listDates, proposeDate} from '#contract/dates/endpoints';
import type {DateView} from '#contract/dates/views';
import {makeDeviceFast, NO_RESPONSE, refuse, serve} from '../../../test/support/api';
import {JAN_ID} from '../../../test/support/fixtures';
import {happen} from '../../../test/support/phone';
import {openPicker} from '../../../test/support/pickers';
import {renderApp} from '../../../test/support/render';
import {reportServerAnswered} from '../../services/connectivity';
import {refresh} from '../../services/http';

function proposalAt(place: string, startsInMs: number): DateView {
  return {
    id: place,
    conversationId: 'conversation',
    partner: {userId: JAN_ID, state: 'visible', displayName: 'Jan', gender: 'man', photo: null},
    role: 'recipient',
    status: 'proposed',
    startsAt: new Date(Date.now() + startsInMs).toISOString(),
    place,
    note: null,
    highlighted: false,
    safety: null,
  };
}

test('the native picker sets the day, and a retry after a timeout is the same proposal', async () => {
  const answers = [NO_RESPONSE, NO_RESPONSE, refuse(coinErrors.insufficient_coins)];
  const sent = serve(proposeDate, () => answers.shift() ?? NO_RESPONSE);
  await renderApp({path: `propose/${JAN_ID}`});
  const user = userEvent.setup();
  const send = () => user.press(screen.getByRole('button', {name: 'Send proposal'}));
  const picked = new Date(Date.now() + 5 * DAY_MS);

  const answer = await openPicker('date', /^Day: /);
  await answer(picked);
  await user.paste(screen.getByLabelText('Place'), 'The tea room');
  await user.press(screen.getByRole('switch'));
  await send();
  await screen.findByText(/could not confirm/);

  await happen(() => reportServerAnswered(true));
  await send();
  await screen.findByText('Not enough coins');
  expect(screen.getByLabelText('Place')).toHaveDisplayValue('The tea room');
  expect(sent[0]?.body).toMatchObject({startsAt: picked.toISOString(), highlighted: true});
  expect(sent.map(({body}) => body)).toEqual(Array(3).fill(sent[0]?.body));
});

test('a proposal whose start has passed since it was loaded offers no answer', async () => {
  const items = [proposalAt('The park', -HOUR_MS), proposalAt('The tea room', HOUR_MS)];
  serve(listDates, ({query}) => ({items: query?.tab === 'pending' ? items : [], nextCursor: null}));
  await renderApp({path: 'dates'});

  await userEvent.press(await screen.findByRole('tab', {name: /Pending/}));

  await screen.findByText('Not answered in time');
  expect(screen.getAllByRole('button', {name: 'Accept'})).toHaveLength(1);
});

test('a proposal that arrives leaves the open list where it is, and opens at the next visit', async () => {
  const upcoming: DateView[] = [{...proposalAt('The park', DAY_MS), status: 'accepted'}];
  let pending: DateView[] = [];
  serve(listDates, ({query}) => ({
    items: query?.tab === 'pending' ? pending : upcoming,
    nextCursor: null,
  }));
  await renderApp({path: 'dates'});
  await screen.findByText('The park');

  pending = [proposalAt('The tea room', HOUR_MS)];
  await happen(() => refresh('dates'));
  expect(await screen.findByRole('tab', {name: /Pending.*1/})).not.toBeSelected();

  await userEvent.press(screen.getByRole('tab', {name: 'Me'}));
  await userEvent.press(screen.getByRole('tab', {name: /^Dates/}));
  expect(await screen.findByText('The tea room')).toBeOnTheScreen();
});

test('accepting a pending proposal says where it went', async () => {
  const proposal = proposalAt('The tea room', HOUR_MS);
  serve(listDates, ({query}) => ({
    items: query?.tab === 'pending' ? [proposal] : [],
    nextCursor: null,
  }));
  serve(acceptDate, {...proposal, status: 'accepted'});
  await renderApp({path: 'dates'});

  await userEvent.press(await screen.findByRole('button', {name: 'Accept'}));

  expect(await screen.findByText('Added to your upcoming dates')).toBeOnTheScreen();
});

test('a device whose clock is 5 hours fast still offers Accept', async () => {
  makeDeviceFast(5 * HOUR_MS);
  const items = [proposalAt('The tea room', -2 * HOUR_MS)];
  serve(listDates, ({query}) => ({items: query?.tab === 'pending' ? items : [], nextCursor: null}));
  await renderApp({path: 'dates'});

  expect(await screen.findByRole('button', {name: 'Accept'})).toBeOnTheScreen();
});

test('another time for a proposal that was withdrawn meanwhile goes as a new proposal', async () => {
  let proposal = proposalAt('The tea room', DAY_MS);
  serve(getDate, () => proposal);
  const sent = serve(proposeDate, refuse(coinErrors.insufficient_coins));
  await renderApp({path: `propose/${JAN_ID}?counterTo=one`});
  await userEvent.paste(await screen.findByLabelText(/^Note/), 'Later suits me');

  proposal = {...proposal, status: 'cancelled'};
  await happen(() => refresh('dates'));
  await screen.findByText(/no longer open/);
  await userEvent.press(screen.getByRole('button', {name: 'Send proposal'}));

  await screen.findByText('Not enough coins');
  expect(sent[0]?.body).toMatchObject({note: 'Later suits me'});
  expect(sent[0]?.body).not.toHaveProperty('counterTo');
});
