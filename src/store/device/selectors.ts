import type { DeviceFailure } from '../../core/device/deviceCheck';
import type { BiometryKind } from '../../platform/types';
import type { RootState } from '../types';
import type { WalletSetup } from './slice';

export const selectDeviceFailures = (state: RootState): DeviceFailure[] => state.device.failures;

export const selectIsOnline = (state: RootState): boolean => state.device.isOnline;

export const selectIsForeground = (state: RootState): boolean => state.device.isForeground;

export const selectBiometryKind = (state: RootState): BiometryKind | null =>
  state.device.biometryKind;

export const selectWalletSetup = (state: RootState): WalletSetup => state.device.walletSetup;
