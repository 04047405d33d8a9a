import { configureStore, type Store } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import { createApiClient } from '../core/api/client';
import { createCredentialStore } from '../core/auth/credentialStore';
import { createPaymentEngine } from '../core/payment/engine';
import { createCachedRecord } from '../core/storage/cachedRecord';
import { ACCOUNT_FORMAT, EMPTY_ACCOUNT } from '../core/sync/accountRecord';
import { createSerialRunner } from '../core/sync/serialRunner';
import type { PlatformAdapters } from '../platform/types';
import { accountChanged } from './account/slice';
import { expireSession } from './auth/sessionThunks';
import { credentialsChanged } from './auth/slice';
import { FALLBACK_PREFERENCES, PREFERENCES_FORMAT, preferencesChanged } from './preferences/slice';
import { queryCache } from './queryCache';
import { rootReducer } from './rootReducer';
import { runSync } from './sync/runSync';
import type { AppDispatch, RootState, Services } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(platform: PlatformAdapters, i18n: I18n): AppStore {
  const credentials = createCredentialStore(platform, (snapshot) => {
    platform.crashReporter.setDeviceId(snapshot?.deviceId ?? null);
    store.dispatch(credentialsChanged(snapshot));
  });

  const services: Services = {
    platform,
    i18n,
    credentials,
    engine: createPaymentEngine(platform),
    api: createApiClient({
      baseUrl: platform.apiBaseUrl,
      network: platform.network,
      getSession: () => credentials.getSession(),
      onUnauthorized: (sessionToken) => store.dispatch(expireSession(sessionToken)),
    }),
    account: createCachedRecord(
      platform.storage,
      ACCOUNT_FORMAT,
      () => EMPTY_ACCOUNT,
      (account) => store.dispatch(accountChanged(account)),
    ),
    preferences: createCachedRecord(
      platform.storage,
      PREFERENCES_FORMAT,
      () => FALLBACK_PREFERENCES,
      (preferences) => store.dispatch(preferencesChanged(preferences)),
    ),
    runSerialSync: createSerialRunner(() => store.dispatch(runSync())),
    subscribeToStore: (listener) => store.subscribe(listener),
  };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Immer freezes the state, so the slow check for mutations would find nothing more.
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false }).concat(
        queryCache.middleware,
      ),
  });
  return store;
}
