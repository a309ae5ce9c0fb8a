// Plain JavaScript with no imports from the project, because it must run on an old Node.
import {spawn, spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const NODE_MAJOR = 24;

export const root = fileURLToPath(new URL('..', import.meta.url));
export const nodeIsNewEnough = Number.parseInt(process.versions.node) >= NODE_MAJOR;

/** The folder that holds a new enough `node`, which micromamba fetches if this one is too old. */
export function nodeFolder() {
  if (nodeIsNewEnough) return path.dirname(process.execPath);
  const toolchain = path.join(root, '.toolchain');
  const folder = path.join(toolchain, 'bin');
  if (existsSync(path.join(folder, 'node'))) return folder;

  console.error(
    `Node ${process.versions.node} is too old. Fetching Node ${NODE_MAJOR} into ${toolchain}`,
  );
  const args = [
    'create',
    '--quiet',
    '--yes',
    '--prefix',
    toolchain,
    '--channel',
    'conda-forge',
    `nodejs=${NODE_MAJOR}`,
  ];
  if (spawnSync('micromamba', args, {stdio: ['ignore', 'ignore', 'inherit']}).status !== 0) {
    console.error(
      `Install Node ${NODE_MAJOR} or later (or micromamba, which can fetch it) and try again.`,
    );
    process.exit(1);
  }
  return folder;
}

/** Runs a command with the new enough Node first on the PATH, and resolves to its exit status. */
export function runOnNewNode(command, args, options = {}) {
  const env = {...process.env, PATH: nodeFolder() + path.delimiter + process.env.PATH};
  const child = spawn(command, args, {stdio: 'inherit', env, ...options});
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  return new Promise(resolve => child.on('exit', status => resolve(status ?? 1)));
}
