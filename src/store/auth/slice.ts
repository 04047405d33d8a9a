import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
}

const initialState: AuthState = { credentials: null, lastCheck: null, isPinSetupAllowed: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    credentialsChanged(state, { payload }: PayloadAction<CredentialsSnapshot | null>) {
      state.credentials = payload;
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
  },
});

export const { credentialsChanged, pinSetupAllowed, checkPassed, appLocked } = authSlice.actions;
