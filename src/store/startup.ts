import { setupListeners } from '@reduxjs/toolkit/query/react';

import type { Unsubscribe } from '../platform/types';
import { selectDeviceId } from './auth/selectors';
import { wipeWallet } from './auth/sessionThunks';
import { handleLifecycleEvent, handleNetworkChange, handleNfcChange } from './device/eventThunks';
import { appEnteredForeground } from './device/slice';
import { checkDevice } from './device/thunks';
import { refreshPaymentSnapshot } from './payment/snapshot';
import { handleApdu } from './payment/tapThunks';
import { subscribeToLiveUpdates } from './sync/thunks';
import type { AppThunk } from './types';

export function loadWallet(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account, credentials, engine, preferences }) => {
    await Promise.all([credentials.load(), engine.load(), account.load(), preferences.load()]);
    if (selectDeviceId(getState()) === null) {
      // Completes a sign-out that was interrupted after the credentials were deleted.
      await dispatch(wipeWallet());
    }
    dispatch(refreshPaymentSnapshot());
    await dispatch(checkDevice());
  };
}

export function subscribeToEvents(): AppThunk<Unsubscribe[]> {
  return (dispatch, _getState, { engine, platform }) => {
    if (platform.lifecycle.isForeground()) {
      dispatch(appEnteredForeground());
    }
    return [
      platform.lifecycle.subscribe((event) => dispatch(handleLifecycleEvent(event))),
      platform.nfc.subscribe((isEnabled) => dispatch(handleNfcChange(isEnabled))),
      platform.network.subscribe((isOnline) => dispatch(handleNetworkChange(isOnline))),
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) =>
        platform.network.subscribe((isOnline) => dispatch(isOnline ? onOnline() : onOffline())),
      ),
      dispatch(subscribeToLiveUpdates()),
      platform.cardEmulation.listen({
        handleCommand: (command, phoneState) => dispatch(handleApdu(command, phoneState)),
        handleDeactivation: () => engine.endTap(),
      }),
    ];
  };
}
