import { combineSlices } from '@reduxjs/toolkit';

import { accountSlice } from './account/slice';
import { authSlice } from './auth/slice';
import { deviceSlice } from './device/slice';
import { paymentSlice } from './payment/slice';
import { preferencesSlice } from './preferences/slice';
import { queryCache } from './queryCache';

export const rootReducer = combineSlices(
  accountSlice,
  authSlice,
  deviceSlice,
  paymentSlice,
  preferencesSlice,
  queryCache,
);
