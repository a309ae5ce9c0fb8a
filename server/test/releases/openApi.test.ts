import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, expect, test} from 'vitest';
import {features} from '../../src/features/index.ts';
import {allRoutes} from '../../src/routes/index.ts';
import {openApiDocument} from '../../src/services/http/openApi.ts';
import {VERSION} from '../../src/services/version.ts';
import {apiBreaks, operationsOf} from './apiBreaks.ts';
import {DELIBERATE_BREAKS} from './deliberateBreaks.ts';

const FOLDER = path.join(import.meta.dirname, '../../../test/openapi');
const releases = readdirSync(FOLDER).map(file => path.basename(file, '.json'));
const operationsIn = release =>
  operationsOf(JSON.parse(readFileSync(path.join(FOLDER, `${release}.json`), 'utf8')));

const endpoints = allRoutes(features).map(route => route.endpoint);
const today = JSON.parse(JSON.stringify(await openApiDocument(endpoints, VERSION)));

test('this release has a saved document', () => {
  expect(releases, 'Run `npm run fixture`.').toContain(VERSION);
});

test.each(releases)('clients of %s keep working', release => {
  const breaks = apiBreaks(operationsIn(release), operationsOf(today));
  const meant = DELIBERATE_BREAKS.filter(entry => entry.release === release);

  const accidents = breaks.filter(line => !meant.some(({change}) => change?.test(line)));
  expect(accidents, 'Undo these, or give the reason in deliberateBreaks.ts').toEqual([]);
  const outdated = meant.filter(({change}) => change && !breaks.some(line => change.test(line)));
  expect(outdated, 'These break nothing').toEqual([]);
});

test('a generated client has a name for each operation, body and answer', () => {
  const operations = Object.values(today.paths).flatMap(Object.values);
  expect(new Set(operations.map(({operationId}) => operationId)).size).toBe(endpoints.length);
  const unnamed = operations.filter(({requestBody, responses}) =>
    [requestBody, responses[200]]
      .map(part => part?.content['application/json']?.schema)
      .some(schema => schema && !schema.$ref),
  );
  expect(unnamed).toEqual([]);
  const nested = [today.paths, ...Object.values(today.components.schemas).flatMap(Object.values)];
  const withoutUploads = (key, part) => (key === 'multipart/form-data' ? undefined : part);
  expect(JSON.stringify(nested, withoutUploads).match(/.{0,60}"(properties|enum)":/g)).toBeNull();

  const named = name => ({$ref: `#/components/schemas/${name}`});
  const {MemberCard, DiscoverResponse} = today.components.schemas;
  expect(today.paths['/discover'].get.operationId).toBe('discover');
  expect(DiscoverResponse.properties.items.items).toEqual(named('MemberCard'));
  expect(MemberCard.properties.gender).toEqual(named('Gender'));
});

describe('the comparison', () => {
  const before = operationsIn('0.1.0');
  const json = part => part.content['application/json'].schema;

  function breaksAfter(change) {
    const all = structuredClone(before);
    const send = all['POST /messages'];
    change({
      all,
      send,
      body: json(send.requestBody),
      message: json(send.responses[200]),
      profile: json(all['POST /profile'].requestBody).properties,
      verification: json(all['GET /verification'].responses[200]),
    });
    return apiBreaks(before, all);
  }

  test.each([
    ['is gone', ({all}) => delete all['POST /messages']],
    ['is now for moderator only', ({send}) => (send['x-access'] = 'moderator')],
    ['no longer answers 200', ({send}) => delete send.responses[200]],
    ['unauthorized is no longer a 401', ({send}) => (send.responses[499] = send.responses[401])],
    ['parameters.x is now required', ({send}) => send.parameters.push({name: 'x', required: true})],
    ['body.mood is now required', ({body}) => body.required.push('mood')],
    ['body.text is gone', ({body}) => delete body.properties.text],
    ['body.text has a stricter maxLength', ({body}) => body.properties.text.maxLength--],
    ['body.text no longer takes string', ({body}) => (body.properties.text.type = 'number')],
    ['body.gender no longer takes woman', ({profile}) => profile.gender.enum.shift()],
    ['200.seq is gone', ({message}) => delete message.properties.seq],
    ['200.id can now be missing', ({message}) => message.required.shift()],
    ['200.id can now be null', ({message}) => (message.properties.id.type = ['string', 'null'])],
    ['200.kind has replaced text', ({message}) => (message.properties.kind.enum[0] = 'words')],
    ['200.sentAt is no longer a date-time', ({message}) => delete message.properties.sentAt.format],
    ['200.status is gone', ({verification}) => delete verification.oneOf[1].properties.status],
  ])('finds that %s', (line, change) => {
    expect(breaksAfter(change)).toEqual([expect.stringContaining(`: ${line}`)]);
  });

  test('allows whatever only adds', () => {
    const additions = ({all, send, body, message, profile, verification}) => {
      all['POST /waves'] = send;
      send.parameters.push({name: 'x', schema: {}});
      send['x-access'] = 'activeAccount';
      body.properties.mood = message.properties.mood = {type: 'string'};
      body.properties.text.maxLength++;
      profile.gender.enum.push('new');
      message.properties.kind.enum.push('new');
      verification.oneOf.push({type: 'object', properties: {status: {const: 'new'}}});
    };
    expect(breaksAfter(additions)).toEqual([]);
  });
});
