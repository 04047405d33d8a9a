import type { KeyValueStorage } from '../../src/platform/types';

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createMemoryStorage(items = new Map<string, string>()): MemoryStorage {
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
