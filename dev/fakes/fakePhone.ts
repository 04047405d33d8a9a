import { scryptAsync } from '@noble/hashes/scrypt.js';
import { randomBytes } from '@noble/hashes/utils.js';

import type {
  Lifecycle,
  Notices,
  PlatformAdapters,
  RandomSource,
  SystemUi,
} from '../../src/platform/types';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeNetwork, type Transport } from './fakeNetwork';
import { createFakeRelay, getPhoneState, isForeground, type FakeRelay } from './fakeRelay';
import { createMemoryStorage } from './memoryStorage';
import {
  createPhoneStateStore,
  watchValue,
  type PhoneStateStore,
  type PhoneSwitches,
} from './phoneState';

/** Any adapter given here replaces its fake. */
export interface FakePhoneOptions extends Partial<PlatformAdapters> {
  apiBaseUrl: string;
  transport: Transport;
  signInBrowser: PlatformAdapters['signInBrowser'];
  switches?: Partial<PhoneSwitches>;
}

export interface FakePhone
  extends
    PhoneStateStore,
    Pick<FakeRelay, 'sendApdu' | 'endTap'>,
    Pick<FakeBiometrics, 'answerBiometricPrompt'> {
  platform: PlatformAdapters;
}

function createRandomSource(phone: PhoneStateStore): RandomSource {
  return {
    getBytes: randomBytes,
    // The engine challenges a tap when it draws 0.
    getInteger(exclusiveMax) {
      const draws = {
        always: 0,
        never: exclusiveMax - 1,
        random: Math.floor(Math.random() * exclusiveMax),
      };
      return draws[phone.getState().randomChallenge];
    },
  };
}

function createNotices(phone: PhoneStateStore): Notices {
  const listOtherNotices = (id: string) =>
    phone.getState().notices.filter((notice) => notice.id !== id);

  return {
    isAllowed: async () => phone.getState().areNoticesAllowed,
    requestPermission: async () => phone.update({ areNoticesAllowed: true }),
    async show(notice) {
      if (phone.getState().areNoticesAllowed) {
        phone.update({ notices: [notice, ...listOtherNotices(notice.id)] });
      }
    },
    cancel: async (id) => phone.update({ notices: listOtherNotices(id) }),
  };
}

function createLifecycle(phone: PhoneStateStore, relay: FakeRelay): Lifecycle {
  return {
    isForeground: () => isForeground(phone.getState()),
    subscribe: (listener) =>
      phone.subscribe((state, previousState) => {
        if (state.isLocked !== previousState.isLocked) {
          listener(state.isLocked ? 'screenLocked' : 'phoneUnlocked');
        }
        if (isForeground(state) !== isForeground(previousState)) {
          listener(isForeground(state) ? 'foreground' : 'background');
        }
      }),
    async runBackgroundTask(task) {
      // On a phone, the response to the terminal leaves before the task starts.
      await relay.waitForTapEnd();
      return task();
    },
  };
}

function createSystemUi(phone: PhoneStateStore): SystemUi {
  return {
    openSettings: async (page) => phone.update({ openedSettingsPage: page }),
    dialNumber: async (phoneNumber) => phone.update({ dialedNumber: phoneNumber }),
    requestPhoneUnlock: () => phone.update({ isUnlockRequested: true }),
    openApp: () => phone.update({ isUnlockRequested: true, isAppOpen: true }),
  };
}

export function createFakePhone({
  transport,
  switches,
  os = 'android',
  ...adapters
}: FakePhoneOptions): FakePhone {
  const phone = createPhoneStateStore(switches);
  const relay = createFakeRelay(phone, os);
  const { biometrics, answerBiometricPrompt } = createFakeBiometrics(phone);

  const platform: PlatformAdapters = {
    os,
    clock: { getTimeMs: () => Date.now(), getElapsedMs: () => performance.now() },
    random: createRandomSource(phone),
    storage: createMemoryStorage(),
    keychain: createMemoryStorage(),
    keyDerivation: {
      deriveScryptKey: (password, salt, { cost, blockSize, parallelization, keyLength }) =>
        scryptAsync(password, salt, {
          N: cost,
          r: blockSize,
          p: parallelization,
          dkLen: keyLength,
        }),
    },
    network: createFakeNetwork(phone, transport),
    cardEmulation: relay.cardEmulation,
    nfc: {
      isEnabled: async () => phone.getState().isNfcOn,
      subscribe: (listener) => watchValue(phone, (state) => state.isNfcOn, listener),
    },
    integrity: {
      getPhoneState: async () => getPhoneState(phone.getState()),
      isCompromised: async () => phone.getState().isRooted,
    },
    deviceIdentity: {
      getHardwareId: async () => 'fake-phone',
      getLabel: () => (os === 'ios' ? 'iPhone 17' : 'Pixel 10'),
    },
    biometrics,
    notices: createNotices(phone),
    crashReporter: { setDeviceId: () => undefined, reportError: (error) => console.error(error) },
    haptics: { play: () => undefined },
    lifecycle: createLifecycle(phone, relay),
    systemUi: createSystemUi(phone),
    ...adapters,
  };

  return {
    ...phone,
    platform,
    sendApdu: relay.sendApdu,
    endTap: relay.endTap,
    answerBiometricPrompt,
  };
}
