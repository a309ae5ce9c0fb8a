import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {chmod, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {freePort} from './freePort.ts';
import {unprivileged} from './postgres.ts';

// Debian keeps it off an ordinary user's PATH.
const PROGRAM = existsSync('/usr/sbin/pgbouncer') ? '/usr/sbin/pgbouncer' : 'pgbouncer';

/** A throwaway PgBouncer on loopback, with its defaults, in front of the database at this URL. */
export async function startPgBouncer(
  databaseUrl: string,
): Promise<{url: string; stop: () => Promise<void>}> {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = await mkdtemp(path.join(tmpdir(), 'dating-service-pgbouncer-'));
  await chmod(folder, 0o755);
  const settings = path.join(folder, 'pgbouncer.ini');
  const lines = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port} user=${url.username}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
  ];
  await writeFile(settings, `${lines.join('\n')}\n`);

  const child = spawn(PROGRAM, [settings], {...unprivileged, cwd: folder});
  const exited = once(child, 'close');
  await new Promise<void>((resolve, reject) => {
    let log = '';
    child.stderr.on('data', chunk => {
      log += String(chunk);
      if (log.includes('process up')) resolve();
    });
    exited.then(() => reject(new Error(`PgBouncer did not start: ${log}`)), reject);
  });

  url.port = String(port);
  return {
    url: url.href,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, {recursive: true});
    },
  };
}
