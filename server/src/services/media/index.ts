import {join} from 'node:path';
import * as z from 'zod';
import {commonErrors} from '#contract/common/errors';
import {defineSettings, type Deps, type Provider} from '../deps.ts';
import {Refusal} from '../refusal.ts';
import {allOrNone} from '../settings.ts';
import {folderStore} from './folder.ts';
import type {MediaStore} from './types.ts';

export type {MediaStore};

export const mediaSettings = defineSettings(
  allOrNone(
    z.object({
      S3_BUCKET: z.string(),
      S3_ACCESS_KEY_ID: z.string(),
      S3_SECRET_ACCESS_KEY: z.string(),
      S3_REGION: z.string().default('eu-central-1'),
      S3_ENDPOINT: z.url({protocol: /^https?$/}).optional(),
    }),
  ),
);

/** Whatever stops a store, from an outage to a full disk, is answered as a passing failure. */
function refusingInOutage({log}: Deps, opening: Promise<MediaStore>): MediaStore {
  const outage = (err: unknown): never => {
    log.error({err}, 'media store failed');
    throw new Refusal(commonErrors.service_unavailable);
  };
  return {
    put: (key, bytes) => opening.then(store => store.put(key, bytes)).catch(outage),
    get: key => opening.then(store => store.get(key)).catch(outage),
    remove: key => opening.then(store => store.remove(key)).catch(outage),
    async *keys(folder) {
      yield* (await opening).keys(folder);
    },
    close: async () => (await opening).close(),
  };
}

function inFolder(deps: Deps, name: string): MediaStore {
  return refusingInOutage(deps, Promise.resolve(folderStore(join(deps.settings.dataDir, name))));
}

/** S3 when it is configured, and otherwise a folder under `DATA_DIR`. */
export const mediaStore: Provider<MediaStore> = deps => {
  const settings = deps.use(mediaSettings);
  if (!settings) return inFolder(deps, 'media');

  // The SDK costs tens of megabytes, which a server that does not use it should not pay.
  const store = import('./s3.ts').then(({s3Store}) =>
    s3Store({
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION,
      endpoint: settings.S3_ENDPOINT,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    }),
  );
  return refusingInOutage(deps, store);
};

/** For what must survive a restore, so on a disk it lies outside the folder that a backup replaces. */
export const recordStore: Provider<MediaStore> = deps =>
  deps.use(mediaSettings) ? deps.use(mediaStore) : inFolder(deps, '.');
