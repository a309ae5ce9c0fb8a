import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const OUTPUT = join(ROOT, 'dist/phone');

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const APP_ID = 'com.datingservice.app';
export const SCHEME = 'datingservice';

export function read(...path: string[]): string {
  return readFileSync(join(ROOT, ...path), 'utf8');
}

export const COMPONENT_NAME = (JSON.parse(read('app.json')) as {name: string}).name;

/** Resolves to what the program printed. */
export async function run(
  program: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<string> {
  const options = {cwd: ROOT, env: {...process.env, ...env}, maxBuffer: 2 ** 26};
  return (await promisify(execFile)(program, args, options)).stdout;
}
