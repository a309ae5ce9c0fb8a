import {globSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {unzipSync} from 'fflate';
import {sql} from 'kysely';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {refreshSession} from '#contract/auth/endpoints';
import {createClient} from '../../inProcess/client.ts';
import {buildServer} from '../../src/server.ts';
import {openEmbedded} from '../../src/services/database/embedded.ts';
import {createLog} from '../../src/services/log.ts';
import {mediaStore} from '../../src/services/media/index.ts';
import {VERSION} from '../../src/services/version.ts';
import {conversationsOf, say} from '../support/chat.ts';
import {testClock} from '../support/clock.ts';
import {scratchFolder} from '../support/command.ts';
import {connect, createPostgresDatabase} from '../support/databases.ts';
import {drainJobs} from '../support/jobs.ts';
import {scenarios} from '../support/stage.ts';
import {DELIBERATE_BREAKS} from './deliberateBreaks.ts';
import {answerAt} from './served.ts';

const RELEASES = path.join(import.meta.dirname, '../../../test/releases');
const versions = globSync('*/server.json', {cwd: RELEASES}).map(file => path.dirname(file));

async function restore(dump: string) {
  if (!process.env.TEST_POSTGRES_URL) {
    const database = await openEmbedded();
    // The queue's connection is the one that takes several statements at once.
    await database.queueConnection.db.executeSql(`${dump}; reset all; set search_path = public`);
    return database;
  }
  const url = await createPostgresDatabase();
  const client = new pg.Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  return connect(url).database;
}

test('this release has a fixture', () => {
  expect(versions, 'Run `npm run fixture`.').toContain(VERSION);
});

test.each(versions)('what %s stored is served as it was, and can be added to', async version => {
  const read = (name: string) => readFileSync(path.join(RELEASES, version, name));
  const {savedAt, publicUrl, secret, refreshToken, answers} = JSON.parse(`${read('server.json')}`);
  const database = await restore(gunzipSync(read('database.sql.gz')).toString());
  const standIns = await Promise.all(scenarios.flatMap(scenario => scenario.setUp?.() ?? []));
  const server = await buildServer({
    database,
    clock: testClock(new Date(savedAt)),
    log: createLog('silent'),
    mailer: {send: async () => {}},
    extensions: standIns.flatMap(({extensions = []}) => extensions),
    settings: {
      mode: 'production',
      publicUrl,
      secret,
      dataDir: scratchFolder(),
      moderatorEmails: [],
      trustedProxies: [],
      env: Object.assign({}, ...standIns.map(({env}) => env)),
    },
  });
  onTestFinished(async () => {
    for (const part of [server, database, ...standIns]) await part.close?.();
  });
  for (const [key, bytes] of Object.entries(unzipSync(read('media.zip')))) {
    await server.deps.use(mediaStore).put(key, Buffer.from(bytes));
  }

  const http = () => server.http;
  const {accessToken} = await createClient(http).call(refreshSession, {body: {refreshToken}});
  for (const {release, amend} of DELIBERATE_BREAKS) if (release === version) amend?.(answers);
  // A later release may add fields, but not change or drop one.
  for (const [url, answer] of Object.entries(answers)) {
    expect(await answerAt(server.http, accessToken, url), url).toMatchObject(answer);
  }

  const member = createClient(http, async () => accessToken);
  const [{partner, lastMessage}] = await conversationsOf(member);
  const reply = await say(member, {id: partner.userId}, 'Gladly');
  expect(reply.seq).toBe(lastMessage.seq + 1);

  // Jobs that were waiting must still find their worker. Some need a second try, because the
  // fresh stand-ins do not know the members yet.
  await drainJobs(server.deps);
  expect(await drainJobs(server.deps)).toEqual([]);
  expect((await sql`select name from pgboss.job`.execute(database.db)).rows).toEqual([]);
});
