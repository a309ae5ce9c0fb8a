import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {meChanged} from '#contract/account/me';
import type {Tx} from '../../src/services/database/database.ts';
import {pipelined} from '../../src/services/database/pipelined.ts';
import {startWorld} from '../support/world.ts';

const add = (tx: Tx, key: string, count: unknown = 1) =>
  pipelined(
    tx,
    tx.insertInto('rateLimits').values({key, count: count as number, resetsAt: new Date()}),
  );
const keys = (db: Pick<Tx, 'selectFrom'>) => db.selectFrom('rateLimits').select('key').execute();

test('a pipelined statement keeps its place, and its failure undoes the transaction', async () => {
  const {db} = await startWorld();
  const inTransaction = <Result>(work: (tx: Tx) => Promise<Result>) =>
    db.transaction().execute(work);

  expect(await inTransaction(tx => add(tx, 'first').then(() => keys(tx)))).toEqual([
    {key: 'first'},
  ]);

  for (const next of [keys, () => Promise.resolve([])]) {
    const duplicate = inTransaction(async tx => {
      await add(tx, 'second');
      await add(tx, 'first');
      await add(tx, 'third');
      await next(tx);
    });
    await expect(duplicate).rejects.toMatchObject({code: '23505'});
  }

  const unsendable = {size: 1n};
  await expect(
    inTransaction(tx => add(tx, 'second').then(() => add(tx, 'third', unsendable))),
  ).rejects.toThrow();
  await expect(
    inTransaction(tx => add(tx, 'second').then(() => Promise.reject(new Error('Refused')))),
  ).rejects.toThrow('Refused');

  expect(await keys(db)).toEqual([{key: 'first'}]);
});

test('an event reaches each of more members than one notification holds, once', async () => {
  const world = await startWorld();
  const ids = Array.from({length: 400}, () => randomUUID());
  const heard = await Promise.all(ids.map(id => world.eventsOf({id})));

  const audience = sql<{id: string}>`(select unnest(${ids}::uuid[]) as id)`;
  await world.deps.events.publishToMany(world.db, audience, meChanged, {});

  await expect.poll(() => heard).toEqual(ids.map(() => [{type: meChanged.type, data: {}}]));
});
