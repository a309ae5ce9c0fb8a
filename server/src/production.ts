import './services/smallHeap.ts';
import {sql} from 'kysely';
import * as z from 'zod';
import {buildServer, FEATURE_SETTINGS, type Extension} from './server.ts';
import {systemClock} from './services/clock.ts';
import {openPostgres} from './services/database/postgres.ts';
import type {Deps} from './services/deps.ts';
import {createLog} from './services/log.ts';
import {smtpMailer} from './services/mail.ts';
import {
  postgresUrl,
  readSettings,
  sharedSettings,
  smtpUrl,
  urlLike,
  type Environment,
} from './services/settings.ts';

const SECRET_MIN_LENGTH = 32;
const SECRET_MIN_VARIETY = 10;

const productionSettings = sharedSettings.extend({
  DATABASE_URL: postgresUrl,
  SMTP_URL: smtpUrl,
  PUBLIC_URL: urlLike('https://dating.example', /^https?$/)
    .transform(url => new URL(url))
    .refine(
      url => url.protocol === 'https:' || ['localhost', '127.0.0.1'].includes(url.hostname),
      'must be https, except on loopback',
    )
    .refine(url => url.pathname === '/', 'must have no path'),
  SECRET: z
    .string()
    .refine(
      secret => secret.length >= SECRET_MIN_LENGTH && new Set(secret).size >= SECRET_MIN_VARIETY,
      'is weak: use at least 32 random characters, such as from `openssl rand -base64 32`',
    ),
  HOST: z.string().default('0.0.0.0'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** The server speaks no TLS, so https means a proxy, and unnamed it would make all visitors one. */
const namedProxy = z
  .object({PUBLIC_URL: z.string().default(''), TRUSTED_PROXIES: z.string().default('')})
  .refine(given => !/^\s*https:/i.test(given.PUBLIC_URL) || /\w/.test(given.TRUSTED_PROXIES), {
    path: ['TRUSTED_PROXIES'],
    error:
      "is required with an https PUBLIC_URL: give your proxy's address, " +
      "or `none` if connections arrive from visitors' own addresses",
  });

async function warnIfNobodyModerates({db, log, settings}: Deps): Promise<void> {
  const {moderatorEmails} = settings;
  const barred = await db
    .selectFrom('users')
    .select('email')
    .where(sql<boolean>`email = any(${moderatorEmails})`)
    .where('status', '!=', 'active')
    .execute();
  if (moderatorEmails.some(email => !barred.some(user => user.email === email))) return;
  log.warn(
    'Nobody can moderate, so no profile will be approved and no report read. ' +
      'Put an address that is not suspended in MODERATOR_EMAILS.',
  );
}

/** Starts the production server, and resolves to the function that stops it gracefully. */
export async function serve(
  env: Environment,
  options: {webRoot?: string; extensions?: Extension[]} = {},
): Promise<() => Promise<void>> {
  const given = readSettings(productionSettings, env, [namedProxy, ...FEATURE_SETTINGS]);
  const log = createLog(given.LOG_LEVEL);
  const database = openPostgres(given.DATABASE_URL, log, given.DATABASE_POOL_SIZE);
  const server = await buildServer({
    ...options,
    database,
    log,
    clock: systemClock,
    mailer: smtpMailer(
      given.SMTP_URL,
      given.MAIL_FROM ?? `Dating Service <no-reply@${given.PUBLIC_URL.hostname}>`,
      log,
    ),
    settings: {
      mode: 'production',
      publicUrl: given.PUBLIC_URL.origin,
      secret: given.SECRET,
      dataDir: given.DATA_DIR,
      moderatorEmails: given.MODERATOR_EMAILS,
      trustedProxies: given.TRUSTED_PROXIES,
      env,
    },
  });
  await warnIfNobodyModerates(server.deps);
  await server.deps.queue.startWorkers(server.deps);
  await server.listen(given.HOST, given.PORT);

  return async () => {
    await server.close();
    await database.close();
    log.info('stopped');
  };
}
