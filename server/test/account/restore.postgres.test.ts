import {execFileSync} from 'node:child_process';
import {cp} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {deleteMe} from '#contract/account/endpoints';
import {getMe} from '#contract/account/me';
import {postgresProgram} from '../../../scripts/support/postgres.ts';
import {say} from '../support/chat.ts';
import {createPostgresDatabase} from '../support/databases.ts';
import {placesHolding} from '../support/tables.ts';
import {startWorld} from '../support/world.ts';

test('a restored dump does not bring back a member who left after it was made', async () => {
  const world = await startWorld();
  const [ola, jan] = [await world.approvedMember('Ola'), await world.approvedMember('Jan')];
  await say(ola, jan, 'Hello');
  const input = execFileSync(postgresProgram('pg_dump'), ['--format=custom', world.databaseUrl!]);
  await ola.call(deleteMe);

  const databaseUrl = await createPostgresDatabase();
  const options = ['--no-owner', '--exit-on-error', `--dbname=${databaseUrl}`];
  execFileSync(postgresProgram('pg_restore'), options, {input});
  const restored = await startWorld({databaseUrl});
  expect(await placesHolding(restored.db, [ola.email])).not.toEqual([]);

  await cp(world.deps.settings.dataDir, restored.deps.settings.dataDir, {recursive: true});
  await restored.restart();

  expect(await placesHolding(restored.db, [ola.email])).toEqual([]);
  await expect(ola.via(restored.server).call(getMe)).rejects.toMatchObject({status: 401});
  await jan.via(restored.server).call(getMe);
});
