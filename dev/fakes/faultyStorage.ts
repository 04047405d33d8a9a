import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

type WriteFault = (applyWrite: () => Promise<void>) => Promise<void>;

export interface FaultyStorage extends MemoryStorage {
  /** The next write rejects. With `isApplied`, it reaches the storage all the same. */
  failNextWrite(options?: { isApplied: boolean }): void;
  /** Suspends the next write. Resolves, once that write has started, to its resume function. */
  suspendNextWrite(): Promise<() => void>;
}

export function createFaultyStorage(): FaultyStorage {
  const storage = createMemoryStorage();
  const faults: WriteFault[] = [];
  const runWrite: WriteFault = (applyWrite) => faults.shift()?.(applyWrite) ?? applyWrite();

  return {
    ...storage,
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
    failNextWrite(options) {
      faults.push(async (applyWrite) => {
        if (options?.isApplied) {
          await applyWrite();
        }
        throw new Error('Injected write failure');
      });
    },
    suspendNextWrite: () =>
      new Promise((reportStart) => {
        faults.push((applyWrite) => new Promise<void>(reportStart).then(applyWrite));
      }),
  };
}
