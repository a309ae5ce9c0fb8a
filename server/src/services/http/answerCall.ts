import * as z from 'zod';
import {HEADERS, type Endpoint} from '#contract/common/endpoint';
import {ownWrite} from '#contract/socket/frames';
import {parseInput} from './parseInput.ts';
import {withReceipt} from './receipts.ts';
import type {Call, Route} from './route.ts';

const writeHeaders = z.object({
  [HEADERS.receiptKey]: z.uuidv4().optional(),
  [HEADERS.origin]: z.uuid().optional(),
});

async function run(route: Route, call: Call<Endpoint>): Promise<unknown> {
  const {response, produces} = route.endpoint;
  const answer: unknown = await route.handler(call);
  if (response) return response.parse(answer);
  return produces && answer;
}

async function tellOwnDevices(
  {changes, hidesMember}: Endpoint,
  {deps, caller, request}: Call<Endpoint>,
  origin?: string,
) {
  if (!caller || !changes?.length) return;
  const hiddenId = hidesMember && (request.params as {userId: string}).userId;
  await deps.events
    .publish(deps.db, [caller.userId], {...ownWrite, changes}, {origin, hiddenId})
    // The write stands, and a device that missed the news catches up when its socket reconnects.
    .catch((error: unknown) => request.log.warn({err: error}, 'write not announced'));
}

/** Runs a route's handler, with what the contract promises of every write. */
export async function answerCall(route: Route, call: Call<Endpoint>): Promise<unknown> {
  const {ifLost} = route.endpoint;
  if (!ifLost) return run(route, call);

  const {deps, caller, request, reply} = call;
  const headers = parseInput(writeHeaders, request.headers);
  async function write() {
    const body = await run(route, call);
    await tellOwnDevices(route.endpoint, call, headers[HEADERS.origin]);
    return body;
  }

  const key = headers[HEADERS.receiptKey];
  if (ifLost === 'background' || !key) return write();
  const asked = [caller?.userId, request.method, request.url, call.body];
  const {body, cookies} = await withReceipt(deps, {key, request: asked}, async () => ({
    body: await write(),
    cookies: reply.getHeader('set-cookie'),
  }));
  if (cookies) reply.removeHeader('set-cookie').header('set-cookie', cookies);
  return body;
}
