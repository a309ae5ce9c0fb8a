import * as z from 'zod';
import type {Provider} from '../deps.ts';
import {readSettings} from '../settings.ts';

const schema = z.object({
  TENCENT_SDK_APP_ID: z.coerce.number().int().positive(),
  TENCENT_SECRET_KEY: z.string(),
  TENCENT_WEBHOOK_TOKEN: z.string().min(16),
  TENCENT_ADMIN: z.string().default('administrator'),
  TENCENT_URL: z.url({protocol: /^https?$/}).default('https://adminapiger.im.qcloud.com'),
});

/** Null unless Tencent Cloud Chat is in use. Any one of its settings makes the others required. */
export const tencentSettings: Provider<z.output<typeof schema> | null> = ({settings: {env}}) =>
  Object.keys(schema.shape).some(name => env[name]?.trim()) ? readSettings(schema, env) : null;

/** What the SDK needs of a page's content policy. It runs its socket in a worker of its own. */
export const TENCENT_SOURCES = {
  connect: 'wss://*.my-imcloud.com wss://*.my-cpaas.com wss://*.im.qcloud.com',
  worker: 'blob:',
};
