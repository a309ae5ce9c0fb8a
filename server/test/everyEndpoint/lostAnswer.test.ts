import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {deleteMe} from '#contract/account/endpoints';
import {HEADERS} from '#contract/common/endpoint';
import {findReceipt} from '#contract/system/endpoints';
import {endpoints, nameOf, prepare, samples, startStage} from '../support/stage.ts';
import {fingerprinter} from '../support/tables.ts';

// A repeat may count as an attempt, leave a receipt, and have the index look at a profile again.
const BOOKKEEPING = ['rate_limits', 'ranking_changes', 'receipts'];

let stage;
let fingerprint;
beforeAll(async () => {
  stage = await startStage();
  fingerprint = await fingerprinter(stage.world.db, BOOKKEEPING, 'content');
});
afterAll(() => stage.close());

const writes = samples.filter(({endpoint}) => !endpoint.about);

test('every endpoint is either a read, or a write that says how a lost answer is found out', () => {
  const unclear = endpoints.filter(({about, ifLost}) => !about === !ifLost);
  expect(unclear.map(nameOf)).toEqual([]);
});

test.for(writes.map(sample => [nameOf(sample.endpoint), sample]))(
  '%s, sent again after a lost answer, tells what happened and does nothing more',
  async ([, sample]) => {
    const {endpoint} = sample;
    const {world} = stage;
    world.clock.advance({hours: 1});
    const {caller, input} = await prepare(stage, sample);
    const key = randomUUID();
    const send = (under: string) =>
      caller.send(endpoint, {...input, headers: {...input.headers, [HEADERS.receiptKey]: under}});
    const outcome = async () => (await world.stranger.call(findReceipt, {body: {key}})).outcome;

    const lost = await send(key);
    expect(lost.statusCode, lost.body).toBeOneOf([200, 204]);
    const before = await fingerprint();
    const again = await send(endpoint.ifLost === 'receipt' ? key : randomUUID());

    expect(await outcome()).toBe(endpoint.ifLost === 'background' ? 'none' : 'done');
    // A deletion takes its session along, so there the receipt is the whole answer.
    if (endpoint === deleteMe) expect(again.statusCode).toBe(401);
    else expect([again.statusCode, again.body]).toEqual([lost.statusCode, lost.body]);
    expect(await fingerprint()).toEqual(before);
  },
);
