import type { Edge } from '../src/models/edge';
import type { KeyValueStorage } from '../src/models/services';
import { parseBackup } from '../src/models/storage/backupFile';
import { openAppStore, type AppStore } from '../src/models/storage/openAppStore';
import { TEST_TIMESTAMP } from './factories';
import { createMemoryStorage } from './memoryStorage';
import { createStoredData, type StoredJob } from './storedData';

let idCount = 0;
let secondCount = 0;

/** Ids that never repeat, and a clock that advances one second on each reading. */
export const testSequences = {
  createId: () => `id-${++idCount}`,
  getTimestamp: () => new Date(Date.parse(TEST_TIMESTAMP) + 1000 * ++secondCount).toISOString(),
};

/** Launches on `storage`. Calling it again with the same storage is a relaunch. */
export function launchStore(storage: KeyValueStorage): Promise<AppStore> {
  const listeners = { onDraftWriteError: () => undefined, onErased: () => undefined };
  return openAppStore({ storage, ...testSequences }, listeners);
}

export async function launchWithJobs(storedJobs: StoredJob[]) {
  const storage = createMemoryStorage(createStoredData(storedJobs));
  return { storage, store: await launchStore(storage) };
}

export function launchWithEdges(edges: Edge[]) {
  return launchWithJobs([{ edges }]);
}

export function getEdgeNames(store: AppStore): string[] {
  return store.data.getState().edges.map((edge) => edge.name);
}

export function getJobNames(store: AppStore): string[] {
  return store.data.getState().jobs.map((job) => job.name);
}

/** Everything that the user owns, in all jobs. */
export async function readAllData(store: AppStore) {
  const { createdAt: _createdAt, ...data } = parseBackup(await store.createBackupText());
  return data;
}

/** Resolves once every pending write of the memory storage has run. */
export function flushWrites(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
