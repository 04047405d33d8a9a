import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import type { ApiClient } from '../core/api/client';
import type { ApiFailure } from '../core/api/types';
import type { CredentialStore } from '../core/auth/credentialStore';
import type { PaymentEngine } from '../core/payment/types';
import type { CachedRecord } from '../core/storage/cachedRecord';
import type { AccountRecord } from '../core/sync/accountRecord';
import type { PlatformAdapters, Unsubscribe } from '../platform/types';
import type { Preferences } from './preferences/slice';
import type { rootReducer } from './rootReducer';

export type SyncResult = 'synced' | ApiFailure;

/** The third argument of every thunk. */
export interface Services {
  platform: PlatformAdapters;
  i18n: I18n;
  api: ApiClient;
  engine: PaymentEngine;
  credentials: CredentialStore;
  account: CachedRecord<AccountRecord>;
  preferences: CachedRecord<Preferences>;
  /** Runs one sync at a time. */
  runSerialSync: () => Promise<SyncResult>;
  subscribeToStore: (listener: () => void) => Unsubscribe;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
