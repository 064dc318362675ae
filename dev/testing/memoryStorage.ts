import type { KeyValueStorage } from '@lib/platform/keyValueStorage';
import { RecordStore } from '@lib/storage/recordStore';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Returns a record store that throws on a storage problem, for callers that expect none. */
export function createMemoryRecordStore(storage: KeyValueStorage = createMemoryStorage()): RecordStore {
  return new RecordStore(storage, ({ kind, label, cause }) => {
    throw new Error(`unexpected storage problem "${kind}" in "${label}"`, { cause });
  });
}
