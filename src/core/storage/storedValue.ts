import { Mutex } from 'async-mutex';

import type { VersionedRecord } from './versionedRecord';

export interface StoredValue<Data> {
  load(): Promise<void>;
  update(getNextValue: (current: Data) => Data): Promise<void>;
  clear(): Promise<void>;
}

/** Serializes the updates of `record`, and calls `onChange` only with values that are stored. */
export function createStoredValue<Data>(
  record: VersionedRecord<Data>,
  defaultValue: Data,
  onChange: (value: Data) => void,
): StoredValue<Data> {
  const mutex = new Mutex();
  let current = defaultValue;

  function setCurrent(value: Data): void {
    current = value;
    onChange(value);
  }

  return {
    load: () => mutex.runExclusive(async () => setCurrent((await record.read()) ?? defaultValue)),
    update: (getNextValue) =>
      mutex.runExclusive(async () => {
        const nextValue = getNextValue(current);
        await record.write(nextValue);
        setCurrent(nextValue);
      }),
    clear: () =>
      mutex.runExclusive(async () => {
        await record.remove();
        setCurrent(defaultValue);
      }),
  };
}
