import {act, screen, waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import * as z from 'zod';
import {getMe} from '#contract/account/me';
import {getThread, listConversations, listMessages} from '#contract/chat/endpoints';
import {messageAdded} from '#contract/chat/events';
import type {Endpoint} from '#contract/common/endpoint';
import type {ServerEvent} from '#contract/common/event';
import {getDealBreakers} from '#contract/dealBreakers/endpoints';
import {discover} from '#contract/discovery/endpoints';
import {getMember} from '#contract/members/endpoints';
import {getCase} from '#contract/moderation/queue';
import {updateProfile} from '#contract/profile/endpoints';
import {serve} from '../../../test/support/api';
import {
  cardOf,
  JAN_ID,
  meOf,
  OLA_ID,
  ownProfileOf,
  sessionOf,
} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/render';
import {
  endpoints,
  events,
  LATER_ID,
  laterSamplesOf,
  serveSamples,
} from '../../../test/support/sampleApi';
import {saveProfile} from '../profile';
import {call} from '../../services/http';
import {http} from '../../services/http/transport';
import {socket} from '../../services/socket';
import {adoptSession} from '../../services/session';

const NOTICE = 'Update the app to see this';

const laterSamples = (schema: z.ZodType) => laterSamplesOf(z.toJSONSchema(schema));

/** Answers without holding the answer to this release's contract. */
const serveLater = (endpoint: Endpoint, answer: unknown) =>
  serve({...endpoint, response: z.unknown()}, answer);

/** What the app makes of each answer that a later server may give. */
async function readingsOf(endpoint: Endpoint) {
  await adoptSession(sessionOf(OLA_ID));
  const readings = [];
  for (const {at, value} of laterSamples(endpoint.response!)) {
    serveLater(endpoint, value);
    readings.push({at, ...(await call(endpoint, {params: {}, body: {}}))});
  }
  return readings;
}

const placesRefused = async (endpoint: Endpoint) =>
  (await readingsOf(endpoint)).filter(({error}) => error).map(({at}) => at);

/** What listeners hear of each form that a later server may give an event. */
function hearingsOf(event: ServerEvent) {
  const opened = jest.spyOn(globalThis, 'WebSocket');
  const line = {close() {}, onmessage(_: {data: string}) {}};
  opened.mockImplementation(() => line as never);
  socket.start();
  const hearings = laterSamples(event.data).map(({at, value}) => {
    const heard: unknown[] = [];
    const stop = socket.on(event, data => heard.push(data));
    line.onmessage({data: JSON.stringify({type: LATER_ID, data: value})});
    line.onmessage({data: JSON.stringify({type: event.type, data: value})});
    stop();
    return {at, heard};
  });
  socket.stop();
  opened.mockRestore();
  return hearings;
}

const withIds = endpoints.filter(({response}) => response && laterSamples(response).length > 0);

test.each(withIds)(
  'no screen is handed an id that it does not know by $method $path',
  async endpoint => {
    for (const {at, data, error} of await readingsOf(endpoint)) {
      const problem = error ? error.message : endpoint.response!.safeParse(data).error?.message;
      expect({at, problem}).toEqual({at, problem: error && NOTICE});
    }
  },
);

test('a list never fails because of one item', async () => {
  const lists = withIds.filter(
    ({response}) => response instanceof z.ZodObject && 'items' in response.shape,
  );
  for (const list of lists) {
    expect((await placesRefused(list)).filter(at => at.startsWith('.items[]'))).toEqual([]);
  }
});

test('the app opens with any account but one whose own gender or goal it cannot show', async () => {
  // Any other place that is listed here needs `whenUnknown` in the contract.
  const refused = await placesRefused(getMe);
  expect(refused.filter(at => !/\.(gender|goal)$/.test(at))).toEqual([]);
});

test('an account that cannot be shown leads to the store', async () => {
  const shown = renderApp();
  serveLater(getMe, meOf({profile: ownProfileOf({goal: LATER_ID as never})}));
  await shown;
  expect(await screen.findByRole('button', {name: 'Update the app'})).toBeOnTheScreen();
});

test('no list is saved without the ids that the app could not show', async () => {
  await adoptSession(sessionOf(OLA_ID));
  const saves = serve(updateProfile, ownProfileOf());
  serveLater(getMe, meOf({profile: ownProfileOf({interests: ['books', LATER_ID as never]})}));
  await call(getMe);

  expect((await saveProfile({interests: ['cinema']})).error?.message).toMatch(/Update the app/);
  await saveProfile({bio: 'Hello'});
  expect(saves.map(({body}) => body)).toEqual([{bio: 'Hello'}]);
  expect((await readingsOf(getDealBreakers)).filter(({error}) => !error)).toEqual([]);
});

test('no conversation or message is ever left out', async () => {
  for (const list of [listConversations, listMessages]) {
    for (const {at, data} of await readingsOf(list)) {
      if (at.startsWith('.items[]')) expect({at, data}).toMatchObject({data: {items: [{}, {}]}});
    }
  }
  expect(await placesRefused(getThread)).toEqual([]);
  expect(hearingsOf(messageAdded).filter(({heard}) => heard.length !== 1)).toEqual([]);
});

test('a moderator sees all of a case or none of it', async () => {
  expect((await readingsOf(getCase)).filter(({error}) => !error)).toEqual([]);
});

test.each(events.filter(({data}) => laterSamples(data).length > 0))(
  'listeners to $type hear only what they know',
  event => {
    const heard = hearingsOf(event).flatMap(hearing => hearing.heard);
    expect(JSON.stringify(heard)).not.toContain(LATER_ID);
  },
);

test("a new refusal is shown in the server's own words", async () => {
  const refusal = {code: LATER_ID, message: 'Not on Sundays.'};
  await adoptSession(sessionOf(OLA_ID));
  http.defaults.adapter = config => {
    const response = {status: 451, statusText: '', data: refusal, headers: {}, config};
    throw new AxiosError('Refused', undefined, config, undefined, response);
  };
  expect((await call(discover)).error).toMatchObject(refusal);
});

test('Discover leaves out a value or a card that it does not know, and shows the rest', async () => {
  const items = [
    {...cardOf(), sharedValues: [LATER_ID, 'honesty']},
    {...cardOf({userId: 'another', displayName: 'Igor'}), goal: LATER_ID},
  ];
  serveLater(discover, {items, nextCursor: null, empty: null});
  await renderApp();

  expect(await screen.findByText('Jan, 36')).toBeOnTheScreen();
  expect(screen.getByText(/honesty/i)).toBeOnTheScreen();
  expect(screen.queryByText('Igor, 36')).toBeNull();
});

test('a profile that cannot be shown asks for an update', async () => {
  serveLater(getMember, laterSamples(getMember.response).find(({at}) => at === '.goal')!.value);
  await renderApp({path: `members/${JAN_ID}`});
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('a write whose answer cannot be shown still reloads what it changed', async () => {
  await renderApp();
  const reloads = serve(getMe, meOf());
  const {value} = laterSamples(updateProfile.response).find(({at}) => at === '.goal')!;
  serveLater(updateProfile, value);

  const {error} = await act(() => call(updateProfile, {body: {hideAge: true}}));
  expect(error?.message).toBe(NOTICE);
  await waitFor(() => expect(reloads).toHaveLength(1));
});

test('a new kind of message asks for an update', async () => {
  serveSamples();
  for (const endpoint of [getThread, listConversations, listMessages]) {
    const later = laterSamples(endpoint.response).find(({at}) =>
      /(Message|items\[])\.content\.kind$/.test(at),
    );
    const {items, ...answer} = later!.value as {items?: object[]};
    // The sample requests hold this same message as a kind that is known.
    serveLater(endpoint, {...answer, items: items?.slice(1), requests: undefined});
  }
  await renderApp({path: `messages/${JAN_ID}`});
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});
