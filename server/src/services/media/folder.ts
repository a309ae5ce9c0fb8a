import {accessSync, constants, mkdirSync} from 'node:fs';
import {mkdir, opendir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join, relative, sep} from 'node:path';
import {SettingsError} from '../settings.ts';
import type {MediaStore} from './types.ts';

const PRIVATE = {recursive: true, mode: 0o700};

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function folderStore(root: string): MediaStore {
  try {
    mkdirSync(root, PRIVATE);
    accessSync(root, constants.W_OK);
  } catch (cause) {
    throw new SettingsError(`DATA_DIR: photos cannot be written to ${root}`, {cause});
  }
  return {
    async put(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), PRIVATE);
      // The photo's row is on the disk by the time the upload is answered, so its file must be too.
      await writeFile(path, bytes, {flush: true});
    },
    get: key => readFile(join(root, key)).catch(nullIfMissing),
    remove: key => rm(join(root, key), {force: true}),
    async *keys(folder = '') {
      const entries = await opendir(join(root, folder), {recursive: true}).catch(nullIfMissing);
      for await (const entry of entries ?? []) {
        if (!entry.isFile()) continue;
        yield relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/');
      }
    },
    async close() {},
  };
}
