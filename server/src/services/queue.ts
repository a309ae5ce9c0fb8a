import {CompiledQuery} from 'kysely';
import {PgBoss, type QueueOptions} from 'pg-boss';
import type {Database, Db} from './database/database.ts';
import {pipelined} from './database/pipelined.ts';
import {describeError, type Log} from './log.ts';

export interface JobOf<Context, Data extends object> {
  readonly name: string;
  /** Also runs on this cron schedule (Warsaw time), once across all servers, with `{}` as data. */
  readonly cron?: string;
  readonly options?: QueueOptions;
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

// About two days of attempts, quick ones first.
const RETRIED: QueueOptions = {
  retryLimit: 300,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 600,
};
// The schedule's next run is the retry.
const SCHEDULED: QueueOptions = {retryLimit: 2, retryDelay: 20};
// A job whose server died is handed to another once its heartbeat stops.
const EVERY_JOB: QueueOptions = {heartbeatSeconds: 30, deleteAfterSeconds: 86_400};

export async function startQueue<Context>(
  database: Database,
  jobs: readonly JobOf<Context, object>[],
  log: Log,
): Promise<Queue<Context>> {
  const boss = new PgBoss({
    ...database.queueConnection,
    useListenNotify: true,
    superviseIntervalSeconds: 30,
    monitorIntervalSeconds: 30,
    maintenanceIntervalSeconds: 3600,
  });
  boss.on('error', err => log.error({err}, 'job queue failed'));
  await boss.start();

  const existing = new Set((await boss.getQueues()).map(queue => queue.name));
  for (const {name, cron, options} of jobs.filter(job => !existing.has(job.name))) {
    await boss.createQueue(name, {
      notify: true,
      ...EVERY_JOB,
      ...(cron ? SCHEDULED : RETRIED),
      ...options,
    });
  }

  async function work(context: Context, job: JobOf<Context, object>): Promise<void> {
    if (job.cron) await boss.schedule(job.name, job.cron, {}, {tz: 'Europe/Warsaw'});
    const polling = {notifyPollingIntervalSeconds: 5, batchSize: 10, burstWhenBatchFull: true};
    await boss.work<object>(
      job.name,
      {...polling, batchSize: job.cron ? 1 : polling.batchSize, perJobResults: true},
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
    async enqueue(db, job, data) {
      const executeSql = (text: string, values?: unknown[]) =>
        pipelined(db, CompiledQuery.raw(text, values)).then(() => ({rows: []}));
      await boss.insert(job.name, [{data}], {db: {executeSql}});
    },
    async startWorkers(context) {
      for (const job of jobs) await work(context, job);
    },
    stop: () => boss.stop({timeout: 10_000}),
  };
}
