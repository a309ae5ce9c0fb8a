import {afterAll, beforeAll, expect, test} from 'vitest';
import {getOpenApi} from '#contract/system/endpoints';
import {endpoints, nameOf, prepare, samples, startStage} from '../support/stage.ts';

let stage;
let people;

beforeAll(async () => {
  stage = await startStage();
  const {world} = stage;
  const suspended = await world.approvedMember('Igor');
  await world.db
    .updateTable('users')
    .set({status: 'suspended'})
    .where('id', '=', suspended.id)
    .execute();
  people = {
    stranger: world.stranger,
    suspended,
    newcomer: await world.account(),
    outsider: await world.approvedMember('Olaf'),
    moderator: stage.moderator,
  };
});
afterAll(() => stage.close());

const unauthorized = [401, 'unauthorized'];
const suspended = [423, 'suspended'];
const noProfile = [403, 'profile_required'];
const forbidden = [403, 'forbidden'];

const REFUSED = {
  public: {},
  anyAccount: {stranger: unauthorized},
  activeAccount: {stranger: unauthorized, suspended},
  member: {stranger: unauthorized, suspended, newcomer: noProfile, moderator: noProfile},
  moderator: {stranger: unauthorized, suspended, newcomer: forbidden, outsider: forbidden},
};

const namesWith = access =>
  endpoints
    .filter(endpoint => endpoint.access === access)
    .map(nameOf)
    .sort();

test('these endpoints, and no others, are open to strangers', () => {
  expect(namesWith('public')).toEqual([
    'GET /catalogue',
    'GET /cities',
    'GET /health',
    'GET /health/live',
    'GET /openapi.json',
    'GET /photos/{id}/{size}',
    'POST /auth/code',
    'POST /auth/refresh',
    'POST /auth/session',
    'POST /auth/sign-out',
    'POST /public-reports',
    'POST /receipts/lookup',
    'POST /stores/app-store/notifications',
    'POST /stores/google-play/notifications',
    'POST /webhooks/tencent',
  ]);
});

test('a suspended member can only read the notice, appeal, export and delete', () => {
  expect(namesWith('anyAccount')).toEqual([
    'DELETE /me',
    'GET /me/export',
    'GET /me/suspension',
    'POST /notices/{id}/appeal',
  ]);
});

test('everything under /moderation is for moderators', () => {
  const under = endpoints.filter(({path}) => path.startsWith('/moderation')).map(nameOf);
  expect(under.sort()).toEqual(namesWith('moderator'));
});

test('every endpoint has a sample call and a place in the OpenAPI document', async () => {
  const names = endpoints.map(nameOf).sort();
  expect([...new Set(samples.map(({endpoint}) => nameOf(endpoint)))].sort()).toEqual(names);

  const {paths} = (await people.stranger.send(getOpenApi)).json();
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(documented.sort()).toEqual(names);
});

test.for(samples.map(sample => [nameOf(sample.endpoint), sample]))(
  '%s keeps to its declared access',
  async ([, sample]) => {
    const {endpoint} = sample;
    stage.world.clock.advance({hours: 1});
    const {caller, input} = await prepare(stage, sample);

    for (const [who, refusal] of Object.entries(REFUSED[endpoint.access])) {
      const response = await people[who].send(endpoint, input);
      expect([response.statusCode, response.json().code], who).toEqual(refusal);
    }

    const takesOwnId = sample.ownIdInBody || (endpoint.params && !sample.openToOthers);
    if (takesOwnId && !['public', 'moderator'].includes(endpoint.access)) {
      // Someone in the caller's own position, for whom only the id is wrong.
      const outsider =
        endpoint.path === '/profile' && endpoint.method === 'POST'
          ? people.newcomer
          : people.outsider;
      const response = await outsider.send(endpoint, input);
      expect(response.statusCode, `with someone else's id: ${response.body}`).toBeOneOf([
        400, 403, 404, 409,
      ]);
    }

    const response = await caller.send(endpoint, input);
    expect(response.statusCode, response.body).toBeOneOf([200, 204]);
  },
);
