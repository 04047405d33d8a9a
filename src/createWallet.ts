import type { i18n as I18n } from 'i18next';

import { createI18n } from './i18n/createI18n';
import type { PlatformAdapters, Unsubscribe } from './platform/types';
import { createStore, type AppStore } from './store/createStore';
import { runStateChanged } from './store/device/slice';
import { loadWallet, subscribeToEvents } from './store/startup';

export interface Wallet {
  store: AppStore;
  i18n: I18n;
  platform: PlatformAdapters;
  /** Loads the stored data, then answers taps. It needs no component, and may be called again after a failure. */
  start(): Promise<void>;
  stop(): void;
}

export function createWallet(platform: PlatformAdapters): Wallet {
  const i18n = createI18n();
  const store = createStore(platform, i18n);
  let subscriptions: Unsubscribe[] = [];

  return {
    store,
    i18n,
    platform,
    async start() {
      const { runState } = store.getState().device;
      if (runState === 'starting' || runState === 'running') {
        return;
      }
      store.dispatch(runStateChanged('starting'));
      try {
        await store.dispatch(loadWallet());
      } catch (error) {
        platform.crashReporter.reportError(error);
        store.dispatch(runStateChanged('failed'));
        return;
      }
      subscriptions = store.dispatch(subscribeToEvents());
      store.dispatch(runStateChanged('running'));
    },
    stop() {
      store.dispatch(runStateChanged('stopped'));
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
    },
  };
}
