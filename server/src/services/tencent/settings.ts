import * as z from 'zod';
import {defineSettings} from '../deps.ts';
import {allOrNone} from '../settings.ts';

const schema = z.object({
  TENCENT_SDK_APP_ID: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a number')
    .transform(Number),
  TENCENT_SECRET_KEY: z.string(),
  TENCENT_WEBHOOK_TOKEN: z.string().min(16),
  TENCENT_ADMIN: z.string().default('administrator'),
  TENCENT_URL: z.url({protocol: /^https?$/}).default('https://adminapiger.im.qcloud.com'),
});

/** Null unless Tencent Cloud Chat is in use. */
export const tencentSettings = defineSettings(allOrNone(schema));

/** What the SDK needs of a page's content policy. It runs its socket in a worker of its own. */
export const TENCENT_SOURCES = {
  connect: 'wss://*.my-imcloud.com wss://*.my-cpaas.com wss://*.im.qcloud.com',
  worker: 'blob:',
};
