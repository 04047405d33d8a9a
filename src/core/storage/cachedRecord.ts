import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from '../../platform/types';
import { openRecord, type RecordFormat } from './versionedRecord';

type ExclusiveTask<Data, Result> = (
  data: Data,
  write: (data: Data) => Promise<void>,
) => Promise<Result>;

/** A stored record with a copy in memory, which changes only after a write has succeeded. */
export interface CachedRecord<Data> {
  get(): Data;
  load(): Promise<void>;
  /** Runs `task` while no other task, update, load or removal runs. */
  runExclusive<Result>(task: ExclusiveTask<Data, Result>): Promise<Result>;
  /** Writes the result of `transform`, unless the storage is known to hold it already. */
  update(transform: (data: Data) => Data): Promise<void>;
  remove(): Promise<void>;
}

/**
 * `createFallback` supplies the data while the record is unread, missing or invalid. `onChange`
 * follows each load, write and removal that succeeds.
 */
export function createCachedRecord<Data>(
  storage: KeyValueStorage,
  format: RecordFormat<Data>,
  createFallback: () => Data,
  onChange?: (data: Data) => void,
): CachedRecord<Data> {
  const record = openRecord(storage, format);
  const mutex = new Mutex();
  let cachedData = createFallback();
  let isLoaded = false;
  // A rejected call may still have changed the storage.
  let mayDifferFromStorage = false;

  async function write(data: Data): Promise<void> {
    mayDifferFromStorage = true;
    await record.write(data);
    mayDifferFromStorage = false;
    cachedData = data;
    onChange?.(cachedData);
  }

  function runExclusive<Result>(task: ExclusiveTask<Data, Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (!isLoaded) {
        throw new Error(`Record "${format.key}" must be loaded before it is changed`);
      }
      return task(cachedData, write);
    });
  }

  function initializeCache(storedData: Data | null): void {
    cachedData = storedData ?? createFallback();
    isLoaded = true;
    mayDifferFromStorage = false;
    onChange?.(cachedData);
  }

  return {
    get: () => cachedData,
    load: () =>
      mutex.runExclusive(async () => {
        initializeCache(await record.read());
      }),
    runExclusive,
    update: (transform) =>
      runExclusive(async (data) => {
        const nextData = transform(data);
        if (mayDifferFromStorage || JSON.stringify(nextData) !== JSON.stringify(data)) {
          await write(nextData);
        }
      }),
    remove: () =>
      mutex.runExclusive(async () => {
        mayDifferFromStorage = true;
        await record.remove();
        initializeCache(null);
      }),
  };
}
