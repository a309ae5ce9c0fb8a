import {expect, test} from 'vitest';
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
