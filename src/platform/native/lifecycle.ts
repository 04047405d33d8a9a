import { AppRegistry, AppState } from 'react-native';

import type { Lifecycle } from '../types';
import type { Spec as WalletModule } from './specs/NativeWallet';

/** Started by BackgroundTasks.kt. */
const HEADLESS_TASK_KEY = 'WalletBackgroundTask';

export function createLifecycle(walletModule: WalletModule): Lifecycle {
  // The headless task only keeps timers running. `finishBackgroundTask` or its timeout ends it.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise(() => {}));

  // `inactive` counts as the foreground: iOS reports it during Face ID and the payment sheet.
  const isForeground = (): boolean => AppState.currentState !== 'background';

  return {
    isForeground,

    subscribe(listener) {
      let previousEvent = isForeground() ? 'foreground' : 'background';
      const subscriptions = [
        AppState.addEventListener('change', (state) => {
          const event = state === 'background' ? 'background' : 'foreground';
          if (event !== previousEvent) {
            previousEvent = event;
            listener(event);
          }
        }),
        walletModule.onSystemEvent(({ type }) => {
          if (type === 'screenLocked' || type === 'phoneUnlocked') {
            listener(type);
          }
        }),
      ];
      walletModule.startSystemEvents();
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    async runBackgroundTask(task) {
      const taskId = await walletModule.startBackgroundTask();
      try {
        return await task();
      } finally {
        walletModule.finishBackgroundTask(taskId);
      }
    },
  };
}
