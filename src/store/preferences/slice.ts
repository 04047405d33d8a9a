import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { PaymentMode } from '../../core/payment/types';
import type { RecordFormat } from '../../core/storage/versionedRecord';

export interface Preferences {
  paymentMode: PaymentMode;
}

export const NEW_WALLET_PREFERENCES: Preferences = { paymentMode: 'quick' };

/** Applies if the stored record is lost, which must never weaken the user's choice. */
export const FALLBACK_PREFERENCES: Preferences = { paymentMode: 'secure' };

export const PREFERENCES_FORMAT: RecordFormat<Preferences> = {
  key: 'preferences',
  version: 1,
  schema: z.object({ paymentMode: z.enum(['quick', 'secure']) }),
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: FALLBACK_PREFERENCES,
  reducers: {
    preferencesChanged: (_state, { payload }: PayloadAction<Preferences>) => payload,
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
