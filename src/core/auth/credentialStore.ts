import { Mutex } from 'async-mutex';

import type { PlatformAdapters } from '../../platform/types';
import type { ApiSession } from '../api/client';
import { openRecord } from '../storage/versionedRecord';
import {
  addPinFailure,
  buildSnapshot,
  CREDENTIALS_FORMAT,
  isLocked,
  type BiometricsState,
  type Credentials,
  type CredentialsSnapshot,
} from './credentials';
import { arePinHashesEqual, generateSalt, hashPin } from './pinHash';
import { isAcceptablePin, PIN_LENGTH } from './pinPolicy';

export type PinCheckResult = 'passed' | 'wrong' | 'locked';

/** The session, the PIN and the lock, in one keychain record. */
export interface CredentialStore {
  load(): Promise<void>;
  clear(): Promise<void>;

  getSession(): ApiSession | null;
  /** Replaces all credentials with those of a new device, which has no PIN yet. */
  enrolDevice(session: ApiSession): Promise<void>;
  /** Ignores a session of another device. */
  renewSession(session: ApiSession): Promise<void>;
  /** Ignores a `sessionToken` that has been replaced meanwhile. */
  expireSession(sessionToken: string): Promise<void>;

  setPin(pin: string): Promise<void>;
  checkPin(pin: string): Promise<PinCheckResult>;
  /** Unlocks the wallet if support has cleared its latest lock. */
  applyClearedLock(clearedLockNumber: number): Promise<void>;
  setBiometricsState(biometricsState: BiometricsState): Promise<void>;
}

export function createCredentialStore(
  {
    keychain,
    keyDerivation,
    random,
  }: Pick<PlatformAdapters, 'keychain' | 'keyDerivation' | 'random'>,
  onChange: (snapshot: CredentialsSnapshot | null) => void,
): CredentialStore {
  const record = openRecord(keychain, CREDENTIALS_FORMAT);
  const mutex = new Mutex();
  let credentials: Credentials | null = null;

  function setCredentials(next: Credentials | null): void {
    credentials = next;
    onChange(next && buildSnapshot(next));
  }

  async function saveCredentials(next: Credentials): Promise<void> {
    await record.write(next);
    setCredentials(next);
  }

  function updateCredentials(
    changes: Partial<Credentials>,
    shouldUpdate: (current: Credentials) => boolean = () => true,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      if (credentials !== null && shouldUpdate(credentials)) {
        await saveCredentials({ ...credentials, ...changes });
      }
    });
  }

  async function checkPin(pin: string): Promise<PinCheckResult> {
    if (!credentials?.pinHash) {
      throw new Error('checkPin requires credentials with a pinHash');
    }
    if (isLocked(credentials)) {
      return 'locked';
    }
    const enteredHash = await hashPin(keyDerivation, pin, credentials.pinHash.salt);

    // Stored before the comparison, so that killing the app never gives a free attempt.
    const failed = addPinFailure(credentials);
    await record.write(failed);

    if (arePinHashesEqual(enteredHash, credentials.pinHash)) {
      await saveCredentials({ ...credentials, pinFailureCount: 0 });
      return 'passed';
    }
    setCredentials(failed);
    return isLocked(failed) ? 'locked' : 'wrong';
  }

  return {
    load: () => mutex.runExclusive(async () => setCredentials(await record.read())),
    clear: () =>
      mutex.runExclusive(async () => {
        await record.remove();
        setCredentials(null);
      }),

    getSession: () =>
      credentials?.sessionToken
        ? { deviceId: credentials.deviceId, sessionToken: credentials.sessionToken }
        : null,
    enrolDevice: ({ deviceId, sessionToken }) =>
      mutex.runExclusive(() =>
        saveCredentials({
          deviceId,
          sessionToken,
          pinHash: null,
          pinFailureCount: 0,
          lockNumber: 0,
          biometricsState: 'off',
        }),
      ),
    renewSession: ({ deviceId, sessionToken }) =>
      updateCredentials({ sessionToken }, (current) => current.deviceId === deviceId),
    expireSession: (sessionToken) =>
      updateCredentials({ sessionToken: null }, (current) => current.sessionToken === sessionToken),

    async setPin(pin) {
      if (!isAcceptablePin(pin)) {
        throw new Error(`pin must have ${PIN_LENGTH} digits, with no sequence or repeated group`);
      }
      const pinHash = await hashPin(keyDerivation, pin, generateSalt(random));
      await updateCredentials({ pinHash, pinFailureCount: 0 }, (current) => !isLocked(current));
    },
    checkPin: (pin) => mutex.runExclusive(() => checkPin(pin)),
    applyClearedLock: (clearedLockNumber) =>
      updateCredentials(
        { pinFailureCount: 0 },
        (current) => isLocked(current) && clearedLockNumber >= current.lockNumber,
      ),
    setBiometricsState: (biometricsState) => updateCredentials({ biometricsState }),
  };
}
