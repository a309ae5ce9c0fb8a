import {sql} from 'kysely';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';
import type {Deps} from '../../services/deps.ts';
import {gateway} from '../socket/index.ts';

export interface Metrics {
  registry: Registry;
  latency: Histogram<'method' | 'route' | 'status'>;
}

async function backlogOf({db}: Deps): Promise<Map<string, number>> {
  const {rows} = await sql<{name: string; waiting: number}>`
    select name, count(*) as waiting from pgboss.job
    where state < 'active' group by name`.execute(db);
  return new Map(rows.map(({name, waiting}) => [name, waiting]));
}

async function oldestReviewSeconds({db, clock}: Deps): Promise<number> {
  const now = clock.now();
  const {oldest} = await db
    .selectFrom('cases')
    .select(({fn}) => fn.min('openedAt').as('oldest'))
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return (now.getTime() - (oldest ?? now).getTime()) / 1000;
}

/** While the database is away its gauges are NaN, since that is when the others are needed most. */
export function createMetrics(deps: Deps): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({register: registry});

  new Gauge({
    name: 'open_sockets',
    help: 'Members’ sockets on this server',
    registers,
    collect() {
      this.set(deps.use(gateway).count());
    },
  });

  new Gauge({
    name: 'job_backlog',
    help: 'Jobs that wait to run or to be tried again, across all servers',
    labelNames: ['job'],
    registers,
    async collect() {
      const backlog = await backlogOf(deps).catch(() => null);
      for (const {name} of deps.queue.jobs)
        this.set({job: name}, backlog ? (backlog.get(name) ?? 0) : NaN);
    },
  });

  new Gauge({
    name: 'oldest_review_age_seconds',
    help: 'How long the oldest item in the moderators’ queue has waited',
    registers,
    async collect() {
      this.set(await oldestReviewSeconds(deps).catch(() => NaN));
    },
  });

  const latency = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
    registers,
  });
  return {registry, latency};
}
