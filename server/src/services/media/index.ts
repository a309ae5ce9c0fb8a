import {join} from 'node:path';
import * as z from 'zod';
import {commonErrors} from '#contract/common/errors';
import {defineSettings, type Provider} from '../deps.ts';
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

/** S3 when it is configured, and otherwise a folder under `DATA_DIR`. */
export const mediaStore: Provider<MediaStore> = deps => {
  const settings = deps.use(mediaSettings);
  if (!settings) return folderStore(join(deps.settings.dataDir, 'media'));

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
  const outage = (err: unknown): never => {
    deps.log.error({err}, 'media store failed');
    throw new Refusal(commonErrors.service_unavailable);
  };
  return {
    put: (key, bytes) => store.then(s3 => s3.put(key, bytes)).catch(outage),
    get: key => store.then(s3 => s3.get(key)).catch(outage),
    remove: key => store.then(s3 => s3.remove(key)).catch(outage),
    async *keys() {
      yield* (await store).keys();
    },
    close: async () => (await store).close(),
  };
};
