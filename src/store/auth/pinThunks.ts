import type { PinCheckResult } from '../../core/auth/credentialStore';
import type { BiometricPrompt, BiometricResult } from '../../platform/types';
import { startBackgroundTask } from '../backgroundTask';
import { selectBiometryKind } from '../device/selectors';
import { refreshPaymentSnapshot } from '../payment/snapshot';
import { syncWallet } from '../sync/thunks';
import type { AppThunk } from '../types';
import { requirePinCheck } from './guards';
import { revokeAuthorizations } from './revokeAuthorizations';
import { selectAreBiometricsEnabled, selectIsWalletLocked } from './selectors';
import { checkPassed, type PassedCheck } from './slice';

/**
 * `revocationCount` is the value from the start of the check. A screen lock or a failed device
 * check since then voids the check, which would otherwise unlock the app and permit refills.
 */
function recordPassedCheck(
  method: PassedCheck['method'],
  revocationCount: number,
): AppThunk<Promise<'passed' | 'interrupted'>> {
  return async (dispatch, getState, { engine, platform }) => {
    const isInterrupted = (): boolean => getState().auth.revocationCount !== revocationCount;
    if (isInterrupted()) {
      return 'interrupted';
    }
    await engine.recordAppAuth();
    dispatch(refreshPaymentSnapshot());
    if (isInterrupted()) {
      return 'interrupted';
    }
    dispatch(checkPassed({ method, elapsedMs: platform.clock.getElapsedMs() }));
    // After a key wipe, refills wait for this check.
    dispatch(startBackgroundTask(syncWallet()));
    return 'passed';
  };
}

/** Biometrics are optional, so a sensor error must not fail the PIN check that precedes this. */
function enableBiometricsIfPossible(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    if (selectBiometryKind(getState()) !== null) {
      await dispatch(enableBiometrics()).catch((error: unknown) =>
        platform.crashReporter.reportError(error),
      );
    }
  };
}

/** Sets the PIN after a sign-in at the bank: for a new wallet, or in place of a forgotten PIN. */
export function setInitialPin(
  pin: string,
  { useBiometrics }: { useBiometrics: boolean },
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { credentials }) => {
    const { isPinSetupAllowed, revocationCount } = getState().auth;
    if (!isPinSetupAllowed) {
      throw new Error('setInitialPin requires isPinSetupAllowed, which a sign-in sets');
    }
    await dispatch(disableBiometrics());
    await credentials.setPin(pin);
    const result = await dispatch(recordPassedCheck('pin', revocationCount));
    if (result === 'passed' && useBiometrics) {
      await dispatch(enableBiometricsIfPossible());
    }
  };
}

export function changePin(newPin: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentials }) => {
    dispatch(requirePinCheck());
    await credentials.setPin(newPin);
  };
}

export function verifyPin(pin: string): AppThunk<Promise<PinCheckResult | 'interrupted'>> {
  return async (dispatch, getState, { credentials }) => {
    const { revocationCount } = getState().auth;
    const pinResult = await credentials.checkPin(pin);
    if (pinResult === 'locked') {
      dispatch(revokeAuthorizations());
      dispatch(startBackgroundTask(syncWallet()));
    }
    if (pinResult !== 'passed') {
      return pinResult;
    }
    const result = await dispatch(recordPassedCheck('pin', revocationCount));
    if (result === 'passed' && getState().auth.credentials?.biometricsState === 'awaitingPin') {
      await dispatch(enableBiometricsIfPossible());
    }
    return result;
  };
}

export function verifyBiometrics(
  prompt: BiometricPrompt,
): AppThunk<Promise<BiometricResult | 'interrupted'>> {
  return async (dispatch, getState, { credentials, platform }) => {
    if (!selectAreBiometricsEnabled(getState()) || selectIsWalletLocked(getState())) {
      return 'failed';
    }
    const { revocationCount } = getState().auth;
    const result = await platform.biometrics.authenticate(prompt);
    if (result === 'enrolmentChanged') {
      await credentials.setBiometricsState('awaitingPin');
    }
    return result === 'passed'
      ? dispatch(recordPassedCheck('biometrics', revocationCount))
      : result;
  };
}

export function enableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentials, platform }) => {
    dispatch(requirePinCheck());
    await platform.biometrics.createCredential();
    await credentials.setBiometricsState('on');
  };
}

export function disableBiometrics(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { credentials, platform }) => {
    await credentials.setBiometricsState('off');
    await platform.biometrics.deleteCredential();
  };
}
