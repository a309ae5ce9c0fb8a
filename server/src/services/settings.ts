import * as z from 'zod';

export type Environment = Readonly<Record<string, string | undefined>>;

export class SettingsError extends Error {}

/** Reads environment variables, naming every one that is missing or wrong. Empty means unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({path, message}) => `${path.join('.')}: ${message}`);
  throw new SettingsError(lines.join('\n'));
}

/** A comma-separated setting, in lower case. */
export const commaList = z
  .string()
  .default('')
  .transform(list =>
    list
      .split(',')
      .map(item => item.trim().toLowerCase())
      .filter(Boolean),
  );

export const port = z.coerce.number().int().min(0).max(65535);

/** What the demo and production have in common. */
export const sharedSettings = z.object({
  DATA_DIR: z.string().default('.data'),
  PORT: port.default(3000),
  MODERATOR_EMAILS: commaList,
  MAIL_FROM: z.string().optional(),
  TRUSTED_PROXIES: commaList,
});

export const postgresUrl = z.url({protocol: /^postgres(ql)?$/});
export const smtpUrl = z.url({protocol: /^smtps?$/});

export interface Settings {
  mode: 'demo' | 'production';
  /** Without a trailing slash. Left empty, it becomes the address that the server listens on. */
  publicUrl: string;
  secret: string;
  dataDir: string;
  moderatorEmails: string[];
  trustedProxies: string[];
  /** For the settings that features declare themselves. */
  env: Environment;
}
