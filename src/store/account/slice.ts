import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_ACCOUNT, type AccountRecord } from '../../core/sync/accountRecord';

export const accountSlice = createSlice({
  name: 'account',
  initialState: EMPTY_ACCOUNT,
  reducers: {
    accountChanged: (_state, { payload }: PayloadAction<AccountRecord>) => payload,
  },
});

export const { accountChanged } = accountSlice.actions;
