import type { Services } from '../services';
import { UserFacingError } from '../UserFacingError';
import { writeDocument, type Decoded, type StorageDocument } from './documents';
import { openEnvelope, parseJson } from './envelope';

export type StorageServices = Pick<Services, 'storage' | 'createId' | 'getTimestamp'>;

export class ReadError extends UserFacingError {
  constructor(cause: unknown) {
    super('Couldn’t read your saved data — try again', { cause });
  }
}

/**
 * Reads documents without writing anything, so that a failed read or a newer version leaves storage
 * untouched. `writeRepairs` then replaces each corrupt value, after copying its raw text.
 */
export function createDocumentReader({ storage, createId }: StorageServices) {
  const corruptTextByKey = new Map<string, string>();
  const repairsByKey = new Map<string, () => Promise<void>>();

  function scheduleRepair<T>(document: StorageDocument<T>, value: T): void {
    repairsByKey.set(document.key, () => writeDocument(storage, document, value));
  }

  /** Resolves to undefined for a missing key. */
  async function readDocument<T>(document: StorageDocument<T>): Promise<Decoded<T> | undefined> {
    const text = await storage.get(document.key).catch((error: unknown) => {
      throw new ReadError(error);
    });
    if (text === null) return undefined;

    const decoded = document.decode(openEnvelope(document.kind, parseJson(text)));
    if (decoded.isCorrupt) {
      corruptTextByKey.set(document.key, text);
      scheduleRepair(document, decoded.value);
    }
    return decoded;
  }

  async function readList<T>(document: StorageDocument<T[]>): Promise<T[]> {
    return (await readDocument(document))?.value ?? [];
  }

  /** Resolves to whether any value was corrupt. */
  async function writeRepairs(): Promise<boolean> {
    for (const [key, text] of corruptTextByKey) {
      await storage.set(`recovery:${key}:${createId()}`, text);
    }
    for (const writeRepair of repairsByKey.values()) await writeRepair();
    return corruptTextByKey.size > 0;
  }

  return { readDocument, readList, scheduleRepair, writeRepairs };
}

export type DocumentReader = ReturnType<typeof createDocumentReader>;
