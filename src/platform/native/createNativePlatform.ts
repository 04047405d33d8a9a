import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { getModel, getUniqueId } from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';

import type { PlatformAdapters } from '../types';
import { androidBiometrics, iosBiometrics } from './biometrics';
import type { BuildSettings } from './buildSettings';
import { createCardEmulation } from './cardEmulation';
import { createCrashReporter } from './crashReporter';
import { keyDerivation, random } from './cryptography';
import { haptics } from './haptics';
import { createIntegrity } from './integrity';
import { createKeychain } from './keychain';
import { createLifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNfc } from './nfc';
import { createNotices } from './notices';
import { signInBrowser } from './signInBrowser';
import walletModule from './specs/NativeWallet';
import { createSystemUi } from './systemUi';

export function createNativePlatform({ apiBaseUrl, sentryDsn }: BuildSettings): PlatformAdapters {
  const os = Platform.OS === 'ios' ? 'ios' : 'android';
  const crashReporter = createCrashReporter(Sentry, sentryDsn);

  return {
    os,
    apiBaseUrl,
    clock: { getTimeMs: () => Date.now(), getElapsedMs: () => walletModule.getElapsedMs() },
    random,
    storage: AsyncStorage,
    keychain: createKeychain(Keychain, { os, storage: AsyncStorage }),
    keyDerivation,
    network: createNetwork(),
    cardEmulation: createCardEmulation(walletModule, crashReporter),
    nfc: createNfc(walletModule),
    integrity: createIntegrity(walletModule),
    deviceIdentity: { getHardwareId: getUniqueId, getLabel: getModel },
    biometrics: os === 'ios' ? iosBiometrics : androidBiometrics,
    notices: createNotices(),
    signInBrowser,
    crashReporter,
    haptics,
    lifecycle: createLifecycle(walletModule),
    systemUi: createSystemUi(walletModule),
  };
}
