import {isDeepStrictEqual} from 'node:util';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {getMe} from '#contract/account/me';
import {nameOf, prepare, samples, startStage} from '../support/stage.ts';
import {fingerprinter} from '../support/tables.ts';
import {hostileInputs} from './hostileValues.ts';

// A refused attempt is meant to be counted.
const COUNTERS = ['rate_limits', 'auth_codes'];

let stage;
let fingerprint;

beforeAll(async () => {
  stage = await startStage();
  fingerprint = await fingerprinter(stage.world.db, COUNTERS);
});
afterAll(() => stage.close());

const withInput = samples.filter(
  ({endpoint}) => endpoint.params ?? endpoint.query ?? endpoint.body,
);

const shown = input => JSON.stringify(input).slice(0, 400);

async function freshCall(sample) {
  stage.world.clock.advance({hours: 1});
  const {caller, input} = await prepare(stage, sample);
  // Gets the hour's note that the caller was active out of the way.
  await caller.send(getMe);
  return {
    send: hostile => caller.send(sample.endpoint, hostile),
    inputs: hostileInputs(sample.endpoint, input),
    before: await fingerprint(),
  };
}

test.for(withInput.map(sample => [nameOf(sample.endpoint), sample]))(
  '%s explains bad input and writes nothing of it',
  async ([, sample]) => {
    let call = await freshCall(sample);

    for (const {input} of call.inputs.filter(({wellFormed}) => !wellFormed)) {
      const response = await call.send(input);
      expect(response.statusCode, shown(input)).toBeOneOf([400, 404, 413]);
      expect(response.json()).toMatchObject({
        code: expect.any(String),
        message: expect.stringMatching(/\w/),
      });
    }
    expect(await fingerprint()).toEqual(call.before);

    for (const [index, {wellFormed}] of call.inputs.entries()) {
      if (!wellFormed) continue;
      const {input} = call.inputs[index];
      const {statusCode} = await call.send(input);
      expect(statusCode, shown(input)).toBeLessThan(500);
      const after = await fingerprint();
      if (statusCode >= 400) expect(after, shown(input)).toEqual(call.before);
      // A call that was taken may have used up what the sample had set up.
      else if (!isDeepStrictEqual(after, call.before)) call = await freshCall(sample);
    }
    await stage.world.drainJobs();
  },
);
