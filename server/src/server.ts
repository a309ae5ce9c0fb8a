import type {AddressInfo} from 'node:net';
import type {FastifyInstance} from 'fastify';
import {authenticate} from './features/auth/index.ts';
import {features} from './features/index.ts';
import {allRoutes} from './routes/index.ts';
import {assembleDeps} from './services/assembleDeps.ts';
import type {Clock} from './services/clock.ts';
import type {Database} from './services/database/database.ts';
import {prepareDatabase} from './services/database/prepare.ts';
import type {Deps, Override} from './services/deps.ts';
import {startEvents} from './services/events.ts';
import type {Feature} from './services/feature.ts';
import {appVersionSettings} from './services/http/appVersion.ts';
import {bindRoutes} from './services/http/bindRoutes.ts';
import {createHttp} from './services/http/createHttp.ts';
import {floodSettings} from './services/http/floodGuard.ts';
import type {Route} from './services/http/route.ts';
import {serveWebApp} from './services/http/webApp.ts';
import type {Log} from './services/log.ts';
import type {Mailer} from './services/mail.ts';
import {startQueue} from './services/queue.ts';
import type {Settings} from './services/settings.ts';
import {createSigner} from './services/signer.ts';

/** An entry point checks these with its own, before it opens the database. */
export const FEATURE_SETTINGS = [
  appVersionSettings,
  floodSettings,
  ...features.flatMap(part => part.settings ?? []),
].map(group => group.schema);

/** What the demo or a test adds to the production server. */
export interface Extension {
  routes?: Route[];
  features?: Feature[];
  overrides?: Override[];
}

export interface ServerOptions {
  settings: Settings;
  database: Database;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  /** The folder of the built web app. */
  webRoot?: string;
  extensions?: Extension[];
}

export interface Server {
  deps: Deps;
  http: FastifyInstance;
  /** Resolves to the address that it listens on. */
  listen(host: string, port: number): Promise<string>;
  /** Finishes requests and jobs in progress. The database stays open for its owner to close. */
  close(): Promise<void>;
}

export async function buildServer(options: ServerOptions): Promise<Server> {
  const {settings, database, clock, log, mailer, webRoot, extensions = []} = options;
  const parts = [...features, ...extensions.flatMap(extension => extension.features ?? [])];
  const routes = [...allRoutes(parts), ...extensions.flatMap(extension => extension.routes ?? [])];

  await prepareDatabase(database.db, settings.mode);
  const events = await startEvents(database);
  const queue = await startQueue<Deps>(
    database,
    parts.flatMap(part => part.jobs ?? []),
    log,
  );
  const deps = assembleDeps(
    {
      settings,
      db: database.db,
      clock,
      log,
      mailer,
      events,
      queue,
      signer: createSigner(settings.secret),
    },
    parts.flatMap(part => part.reactions ?? []),
    extensions.flatMap(extension => extension.overrides ?? []),
  );
  const http = await createHttp(deps);

  async function close(): Promise<void> {
    await http.close();
    await queue.stop();
    mailer.close?.();
    await events.stop();
  }

  try {
    for (const part of parts) await part.start?.(deps, http);
    await bindRoutes(http, deps, routes, authenticate);
    await serveWebApp(http, webRoot);
    await http.ready();
  } catch (error) {
    await close();
    throw error;
  }

  return {
    deps,
    http,
    close,
    async listen(host, port) {
      await http.listen({host, port});
      const url = `http://${host}:${(http.server.address() as AddressInfo).port}`;
      settings.publicUrl ||= url;
      return url;
    },
  };
}
