import NfcManager from 'react-native-nfc-manager';

import type { Nfc } from '../types';
import type { Spec as WalletModule } from './specs/NativeWallet';

export function createNfc(walletModule: WalletModule): Nfc {
  return {
    isEnabled: () => NfcManager.isEnabled(),
    // NfcManager reports changes only while the Activity that started it exists.
    subscribe(listener) {
      const subscription = walletModule.onSystemEvent(({ type }) => {
        if (type === 'nfcEnabled' || type === 'nfcDisabled') {
          listener(type === 'nfcEnabled');
        }
      });
      walletModule.startSystemEvents();
      return () => subscription.remove();
    },
  };
}
