import * as z from 'zod';

export type Environment = Readonly<Record<string, string | undefined>>;

export class SettingsError extends Error {}

function parse<Schema extends z.ZodType>(schema: Schema, env: Environment) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  return schema.safeParse(given, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
}

/**
 * Reads environment variables, of which an empty one is unset. The error names every one that is
 * missing or wrong, those of the `others` too, so that an operator learns of them all at once.
 */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
  others: z.ZodType[] = [],
): z.output<Schema> {
  const own = parse(schema, env);
  const results = [own, ...others.map(other => parse(other, env))];
  const issues = results.flatMap(({error}) => error?.issues ?? []);
  if (own.success && issues.length === 0) return own.data;
  const lines = issues.map(({path, message}) => `${String(path[0])}: ${message}`);
  throw new SettingsError(lines.join('\n'));
}

/** Null without any of the group's settings. Any one of them makes the rest required. */
export function allOrNone<Group extends z.ZodObject>(group: Group) {
  const isUsed = (env: object) => Object.keys(group.shape).some(name => name in env);
  return z.preprocess((env: object) => (isUsed(env) ? env : null), group.nullable());
}

/** A setting that names files, which are read and checked at start. */
export function fromFile<Content>(expected: string, read: (setting: string) => Content) {
  return z.string().transform((setting, context) => {
    try {
      return read(setting);
    } catch {
      context.addIssue(`must name ${expected}`);
      return z.NEVER;
    }
  });
}

/** Items in lower case, between commas, semicolons or spaces. */
function listOf(expected: string, item: z.ZodType) {
  const checked = z.string().refine(text => item.safeParse(text).success, {
    error: issue => `"${String(issue.input)}" is not ${expected}`,
  });
  return z
    .string()
    .default('')
    .transform((list): string[] => list.toLowerCase().match(/[^\s,;]+/g) ?? [])
    .pipe(z.array(checked));
}

export const emailList = listOf('an e-mail address', z.email());

const proxyList = z.preprocess(
  given => (String(given).trim().toLowerCase() === 'none' ? '' : given),
  listOf(
    'an IP address or a range such as 10.0.0.0/8',
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
  ),
);

export function urlLike(example: string, protocol: RegExp) {
  return z.string().pipe(z.url({protocol, error: `must be a URL such as ${example}`}));
}

export const port = z.coerce.number('must be a port number').int().min(0).max(65535);

/** What the demo and production have in common. */
export const sharedSettings = z.object({
  DATA_DIR: z.string().default('.data'),
  PORT: port.default(3000),
  MODERATOR_EMAILS: emailList,
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  TRUSTED_PROXIES: proxyList.default([]),
});

export const postgresUrl = urlLike('postgres://user:password@host/database', /^postgres(ql)?$/);
export const smtpUrl = urlLike('smtps://user:password@host', /^smtps?$/);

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
