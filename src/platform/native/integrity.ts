import JailMonkey from 'jail-monkey';
import { isEmulator } from 'react-native-device-info';

import type { Integrity } from '../types';
import type { Spec as WalletModule } from './specs/NativeWallet';

/** On Android, detection blocks the JavaScript thread. The taps of one payment share one result. */
const DETECTION_INTERVAL_MS = 60_000;

export function createIntegrity(walletModule: WalletModule): Integrity {
  let lastPassElapsedMs = -Infinity;

  return {
    getPhoneState: () => walletModule.getPhoneState(),
    async isCompromised() {
      const elapsedMs = walletModule.getElapsedMs();
      if (elapsedMs - lastPassElapsedMs < DETECTION_INTERVAL_MS) {
        return false;
      }
      if ((await isEmulator()) || JailMonkey.isJailBroken() || JailMonkey.hookDetected()) {
        return true;
      }
      lastPassElapsedMs = elapsedMs;
      return false;
    },
  };
}
