import type { KeyValueStorage } from '../../src/services/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The number of keys set or removed. */
  writeCount: number;
  shouldFailReads: boolean;
  shouldFailWrites: boolean;
  /** Runs before each key is set or removed. Throw from it to interrupt a multi-key write. */
  beforeWrite?: (key: string) => void;
}

export function createFakeStorage(values = new Map<string, string>()): FakeStorage {
  function assertReadable(): void {
    if (storage.shouldFailReads) throw new Error('Storage read failed');
  }

  function writeValue(key: string, value: string | undefined): void {
    if (storage.shouldFailWrites) throw new Error('Storage is full');
    storage.beforeWrite?.(key);
    storage.writeCount += 1;
    if (value === undefined) values.delete(key);
    else values.set(key, value);
  }

  const storage: FakeStorage = {
    values,
    writeCount: 0,
    shouldFailReads: false,
    shouldFailWrites: false,
    async getAllKeys() {
      assertReadable();
      return [...values.keys()];
    },
    async getItem(key) {
      assertReadable();
      return values.get(key) ?? null;
    },
    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, values.get(key) ?? null] as const);
    },
    setItem: async (key, value) => writeValue(key, value),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeValue(key, undefined)),
  };
  return storage;
}
