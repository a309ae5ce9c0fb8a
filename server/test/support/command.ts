import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, onTestFinished} from 'vitest';
import {freePort} from '../../../scripts/support/freePort.ts';

export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'dating-service-scratch-'));
  onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

const CLI = new URL('../../cli.ts', import.meta.url).href;

/** `dating-service` from the source, with no web app. */
export const FROM_SOURCE = [
  process.execPath,
  '--input-type=module',
  '--eval',
  `await (await import('${CLI}')).main(process.argv.slice(1), process.cwd())`,
  '--',
];

/** Starts a command with only these settings, and kills it when the test ends. */
export function startCommand([program, ...args]: string[], env: Record<string, string> = {}) {
  const child = spawn(program, args, {cwd: scratchFolder(), env: {PATH: process.env.PATH, ...env}});
  const exited = once(child, 'close').then(([status]) => status as number | null);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });

  return {
    exited,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
    /** Resolves to the first group of the pattern, once the command has printed it. */
    async printed(pattern: RegExp) {
      const settled = () => pattern.test(output) || child.exitCode !== null;
      await expect.poll(settled, {timeout: 110_000}).toBe(true);
      expect(output).toMatch(pattern);
      return pattern.exec(output)[1];
    },
  };
}

export async function productionEnv(databaseUrl: string, smtpUrl: string) {
  const port = String(await freePort());
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET: 'Mq3v9XbT7yKc2LwP5nRz8HdJ4fGs6AeU',
    HOST: '127.0.0.1',
    PORT: port,
  };
}
