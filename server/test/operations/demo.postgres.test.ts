import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {startDemo} from '../../demo/demo.ts';
import {startSmtp} from '../stand-ins/smtp.ts';
import {scratchFolder} from '../support/command.ts';
import {connect, createPostgresDatabase} from '../support/databases.ts';
import {apiOf, deliveredCodes, MODERATOR} from '../support/mainJob.ts';

test('two demos on one PostgreSQL take each other’s codes and tokens', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const env = {
    DATABASE_URL: await createPostgresDatabase(),
    SMTP_URL: smtp.url,
    PORT: '0',
    DEMO_MEMBERS: '0',
    MODERATOR_EMAILS: MODERATOR,
  };
  async function start() {
    const demo = await startDemo({...env, DATA_DIR: scratchFolder()}, {print() {}});
    onTestFinished(() => demo.stop());
    return demo.url;
  }
  const [one, other] = await Promise.all([start(), start()]);

  await apiOf(one)('POST', '/auth/code', {email: MODERATOR});
  const code = await deliveredCodes(smtp)(MODERATOR);
  const {accessToken} = await apiOf(other)('POST', '/auth/session', {email: MODERATOR, code});

  for (const url of [one, other])
    expect(await apiOf(url, accessToken)('GET', '/me')).toMatchObject({role: 'moderator'});
});

test('a demo that is pointed at an older production database does not migrate it', async () => {
  const url = await createPostgresDatabase();
  const {database} = connect(url);
  onTestFinished(() => database.close());
  await sql`create table installation (
    only_row boolean primary key default true, mode text)`.execute(database.db);
  await sql`insert into installation (mode) values ('production')`.execute(database.db);

  await expect(
    startDemo({DATABASE_URL: url, DATA_DIR: scratchFolder(), PORT: '0'}, {print() {}}),
  ).rejects.toThrow('this is a production database');
  const tables = await database.db.introspection.getTables({withInternalKyselyTables: true});
  expect(tables.map(({name}) => name)).toEqual(['installation']);
});
