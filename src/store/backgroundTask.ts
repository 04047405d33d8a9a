import type { AppThunk } from './types';

/** Runs work that no caller awaits. On Android, timers and requests stall outside such a task. */
export function startBackgroundTask(task: AppThunk<Promise<unknown>>): AppThunk {
  return (dispatch, _getState, { platform }) => {
    platform.lifecycle
      .runBackgroundTask(() => dispatch(task))
      .catch((error: unknown) => platform.crashReporter.reportError(error));
  };
}
