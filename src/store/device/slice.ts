import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceFailure } from '../../core/device/deviceCheck';
import type { BiometryKind } from '../../platform/types';

export interface WalletSetup {
  isDefaultWallet: boolean;
  isSecureNfcOn: boolean;
  areNoticesAllowed: boolean;
}

interface DeviceCheckResult {
  failures: DeviceFailure[];
  isNfcOn: boolean;
  biometryKind: BiometryKind | null;
  walletSetup: WalletSetup;
}

type RunState = 'stopped' | 'starting' | 'running' | 'failed';

interface DeviceState extends DeviceCheckResult {
  runState: RunState;
  isOnline: boolean;
  isForeground: boolean;
  backgroundSinceElapsedMs: number | null;
}

const initialState: DeviceState = {
  runState: 'stopped',
  isOnline: true,
  isForeground: false,
  backgroundSinceElapsedMs: null,
  failures: [],
  isNfcOn: false,
  biometryKind: null,
  walletSetup: { isDefaultWallet: false, isSecureNfcOn: false, areNoticesAllowed: false },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    runStateChanged(state, { payload }: PayloadAction<RunState>) {
      state.runState = payload;
    },
    deviceChecked: (state, { payload }: PayloadAction<DeviceCheckResult>) => ({
      ...state,
      ...payload,
    }),
    nfcSwitchedOff(state) {
      state.isNfcOn = false;
    },
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    appEnteredForeground(state) {
      state.isForeground = true;
      state.backgroundSinceElapsedMs = null;
    },
    appEnteredBackground(state, { payload: elapsedMs }: PayloadAction<number>) {
      state.isForeground = false;
      state.backgroundSinceElapsedMs ??= elapsedMs;
    },
  },
});

export const {
  runStateChanged,
  deviceChecked,
  nfcSwitchedOff,
  networkChanged,
  appEnteredForeground,
  appEnteredBackground,
} = deviceSlice.actions;
