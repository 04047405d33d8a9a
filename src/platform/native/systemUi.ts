import { Linking, Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';

import type { SystemUi } from '../types';
import type { Spec as WalletModule } from './specs/NativeWallet';

const SETTINGS_ACTIONS = {
  security: 'android.settings.SECURITY_SETTINGS',
  developer: 'android.settings.APPLICATION_DEVELOPMENT_SETTINGS',
};

export function createSystemUi(walletModule: WalletModule): SystemUi {
  return {
    async openSettings(page) {
      if (Platform.OS === 'ios') {
        // iOS lets an app open only its own page.
        await Linking.openSettings();
      } else if (page === 'nfc') {
        await NfcManager.goToNfcSetting();
      } else {
        await Linking.sendIntent(SETTINGS_ACTIONS[page]);
      }
    },
    async dialNumber(phoneNumber) {
      await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
    },
    requestPhoneUnlock: () => walletModule.requestPhoneUnlock(),
    openApp: () => walletModule.openApp(),
  };
}
