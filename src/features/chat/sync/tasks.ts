import type {ApiError} from '../../../services/http/types';
import {isInconclusive, type ChatPorts} from './ports';

/** Gives the error that stopped it, if one did. */
export type Work = () => Promise<ApiError | undefined>;

export interface Tasks {
  /** Resolves after the first attempt that began no earlier than this call, however it went. */
  run(name: string, work: Work): Promise<void>;
  cancelAll(): void;
}

interface Task {
  last: Promise<void>;
  queued: Work | null;
  failures: number;
  retry?: ReturnType<typeof setTimeout>;
}

/**
 * Work of one name runs one attempt at a time and is retried until it has an answer. Requests made
 * during an attempt share one more, because the running one may have read too early for them.
 */
export function createTasks({live, retryDelayMs}: ChatPorts): Tasks {
  const tasks = new Map<string, Task>();

  async function attempt(name: string, task: Task) {
    const work = task.queued;
    const isCancelled = () => tasks.get(name) !== task;
    task.queued = null;
    clearTimeout(task.retry);
    if (!work || isCancelled()) return;

    const error = await work();
    if (isCancelled()) return;
    live.actions.taskSettled({name, error: error ?? null});
    if (!error || !isInconclusive(error)) task.failures = 0;
    else task.retry = setTimeout(() => void run(name, work), retryDelayMs(task.failures++));
  }

  function run(name: string, work: Work): Promise<void> {
    const task = tasks.get(name) ?? {last: Promise.resolve(), queued: null, failures: 0};
    tasks.set(name, task);
    const next = () => attempt(name, task);
    if (!task.queued) task.last = task.last.then(next, next);
    task.queued = work;
    return task.last;
  }

  return {
    run,
    cancelAll() {
      for (const task of tasks.values()) clearTimeout(task.retry);
      tasks.clear();
    },
  };
}
