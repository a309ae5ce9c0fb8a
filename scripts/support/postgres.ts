import {execFile} from 'node:child_process';
import {globSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {freePort} from './freePort.ts';

const run = promisify(execFile);

export interface Postgres {
  /** Of its empty `postgres` database. */
  url: string;
  restart(mode: 'fast' | 'immediate'): Promise<void>;
  stop(): Promise<void>;
}

/** The path of one of PostgreSQL's programs. Debian keeps them off the PATH. */
export function postgresProgram(name: string): string {
  return globSync(`/usr/lib/postgresql/*/bin/${name}`).sort().at(-1) ?? name;
}

// PostgreSQL and PgBouncer refuse to run as root.
const NOBODY = 65534;
export const unprivileged = process.getuid?.() === 0 ? {uid: NOBODY, gid: NOBODY} : undefined;

/** A throwaway PostgreSQL on loopback. Only a `durable` one waits for the disk, as production does. */
export async function startPostgres({
  durable = false,
  settings = {} as Record<string, string>,
} = {}): Promise<Postgres> {
  const folder = await mkdtemp(path.join(tmpdir(), 'dating-service-postgres-'));
  if (unprivileged) await chown(folder, unprivileged.uid, unprivileged.gid);
  const data = path.join(folder, 'data');
  const port = await freePort();
  const program = (name: string, ...args: string[]) =>
    run(postgresProgram(name), ['-D', data, ...args], {...unprivileged, cwd: folder});

  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...(!durable && {fsync: 'off', full_page_writes: 'off'}),
    ...settings,
  };
  const flags = Object.entries(all)
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const control = (...args: string[]) =>
    program('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', flags, ...args);

  await program(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(mode) {
      await control('-m', mode, 'restart');
    },
    async stop() {
      await control('-m', 'immediate', 'stop');
      await rm(folder, {recursive: true});
    },
  };
}
