// React Native's own URL misreads hosts and query values.
import 'react-native-url-polyfill/auto';

import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App';
import { createWallet } from './createWallet';
import type { PlatformAdapters, PlatformViews } from './platform/types';

/**
 * Starts the wallet, which then pays with no component mounted. Metro evaluates a named import at
 * its first use, so `App` and the views load only when the system opens a window.
 */
export function registerApp(platform: PlatformAdapters, getViews: () => PlatformViews): void {
  const wallet = createWallet(platform);
  void wallet.start();
  platform.lifecycle.subscribe((event) => {
    // Retries a failed start, for which there is no button while the app is closed.
    if (event === 'phoneUnlocked' || event === 'foreground') {
      void wallet.start();
    }
  });

  AppRegistry.registerComponent(appName, () => {
    const views = getViews();
    return function Root() {
      return <App wallet={wallet} views={views} />;
    };
  });
}
