import {screen, userEvent} from '@testing-library/react-native';
import {reportMember} from '#contract/reports/endpoints';
import {findReceipt} from '#contract/system/endpoints';
import {NO_RESPONSE, serve} from '../../../test/support/api';
import {JAN_ID} from '../../../test/support/fixtures';
import {happen} from '../../../test/support/phone';
import {renderApp} from '../../../test/support/render';
import {reportServerAnswered} from '../../services/connectivity';
import {endSession} from '../../services/session';

const UNCONFIRMED = /could not confirm/;
const details = () => screen.findByLabelText(/What happened/);
const send = () => userEvent.press(screen.getByRole('button', {name: 'Send report'}));
const reconnect = () => happen(() => reportServerAnswered(true));
const open = () => renderApp({path: `report/${JAN_ID}`});

async function fillIn() {
  await open();
  await userEvent.press(await screen.findByRole('radio', {name: 'Fake profile'}));
  await userEvent.paste(await details(), 'These photos are');
}

async function sendUnconfirmed() {
  const lost = serve(reportMember, NO_RESPONSE);
  await fillIn();
  await send();
  await screen.findByText(UNCONFIRMED);
  return lost[0]?.body;
}

/** A test cannot kill the app, but an expired session leaves its forms just as abruptly. */
async function restart() {
  await happen(() => endSession('expired'));
  await screen.unmount();
  reportServerAnswered(true);
  await open();
}

test('a half-typed report is back after a restart', async () => {
  await fillIn();
  await restart();

  expect(await details()).toHaveDisplayValue('These photos are');
  expect(screen.getByRole('radio', {name: 'Fake profile'})).toBeChecked();
});

test('an unconfirmed report that is sent again after a restart is the same report', async () => {
  const first = await sendUnconfirmed();
  await restart();
  await details();
  const again = serve(reportMember, {id: JAN_ID});

  await send();
  await screen.findByText('Thank you for telling us');
  expect(again.map(({body}) => body)).toEqual([first]);
});

test('a report that turns out to have arrived ends with thanks, without another tap', async () => {
  const first = await sendUnconfirmed();
  serve(findReceipt, {outcome: 'done'});
  const again = serve(reportMember, {id: JAN_ID});

  await reconnect();
  await screen.findByText('Thank you for telling us');
  expect(again.map(({body}) => body)).toEqual([first]);
});

test('a report that turns out not to have arrived waits for her', async () => {
  await sendUnconfirmed();
  serve(findReceipt, {outcome: 'none'});
  const again = serve(reportMember, {id: JAN_ID});

  await reconnect();
  await screen.findByText(/did not go through/);
  expect(screen.queryByText(UNCONFIRMED)).toBeNull();
  expect(again).toEqual([]);
});

test('words added to an unconfirmed report leave only when she sends them, as a new one', async () => {
  const first = await sendUnconfirmed();
  await userEvent.paste(await details(), 'These photos are my cousin’s');
  serve(findReceipt, {outcome: 'done'});
  const again = serve(reportMember, {id: JAN_ID});

  await reconnect();
  await screen.findByText(/did go through/);
  expect(again).toEqual([]);
  await send();
  await screen.findByText('Thank you for telling us');
  expect(again[0]?.body?.clientId).not.toBe(first?.clientId);
});
