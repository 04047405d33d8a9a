import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BankConfig } from '../../core/api/types';
import type { CredentialsSnapshot } from '../../core/auth/credentials';

export interface PassedCheck {
  method: 'pin' | 'biometrics';
  elapsedMs: number;
}

interface AuthState {
  credentials: CredentialsSnapshot | null;
  /** Null while the app is locked. */
  lastCheck: PassedCheck | null;
  /** Granted by a sign-in at the bank, until the PIN is set or the app locks. */
  isPinSetupAllowed: boolean;
  /** A PIN or biometric check is void if this changes while it runs. */
  revocationCount: number;
  /** Fetched for a sign-in, so it is known before the first sync. */
  bankConfig: BankConfig | null;
}

const initialState: AuthState = {
  credentials: null,
  lastCheck: null,
  isPinSetupAllowed: false,
  revocationCount: 0,
  bankConfig: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    credentialsChanged(state, { payload }: PayloadAction<CredentialsSnapshot | null>) {
      state.credentials = payload;
    },
    bankConfigReceived(state, { payload }: PayloadAction<BankConfig>) {
      state.bankConfig = payload;
    },
    pinSetupAllowed(state) {
      state.isPinSetupAllowed = true;
    },
    checkPassed(state, { payload }: PayloadAction<PassedCheck>) {
      state.lastCheck = payload;
      state.isPinSetupAllowed = false;
    },
    appLocked(state) {
      state.lastCheck = null;
      state.isPinSetupAllowed = false;
    },
    authorizationsRevoked(state) {
      state.revocationCount += 1;
    },
  },
});

export const {
  credentialsChanged,
  bankConfigReceived,
  pinSetupAllowed,
  checkPassed,
  appLocked,
  authorizationsRevoked,
} = authSlice.actions;
