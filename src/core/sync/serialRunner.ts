import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task` one call at a time. Calls during a run share one more run,
 * so every caller receives the result of a run that started after its call.
 */
export function createSerialRunner<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;

  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
