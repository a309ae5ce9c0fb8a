import * as z from 'zod';
import type {Provider} from '../../../services/deps.ts';
import {readSettings} from '../../../services/settings.ts';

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
