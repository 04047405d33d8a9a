import type { ApiSession } from '../../core/api/client';
import { getApiFailure } from '../../core/api/errors';
import type { ApiFailure } from '../../core/api/types';
import { requestAuthorizationGrant } from '../../core/auth/bankSignIn';
import { startBackgroundTask } from '../backgroundTask';
import { cancelTapNotice } from '../payment/notices';
import { selectHistory } from '../payment/selectors';
import { refreshPaymentSnapshot } from '../payment/snapshot';
import { NEW_WALLET_PREFERENCES } from '../preferences/slice';
import { queryCache } from '../queryCache';
import { syncWallet } from '../sync/thunks';
import type { AppThunk } from '../types';
import { revokeAuthorizations } from './revokeAuthorizations';
import { selectDeviceId, selectIsSessionExpired } from './selectors';
import { bankConfigReceived, pinSetupAllowed } from './slice';

export type SignInResult = 'signedIn' | 'cancelled' | ApiFailure;

export function wipeWallet(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account, credentials, engine, platform, preferences }) => {
    const history = selectHistory(getState());
    // First, because a start without credentials repeats the wipe.
    await credentials.clear();
    dispatch(revokeAuthorizations());
    dispatch(cancelTapNotice());
    await Promise.all([
      engine.reset(),
      account.remove(),
      preferences.remove(),
      ...history.map((entry) => platform.notices.cancel(entry.id)),
    ]);
    dispatch(refreshPaymentSnapshot());
    dispatch(queryCache.util.resetApiState());
  };
}

/** Resolves to null if the user cancels. */
function requestSession(): AppThunk<Promise<ApiSession | null>> {
  return async (dispatch, getState, { api, platform }) => {
    const config = await api.getConfig();
    dispatch(bankConfigReceived(config));
    const grant = await requestAuthorizationGrant(platform, config.signIn);
    if (grant === null) {
      return null;
    }
    return api.createSession({
      ...grant,
      hardwareId: await platform.deviceIdentity.getHardwareId(),
      deviceLabel: platform.deviceIdentity.getLabel(),
      platform: platform.os,
      resumeDeviceId: selectDeviceId(getState()),
    });
  };
}

function storeSession(session: ApiSession): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentials, preferences }) => {
    if (session.deviceId === selectDeviceId(getState())) {
      await credentials.renewSession(session);
      return;
    }
    // The device was removed, or this is another user.
    await dispatch(wipeWallet());
    await preferences.update(() => NEW_WALLET_PREFERENCES);
    await credentials.enrolDevice(session);
  };
}

export function signIn(): AppThunk<Promise<SignInResult>> {
  return async (dispatch, getState) => {
    let session: ApiSession | null;
    try {
      session = await dispatch(requestSession());
    } catch (error) {
      return getApiFailure(error);
    }
    if (session === null) {
      return 'cancelled';
    }

    await dispatch(storeSession(session));
    if (!getState().auth.credentials?.hasPin) {
      dispatch(pinSetupAllowed());
    }
    dispatch(startBackgroundTask(syncWallet()));
    return 'signedIn';
  };
}

/** The old PIN stays valid until the new one is set, so the wallet is never without one. */
export function recoverPin(): AppThunk<Promise<SignInResult>> {
  return async (dispatch) => {
    const result = await dispatch(signIn());
    if (result === 'signedIn') {
      dispatch(pinSetupAllowed());
    }
    return result;
  };
}

export function expireSession(sessionToken: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentials }) => {
    await credentials.expireSession(sessionToken);
    if (selectIsSessionExpired(getState())) {
      dispatch(revokeAuthorizations());
    }
  };
}

/** Wipes the wallet without waiting for the server, which may be unreachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const removal = api.removeDevice().catch(getApiFailure);
    dispatch(startBackgroundTask(() => removal));
    await dispatch(wipeWallet());
  };
}

export function removeThisDevice(): AppThunk<Promise<'removed' | ApiFailure>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await api.removeDevice();
    } catch (error) {
      return getApiFailure(error);
    }
    await dispatch(wipeWallet());
    return 'removed';
  };
}
