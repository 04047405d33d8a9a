import JailMonkey from 'jail-monkey';
import { isEmulator } from 'react-native-device-info';

import type { Integrity } from '../types';
import type { Spec as WalletModule } from './specs/NativeWallet';

export function createIntegrity(walletModule: WalletModule): Integrity {
  return {
    getPhoneState: () => walletModule.getPhoneState(),
    isCompromised: async () =>
      (await isEmulator()) || JailMonkey.isJailBroken() || JailMonkey.hookDetected(),
  };
}
