import {sql} from 'kysely';
import type {Deps} from '../../src/services/deps.ts';

/**
 * Runs the queued jobs, and those that they queue, without waiting for retry delays. A job that
 * fails is tried once per drain and stays queued. Resolves to the errors.
 */
export async function drainJobs(deps: Deps): Promise<unknown[]> {
  const {boss, jobs} = deps.queue;
  const failed: {name: string; id: string; error: unknown}[] = [];

  for (let ran = true; ran;) {
    ran = false;
    const waiting = await sql<{
      name: string;
    }>`select distinct name from pgboss.job where state < 'active'`.execute(deps.db);
    for (const job of jobs.filter(({name}) => waiting.rows.some(row => row.name === name))) {
      for (const {id, data} of await boss.fetch<object>(job.name, {
        batchSize: 500,
        ignoreStartAfter: true,
      })) {
        // In a slow drain, the queue takes a failed job for an abandoned one and offers it again.
        if (failed.some(job => job.id === id)) continue;
        ran = true;
        await job.run(deps, data).then(
          () => boss.deleteJob(job.name, id),
          (error: unknown) => failed.push({name: job.name, id, error}),
        );
      }
    }
  }

  for (const {name, id} of failed) await boss.fail(name, id);
  return failed.map(({error}) => error);
}
