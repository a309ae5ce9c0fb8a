import {mkdir, opendir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join, relative, sep} from 'node:path';
import type {MediaStore} from './types.ts';

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function folderStore(root: string): MediaStore {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), {recursive: true, mode: 0o700});
      await writeFile(path, bytes);
    },
    get: key => readFile(join(root, key)).catch(nullIfMissing),
    remove: key => rm(join(root, key), {force: true}),
    async *keys() {
      const entries = await opendir(root, {recursive: true}).catch(nullIfMissing);
      for await (const entry of entries ?? []) {
        if (!entry.isFile()) continue;
        yield relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/');
      }
    },
    async close() {},
  };
}
