import {isDeepStrictEqual} from 'node:util';
import {CompiledQuery} from 'kysely';
import {PgBoss, type QueueOptions} from 'pg-boss';
import type {Database, Db} from './database/database.ts';
import {describeError, type Log} from './log.ts';

export interface JobOf<Context, Data extends object> {
  readonly name: string;
  /** Also runs on this cron schedule (Warsaw time), once across all servers, with `{}` as data. */
  readonly cron?: string;
  readonly options?: QueueOptions;
  /** How many batches one server runs at once. One, unless this says otherwise. */
  readonly workers?: number;
  /** How many jobs a worker runs side by side. Ten, unless this says otherwise. */
  readonly batchSize?: number;
  /** Runs at least once. Throw to be tried again later. */
  run(context: Context, data: Data): Promise<void>;
}

export interface Queue<Context> {
  /** Pass the transaction, so that the job exists only if it commits. */
  enqueue<Data extends object>(db: Db, job: JobOf<Context, Data>, data: Data): Promise<void>;
  startWorkers(context: Context): Promise<void>;
  stop(): Promise<void>;
  readonly boss: PgBoss;
  readonly jobs: readonly JobOf<Context, object>[];
}

interface Queued {
  name: string;
  data: object;
}

// About two days of attempts, quick ones first.
const RETRIED: QueueOptions = {
  retryLimit: 300,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 600,
  // A job whose server died goes to another once its heartbeat stops, and someone may be waiting.
  heartbeatSeconds: 10,
};
// The schedule's next run is the retry.
const SCHEDULED: QueueOptions = {retryLimit: 2, retryDelay: 20, heartbeatSeconds: 60};
const HEARTBEAT_EVERY_SECONDS = 3;

/** Queues outlive a release, so one that an earlier release made gets today's options. */
async function declareQueues<Context>(boss: PgBoss, jobs: readonly JobOf<Context, object>[]) {
  const existing = await boss.getQueues();
  for (const {name, cron, options} of jobs) {
    const usual = cron ? SCHEDULED : RETRIED;
    const wanted = {notify: true, deleteAfterSeconds: 86_400, ...usual, ...options};
    const queue = existing.find(one => one.name === name);
    if (!queue) await boss.createQueue(name, wanted);
    else if (!isDeepStrictEqual(queue, {...queue, ...wanted})) await boss.updateQueue(name, wanted);
  }
}

export async function startQueue<Context>(
  database: Database,
  featureJobs: readonly JobOf<Context, object>[],
  log: Log,
): Promise<Queue<Context>> {
  // Release 0.1.0 stored a decision's jobs as this one, and some may still be waiting.
  const unbundle: JobOf<Context, {bundle: Queued[]}> = {
    name: 'queue.unbundle',
    run: (_, {bundle}) =>
      database.db.transaction().execute(async tx => {
        for (const queued of bundle) await insert(tx, queued);
      }),
  };
  const jobs = [unbundle, ...featureJobs];

  const boss = new PgBoss({
    ...database.queueConnection,
    useListenNotify: true,
    superviseIntervalSeconds: 3,
    monitorIntervalSeconds: 3,
    maintenanceIntervalSeconds: 3600,
  });
  boss.on('error', err => log.error({err}, 'job queue failed'));
  await boss.start();
  await declareQueues(boss, jobs);

  async function insert(db: Db, {name, data}: Queued): Promise<void> {
    const executeSql = (text: string, values?: unknown[]) =>
      db.executeQuery(CompiledQuery.raw(text, values));
    await boss.insert(name, [{data}], {db: {executeSql}});
  }

  async function work(context: Context, job: JobOf<Context, object>): Promise<void> {
    if (job.cron) await boss.schedule(job.name, job.cron, {}, {tz: 'Europe/Warsaw'});
    await boss.work<object>(
      job.name,
      {
        batchSize: job.cron ? 1 : (job.batchSize ?? 10),
        localConcurrency: job.workers ?? 1,
        burstWhenBatchFull: true,
        // Nothing announces that a retry has come due.
        notifyPollingIntervalSeconds: job.cron ? 30 : 2,
        heartbeatRefreshSeconds: HEARTBEAT_EVERY_SECONDS,
        perJobResults: true,
      },
      batch =>
        Promise.all(
          batch.map(async ({id, data}) => {
            try {
              await job.run(context, data);
              // A finished job is not kept, because its data may point at a member who leaves.
              await boss.deleteJob(job.name, id);
              return {id, status: 'completed' as const};
            } catch (err) {
              log.warn({err, job: job.name}, 'job failed');
              return {id, status: 'failed' as const, output: describeError(err)};
            }
          }),
        ),
    );
  }

  return {
    boss,
    jobs,
    enqueue: (db, {name}, data) => insert(db, {name, data}),
    async startWorkers(context) {
      for (const job of jobs) await work(context, job);
    },
    stop: () => boss.stop({timeout: 10_000}),
  };
}
