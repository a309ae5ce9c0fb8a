const FRAME_MS = 16;

type Task = (...args: unknown[]) => unknown;

export interface Thread {
  /** What React Native's runtime gives JavaScript for timing its work. */
  globals: object;
  /** Runs a task in a turn of its own, as every call from native code does. */
  post(task: Task): number;
  stop(): void;
}

/** The app's JavaScript thread. Once it is stopped, nothing of the app runs again. */
export function startThread(onError: (error: unknown) => void): Thread {
  const timers = new Map<number, NodeJS.Timeout>();
  let lastId = 0;
  let stopped = false;

  function schedule(repeats: boolean, task: Task, delay = 0, ...args: unknown[]): number {
    const id = ++lastId;
    function run() {
      if (!repeats) cancel(id);
      try {
        task(...args);
      } catch (error) {
        onError(error);
      }
    }
    if (!stopped) timers.set(id, setInterval(run, delay));
    return id;
  }

  function cancel(id: number) {
    clearInterval(timers.get(id));
    timers.delete(id);
  }

  const now = () => performance.now();
  const post = (task: Task) => schedule(false, task);

  /** React's work returns what is left of it. */
  function work(task: unknown) {
    while (typeof task === 'function') task = task(false);
  }

  return {
    post,
    stop() {
      stopped = true;
      for (const id of timers.keys()) cancel(id);
    },
    globals: {
      setTimeout: schedule.bind(null, false),
      setInterval: schedule.bind(null, true),
      requestAnimationFrame: (task: Task) => schedule(false, () => task(now()), FRAME_MS),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: now,
      nativeRuntimeScheduler: {
        unstable_scheduleCallback: (_priority: number, task: Task) => post(() => work(task)),
        unstable_cancelCallback: cancel,
        unstable_now: now,
        unstable_shouldYield: () => false,
        unstable_requestPaint() {},
        unstable_getCurrentPriorityLevel: () => 3,
        unstable_ImmediatePriority: 1,
        unstable_UserBlockingPriority: 2,
        unstable_NormalPriority: 3,
        unstable_LowPriority: 4,
        unstable_IdlePriority: 5,
      },
    },
  };
}
