import type { AppThunk, RootState } from './types';

/** Resolves to true once `predicate` holds, or to false at `timeoutMs` or when the wallet stops. */
export function waitForState(
  predicate: (state: RootState) => boolean,
  timeoutMs: number,
): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { subscribeToStore }) =>
    new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, timeoutMs);
      const unsubscribe = subscribeToStore(checkState);
      checkState();

      function checkState(): void {
        if (predicate(getState()) || getState().device.runState === 'stopped') {
          stopWaiting();
        }
      }

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(predicate(getState()));
      }
    });
}
