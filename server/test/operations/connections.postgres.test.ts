import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {startPgBouncer} from '../../../scripts/support/pgbouncer.ts';
import type {Db} from '../../src/services/database/database.ts';
import {openPostgres} from '../../src/services/database/postgres.ts';
import {startEvents} from '../../src/services/events.ts';
import {createLog} from '../../src/services/log.ts';
import {startQueue} from '../../src/services/queue.ts';
import {meChanged} from '#contract/account/me';
import {createPostgresDatabase} from '../support/databases.ts';

const log = createLog('silent');

function openOneConnection(url: string) {
  const database = openPostgres(url, log, 1);
  onTestFinished(() => database.close());
  return database;
}

test('a value that cannot be serialised fails its own call and no later one', async () => {
  const {db} = openOneConnection(await createPostgresDatabase());
  const echo = async (on: Db, value: object) =>
    (await sql`select ${value}::jsonb as value`.execute(on)).rows;
  const failThenWork = async (on: Db) => {
    await echo(on, {amount: 1});
    await expect(echo(on, {amount: 1n})).rejects.toThrow('BigInt');
    expect(await echo(on, {amount: 2})).toEqual([{value: {amount: 2}}]);
  };

  await failThenWork(db);
  await db.transaction().execute(failThenWork);
  expect(await echo(db, {amount: 3})).toEqual([{value: {amount: 3}}]);
});

test('queries, jobs and events work through PgBouncer, with the settings of each connection', async () => {
  const pooler = await startPgBouncer(await createPostgresDatabase());
  onTestFinished(pooler.stop);
  const database = openOneConnection(pooler.url);

  const settings = sql`select current_setting(${'jit'}) as jit,
    current_setting('idle_in_transaction_session_timeout') as idle`;
  expect((await settings.execute(database.db)).rows).toEqual([{jit: 'off', idle: '20s'}]);

  const events = await startEvents(database);
  onTestFinished(events.stop);
  const job = {name: 'announce', run: () => events.publish(database.db, ['ola'], meChanged, {})};
  const queue = await startQueue(database, [job], log);
  onTestFinished(queue.stop);
  const heard = new Promise(resolve => events.subscribe('ola', resolve));
  await queue.enqueue(database.db, job, {});
  await queue.startWorkers({});
  expect(await heard).toEqual({type: meChanged.type, data: {}, changes: ['me']});
});

test('jobs that release 0.1.0 stored as one bundle still run', async () => {
  const database = openOneConnection(await createPostgresDatabase());
  const ran = Promise.withResolvers<object>();
  const job = {name: 'announce', run: async (_: object, data: object) => ran.resolve(data)};
  const queue = await startQueue(database, [job], log);
  onTestFinished(queue.stop);

  await queue.boss.send('queue.unbundle', {bundle: [{name: job.name, data: {userId: 'ola'}}]});
  await queue.startWorkers({});
  expect(await ran.promise).toEqual({userId: 'ola'});
});
