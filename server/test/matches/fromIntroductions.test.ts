import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {openEmbedded} from '../../src/services/database/embedded.ts';
import {migrate} from '../../src/services/database/migrate.ts';

const DUMP = new URL('../../../test/releases/0.1.0/database.sql.gz', import.meta.url);

test('0.1.0’s mutual introductions open as matches, and a one-sided answer is no like', async () => {
  const database = await openEmbedded();
  onTestFinished(() => database.close());
  const {db, queueConnection} = database;
  await queueConnection.db.executeSql(
    `${gunzipSync(readFileSync(DUMP))}; reset all; set search_path = public;
    delete from introductions; delete from blocks`,
  );
  const members = await db.selectFrom('profiles').select('userId').orderBy('userId').execute();
  const [ola, mutual, silent, unwanted, blocked] = members.map(({userId}) => userId);
  await sql`insert into introductions values
    (${ola}, ${mutual}, '2027-03-01', 'interested', 'interested'),
    (${ola}, ${silent}, '2027-03-01', 'interested', null),
    (${ola}, ${unwanted}, '2027-03-01', 'not_for_me', 'interested'),
    (${ola}, ${blocked}, '2027-03-01', 'interested', 'interested')`.execute(db);
  await sql`insert into blocks values (${blocked}, ${ola}, now())`.execute(db);

  await migrate(db);

  const match = {kind: 'like', waiting: false, matchedAt: new Date('2027-02-28T23:00:00Z')};
  expect(
    await db.selectFrom('choices').selectAll().orderBy('ownerId').orderBy('targetId').execute(),
  ).toMatchObject([
    {ownerId: ola, targetId: mutual, ...match},
    {ownerId: ola, targetId: unwanted, kind: 'pass'},
    {ownerId: mutual, targetId: ola, ...match},
  ]);
});
