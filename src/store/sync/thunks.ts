import { ApiError } from '../../core/api/errors';
import { createLiveUpdates } from '../../core/sync/liveUpdates';
import type { Unsubscribe } from '../../platform/types';
import { selectHasSession } from '../auth/selectors';
import { startBackgroundTask } from '../backgroundTask';
import { checkDevice } from '../device/thunks';
import type { AppThunk, RootState, SyncResult } from '../types';

export function syncWallet(): AppThunk<Promise<SyncResult>> {
  return (_dispatch, _getState, { platform, runSerialSync }) =>
    platform.lifecycle.runBackgroundTask(runSerialSync);
}

/** The check comes first, so that the sync revokes the keys that it wipes and fetches no new ones. */
export function checkDeviceAndSync(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(checkDevice());
    await dispatch(syncWallet());
  };
}

/** Precedes a request whose answer depends on the queued changes. Rejects with an `ApiError`. */
export function flushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const result = getState().account.outbox.length > 0 ? await dispatch(syncWallet()) : 'synced';
    if (result !== 'synced') {
      throw new ApiError(result);
    }
  };
}

function selectNeedsLiveUpdates(state: RootState): boolean {
  const { runState, isOnline, isForeground } = state.device;
  const isInUse = isForeground || state.payment.awaitedResultCount > 0;
  return runState === 'running' && isOnline && isInUse && selectHasSession(state);
}

export function subscribeToLiveUpdates(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { credentials, platform, subscribeToStore }) => {
    const liveUpdates = createLiveUpdates(platform, {
      getSessionToken: () => credentials.getSession()?.sessionToken,
      onChange: () => dispatch(startBackgroundTask(syncWallet())),
    });
    return subscribeToStore(() => liveUpdates.setEnabled(selectNeedsLiveUpdates(getState())));
  };
}
