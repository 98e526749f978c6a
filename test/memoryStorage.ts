import type { KeyValueStorage } from '../src/models/services';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored text, for a test to inspect or damage. */
  entries: Map<string, string>;
  /** The key of every `get`, in order. */
  readKeys: string[];
  /** The key of every `set` and `remove` that was attempted, in order. */
  writtenKeys: string[];
  isReadFailing: boolean;
  failNextWrite(): void;
  /** Lets `writeCount` writes succeed, then fails `failureCount`. Infinity imitates a killed app. */
  failWritesAfter(writeCount: number, failureCount?: number): void;
  stopFailing(): void;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  let failingRange = { start: Infinity, end: Infinity };

  function recordWrite(key: string): void {
    const writeIndex = storage.writtenKeys.push(key) - 1;
    if (writeIndex >= failingRange.start && writeIndex < failingRange.end) {
      throw new Error(`Simulated write failure for key ${key}.`);
    }
  }

  const storage: MemoryStorage = {
    entries: new Map(Object.entries(initialEntries)),
    readKeys: [],
    writtenKeys: [],
    isReadFailing: false,
    async get(key) {
      storage.readKeys.push(key);
      if (storage.isReadFailing) throw new Error(`Simulated read failure for key ${key}.`);
      return storage.entries.get(key) ?? null;
    },
    async set(key, value) {
      recordWrite(key);
      storage.entries.set(key, value);
    },
    async remove(key) {
      recordWrite(key);
      storage.entries.delete(key);
    },
    listKeys: async () => [...storage.entries.keys()],
    failNextWrite: () => storage.failWritesAfter(0),
    failWritesAfter(writeCount, failureCount = 1) {
      const start = storage.writtenKeys.length + writeCount;
      failingRange = { start, end: start + failureCount };
    },
    stopFailing: () => storage.failWritesAfter(Infinity),
  };
  return storage;
}
