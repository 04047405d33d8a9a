import { createWallet, type Wallet } from '../../src/createWallet';
import type { KeyValueStorage, PlatformAdapters } from '../../src/platform/types';
import type { StorageFault } from './steps';

export class InjectedStorageError extends Error {}

export interface WalletProcess {
  wallet: Wallet;
  isAlive(): boolean;
  kill(): void;
}

function suspendForever(): Promise<never> {
  return new Promise(() => undefined);
}

/**
 * Creates the real wallet. Once it is killed, its storage and network calls have no effect and never
 * settle. `getStorageFault` is called once for each storage call.
 */
export function createWalletProcess(
  platform: PlatformAdapters,
  getStorageFault: () => StorageFault | null,
): WalletProcess {
  let isAlive = true;

  function kill(): void {
    isAlive = false;
    wallet.stop();
  }

  async function runStorageCall<Result>(call: () => Promise<Result>): Promise<Result> {
    if (!isAlive) {
      return suspendForever();
    }
    const fault = getStorageFault();
    if (fault === null) {
      const result = await call();
      return isAlive ? result : suspendForever();
    }
    if (fault.isApplied) {
      // The in-memory storage applies a call at once, so nothing runs between it and the fault.
      void call();
    }
    if (fault.kind === 'reject') {
      throw new InjectedStorageError();
    }
    kill();
    return suspendForever();
  }

  const wrapStorage = (storage: KeyValueStorage): KeyValueStorage => ({
    getItem: (key) => runStorageCall(() => storage.getItem(key)),
    setItem: (key, value) => runStorageCall(() => storage.setItem(key, value)),
    removeItem: (key) => runStorageCall(() => storage.removeItem(key)),
  });

  const wallet = createWallet({
    ...platform,
    storage: wrapStorage(platform.storage),
    keychain: wrapStorage(platform.keychain),
    network: {
      ...platform.network,
      fetch: (request) => (isAlive ? platform.network.fetch(request) : suspendForever()),
    },
  });

  return { wallet, isAlive: () => isAlive, kill };
}
