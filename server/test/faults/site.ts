import path from 'node:path';
import {startPopulation} from '../../../bench/support/population.ts';
import {startServerProcess, type ServerProcess} from '../../../bench/support/server.ts';
import {freePort} from '../../../scripts/support/freePort.ts';
import {startBalancer} from './balancer.ts';
import {startOutside, type Delivery} from './outside.ts';

export const MODERATOR = 'moderator@example.test';
/** Members who do nothing, so that the lists run to several pages. */
const BYSTANDERS = 150;

export type Site = Awaited<ReturnType<typeof startSite>>;

/** Two production servers behind a balancer, on one PostgreSQL that waits for the disk. */
export async function startSite(stack: AsyncDisposableStack, delivery: Delivery, seed: number) {
  const starting = [
    startPopulation({members: BYSTANDERS, seed, durable: true}).then(population =>
      stack.adopt(population, population.close),
    ),
    startOutside(stack, delivery),
  ] as const;
  // Whichever did start must be on the stack before a failure unwinds it.
  await Promise.allSettled(starting);
  const [{postgres, db, memberIds}, outside] = await Promise.all(starting);

  const running = new Map<string, ServerProcess>();
  const origins = [`http://127.0.0.1:${await freePort()}`, `http://127.0.0.1:${await freePort()}`];
  const balancer = await startBalancer(() => [...running.keys()]);
  stack.defer(balancer.close);
  /** What a server should never do, whatever is done to it. */
  const mishaps: string[] = [];
  const errors = new Map<string, string>();

  function onLogLine(line: string) {
    if (!line.startsWith('{"level":50')) return;
    const {reqId, err} = JSON.parse(line);
    if (reqId && err) errors.set(reqId, `${err.type} ${err.code ?? ''} ${err.message}`);
  }

  async function start(origin: string) {
    const env = {
      ...outside.env,
      PORT: new URL(origin).port,
      PUBLIC_URL: balancer.url,
      MODERATOR_EMAILS: MODERATOR,
      TRUSTED_PROXIES: '127.0.0.1',
    };
    const main = path.join(import.meta.dirname, 'serverMain.ts');
    const server = await startServerProcess(postgres.url, env, {main, onLogLine});
    if (stack.disposed) return server.stop('SIGKILL');
    running.set(origin, server);
    server.process.once('exit', status => {
      if (running.get(origin) !== server) return;
      running.delete(origin);
      mishaps.push(`A server ended by itself, with status ${status}.`);
    });
  }

  async function kill(origin: string) {
    const server = running.get(origin);
    running.delete(origin);
    await server?.stop('SIGKILL');
  }

  stack.defer(async () => void (await Promise.all(origins.map(kill))));
  await Promise.all(origins.map(start));
  return {
    ...outside,
    postgres,
    db,
    bystanders: memberIds,
    balancer,
    origins,
    start,
    kill,
    signal: (origin: string, name: NodeJS.Signals) => running.get(origin)?.process.kill(name),
    mishaps,
    /** What the servers logged about a request that failed. */
    errorOf: (requestId: string) => errors.get(requestId),
  };
}
