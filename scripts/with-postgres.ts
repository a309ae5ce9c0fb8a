// Runs a command with TEST_POSTGRES_URL naming a throwaway PostgreSQL.
import {spawnSync} from 'node:child_process';
import {startPostgres} from './support/postgres.ts';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
// Ctrl-C ends the command, and this process stays to clean up.
process.on('SIGINT', () => {});
const {status} = spawnSync(command, args, {
  stdio: 'inherit',
  env: {...process.env, TEST_POSTGRES_URL: postgres.url},
});
await postgres.stop();
process.exitCode = status ?? 1;
