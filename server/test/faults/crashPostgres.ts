import {sql} from 'kysely';
import {blockMember} from '#contract/blocks/endpoints';
import type {Member} from './member.ts';
import {count, pause, type Run} from './run.ts';

const WRITE_WITHIN_MS = 3000;

/** The processes that would write the log on behalf of a commit that did not wait for it. */
async function logWriters({site}: Run): Promise<number[]> {
  const {rows} = await sql<{pid: number}>`select pid from pg_stat_activity
    where backend_type in ('walwriter', 'background writer', 'checkpointer')
      or application_name like 'pgboss%'`.execute(site.db);
  return rows.map(row => row.pid);
}

function signalAll(pids: number[], signal: NodeJS.Signals): void {
  for (const pid of pids) {
    try {
      process.kill(pid, signal);
    } catch (error) {
      // An idle connection may have closed meanwhile.
      if (error.code !== 'ESRCH') throw error;
    }
  }
}

/**
 * Crashes PostgreSQL the moment a write is acknowledged, with its log's writers held still. A
 * commit that was answered from memory, as with `synchronous_commit` off, is then surely lost.
 */
export async function crashPostgres(run: Run, member: Member): Promise<void> {
  // Errands use the first bystanders only, so nothing later hides the loss of this block.
  for (const userId of run.site.bystanders.toReversed()) {
    const writers = await logWriters(run);
    signalAll(writers, 'SIGSTOP');
    const blocking = member.call(blockMember, {params: {userId}}).then(() => true);
    // It waits in vain if one of them was stopped while it held a lock.
    const inTime = await Promise.race([blocking, pause(run, WRITE_WITHIN_MS)]);
    signalAll(writers, inTime ? 'SIGKILL' : 'SIGCONT');
    await blocking;
    member.blocked.add(userId);
    if (inTime) break;
  }
  await run.site.postgres.restart('immediate');
  count(run.figures.faults, 'PostgreSQL crashes');
}
