import { MAX_PIN_FAILURES } from '../../core/auth/pinPolicy';
import type { RootState } from '../types';

export const selectDeviceId = (state: RootState): string | null =>
  state.auth.credentials?.deviceId ?? null;

export const selectHasSession = (state: RootState): boolean =>
  state.auth.credentials?.hasSession === true;

export const selectIsSessionExpired = (state: RootState): boolean =>
  state.auth.credentials?.hasSession === false;

export const selectIsWalletLocked = (state: RootState): boolean =>
  state.auth.credentials?.isLocked === true;

export const selectAttemptsLeft = (state: RootState): number =>
  MAX_PIN_FAILURES - (state.auth.credentials?.pinFailureCount ?? 0);

export const selectAreBiometricsEnabled = (state: RootState): boolean =>
  state.auth.credentials?.biometricsState === 'on';
