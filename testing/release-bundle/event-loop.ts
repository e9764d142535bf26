import { host } from './host';

type Task = { run: () => unknown; due: number; rank: number };

const FRAME_MS = 1000 / 60;
const [TOUCH, URGENT, NORMAL, IDLE] = [0, 2, 3, 5];
const realTime = Date.now;

/** The JavaScript thread's queue, with its timers and React's scheduler. Its clock jumps over every wait, and stands between tasks. */
export function createEventLoop() {
  const tasks = new Map<number, Task>();
  let [lastId, skipped, worked] = [0, 0, 0];
  let taskBegan: number | null = null;
  const now = () => skipped + worked + (taskBegan === null ? 0 : realTime() - taskBegan);

  function post(run: () => unknown, wait = 0, rank = NORMAL, id = ++lastId) {
    tasks.set(id, { run, due: now() + wait, rank });
    return id;
  }
  const cancel = (id: number) => void tasks.delete(id);

  /** React's work may hand back the rest of itself. */
  function schedule(rank: number, work: (late: boolean) => unknown, id = ++lastId): number {
    const run = () => {
      const rest = work(false);
      if (typeof rest === 'function') schedule(rank, rest as typeof work, id);
    };
    return post(run, 0, rank, id);
  }

  function repeat(run: () => void, every = 0, id = ++lastId): number {
    return post(() => (repeat(run, every, id), run()), Math.max(every, FRAME_MS), NORMAL, id);
  }

  /** Runs a task and its microtasks. */
  function work({ run }: Task) {
    return new Promise<void>((resolve, reject) => {
      host.later(() => {
        worked += realTime() - (taskBegan ?? NaN);
        taskBegan = null;
        resolve();
      });
      taskBegan = realTime();
      try {
        run();
      } catch (fault) {
        reject(fault);
      }
    });
  }

  /** Runs tasks until `done`, or until `ms` have passed. Resolves to whether it is done. */
  async function runUntil(done: () => unknown, ms: number) {
    const end = now() + ms;
    while (!done()) {
      const time = Math.max(now(), Math.min(end, ...[...tasks.values()].map(({ due }) => due)));
      skipped += time - now();
      const [next] = [...tasks]
        .filter(([, { due }]) => due <= time)
        .sort(([, a], [, b]) => a.rank - b.rank || a.due - b.due);
      if (!next || time >= end) return false;
      tasks.delete(next[0]);
      await work(next[1]);
    }
    return true;
  }

  const globals = {
    setTimeout: (run: (...values: unknown[]) => void, wait = 0, ...values: unknown[]) =>
      post(() => run(...values), wait),
    setInterval: (run: () => void, every?: number) => repeat(run, every),
    requestAnimationFrame: (run: (time: number) => void) => post(() => run(now()), FRAME_MS),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativeRuntimeScheduler: {
      unstable_ImmediatePriority: 1,
      unstable_UserBlockingPriority: URGENT,
      unstable_NormalPriority: NORMAL,
      unstable_LowPriority: 4,
      unstable_IdlePriority: IDLE,
      unstable_scheduleCallback: schedule,
      unstable_cancelCallback: cancel,
      unstable_getCurrentPriorityLevel: () => NORMAL,
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_now: now,
    },
  };

  const idleCallbacks = {
    requestIdleCallback(run: (deadline: object) => void) {
      const from = (start: number) => ({ timeRemaining: () => Math.max(0, start + 50 - now()) });
      return post(() => run(from(now())), 0, IDLE);
    },
    cancelIdleCallback: cancel,
  };

  return {
    now,
    /** The ms that tasks have taken so far. */
    worked: () => worked,
    /** What the task has done so far is not the app's work. */
    restartTask: () => void (taskBegan = realTime()),
    post,
    /** Ahead of everything that waits. */
    postFirst: (run: () => unknown) => post(run, 0, TOUCH),
    runUntil,
    globals,
    idleCallbacks,
  };
}

export type EventLoop = ReturnType<typeof createEventLoop>;
