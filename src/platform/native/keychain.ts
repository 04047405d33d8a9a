import { Mutex } from 'async-mutex';
import type * as Keychain from 'react-native-keychain';

import { KEY_RECORD_FORMAT } from '../../core/payment/keyRecord';
import type { KeyValueStorage, PlatformAdapters } from '../types';

/** Separates the wallet's entries from the hardware id, which has to survive a reinstall. */
export const SERVICE_PREFIX = 'com.taplet.';
export const ACCOUNT_NAME = 'wallet';

const INSTALLATION_MARKER_KEY = 'isKeychainInitialized';

export function createKeychain(
  library: typeof Keychain,
  { os, storage }: Pick<PlatformAdapters, 'os' | 'storage'>,
): KeyValueStorage {
  // In the library, a reset can overtake a write.
  const mutex = new Mutex();
  let isInitialized = false;

  /** iOS keeps the keychain of a deleted app, but not its storage. */
  async function wipePreviousInstallation(): Promise<void> {
    if ((await storage.getItem(INSTALLATION_MARKER_KEY)) !== null) {
      return;
    }
    const services = await library.getAllGenericPasswordServices({ skipUIAuth: true });
    for (const service of services.filter((name) => name.startsWith(SERVICE_PREFIX))) {
      await library.resetGenericPassword({ service });
    }
    await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
  }

  function accessEntry<Result>(
    key: string,
    operation: (service: string) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isInitialized) {
        await wipePreviousInstallation();
        isInitialized = true;
      }
      return operation(SERVICE_PREFIX + key);
    });
  }

  /** Removing the passcode makes iOS destroy the payment keys, but not the session or the PIN. */
  async function getAccessibility(key: string): Promise<Keychain.ACCESSIBLE> {
    if (os === 'android' || key !== KEY_RECORD_FORMAT.key) {
      return library.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    }
    // With no passcode iOS refuses the first class, and the wipe still has to store its record.
    return (await library.isPasscodeAuthAvailable())
      ? library.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY
      : library.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  }

  return {
    getItem: (key) =>
      accessEntry(key, async (service) => {
        const entry = await library.getGenericPassword({ service });
        return entry ? entry.password : null;
      }),

    setItem: (key, value) =>
      accessEntry(key, async (service) => {
        if (os === 'ios') {
          // A write deletes the old entry first, and a locked iPhone may refuse the new one.
          // In that case this read rejects before anything is lost.
          await library.getGenericPassword({ service });
        }
        await library.setGenericPassword(ACCOUNT_NAME, value, {
          service,
          accessible: await getAccessibility(key),
          // The only current storage type that a locked Android phone can read.
          storage: library.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
      }),

    removeItem: (key) =>
      accessEntry(key, async (service) => {
        await library.resetGenericPassword({ service });
      }),
  };
}
