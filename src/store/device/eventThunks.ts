import type { LifecycleEvent } from '../../platform/types';
import { revokeAuthorizations } from '../auth/revokeAuthorizations';
import { appLocked } from '../auth/slice';
import { startBackgroundTask } from '../backgroundTask';
import { refreshPaymentSnapshot } from '../payment/snapshot';
import { continueAfterPhoneUnlock, dismissStaleTapFlow } from '../payment/thunks';
import { checkDeviceAndSync, syncWallet } from '../sync/thunks';
import type { AppThunk } from '../types';
import {
  appEnteredBackground,
  appEnteredForeground,
  networkChanged,
  nfcSwitchedOff,
} from './slice';
import { checkDevice } from './thunks';

const BACKGROUND_LOCK_TIMEOUT_MS = 60_000;

function enterForeground(): AppThunk {
  return (dispatch, getState, { platform }) => {
    const { backgroundSinceElapsedMs } = getState().device;
    if (
      backgroundSinceElapsedMs !== null &&
      platform.clock.getElapsedMs() - backgroundSinceElapsedMs >= BACKGROUND_LOCK_TIMEOUT_MS
    ) {
      dispatch(appLocked());
    }
    dispatch(dismissStaleTapFlow());
    dispatch(refreshPaymentSnapshot());
    dispatch(appEnteredForeground());
    dispatch(startBackgroundTask(checkDeviceAndSync()));
  };
}

export function handleLifecycleEvent(event: LifecycleEvent): AppThunk {
  return (dispatch, _getState, { platform }) => {
    switch (event) {
      case 'foreground':
        dispatch(enterForeground());
        break;
      case 'background':
        dispatch(appEnteredBackground(platform.clock.getElapsedMs()));
        break;
      case 'screenLocked':
        dispatch(revokeAuthorizations());
        break;
      case 'phoneUnlocked':
        dispatch(continueAfterPhoneUnlock());
        break;
    }
  };
}

/** NFC that goes off during use does not block the app: the Dashboard shows the fix. */
export function handleNfcChange(isEnabled: boolean): AppThunk {
  return (dispatch) => {
    if (isEnabled) {
      dispatch(startBackgroundTask(checkDevice()));
    } else {
      dispatch(nfcSwitchedOff());
    }
  };
}

export function handleNetworkChange(isOnline: boolean): AppThunk {
  return (dispatch) => {
    dispatch(networkChanged(isOnline));
    if (isOnline) {
      dispatch(startBackgroundTask(syncWallet()));
    }
  };
}
