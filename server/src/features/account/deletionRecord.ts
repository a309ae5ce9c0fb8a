import {basename} from 'node:path/posix';
import {id} from '#contract/common/schemas';
import type {Deps} from '../../services/deps.ts';
import {recordStore} from '../../services/media/index.ts';

// An empty file for each deleted account, named by its id. No restore of the database undoes it.
const FOLDER = 'deletions/';

export function recordDeletion(deps: Deps, userId: string): Promise<void> {
  return deps.use(recordStore).put(FOLDER + userId, new Uint8Array());
}

export async function recordedDeletions(deps: Deps): Promise<Set<string>> {
  const names = await Array.fromAsync(deps.use(recordStore).keys(FOLDER), key => basename(key));
  return new Set(names.filter(name => id.safeParse(name).success));
}
