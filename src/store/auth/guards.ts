import type { AppThunk } from '../types';

const MAX_CHECK_AGE_MS = 10_000;

/** Throws unless the user's latest check, since the app was unlocked, was the PIN. */
export function requirePinCheck(): AppThunk {
  return (_dispatch, getState) => {
    const method = getState().auth.lastCheck?.method ?? 'none';
    if (method !== 'pin') {
      throw new Error(`Method of the last check is ${method}, expected pin`);
    }
  };
}

/** Throws unless a PIN or biometric check has just passed. */
export function requireFreshCheck(): AppThunk {
  return (_dispatch, getState, { platform }) => {
    const { lastCheck } = getState().auth;
    if (
      lastCheck === null ||
      platform.clock.getElapsedMs() - lastCheck.elapsedMs > MAX_CHECK_AGE_MS
    ) {
      throw new Error(`No PIN or biometric check passed in the last ${MAX_CHECK_AGE_MS} ms`);
    }
  };
}
