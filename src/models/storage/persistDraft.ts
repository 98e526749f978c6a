import type { StoreApi } from 'zustand/vanilla';

import { hasChanges, type EdgeDraft } from '../form/edgeDraft';
import type { KeyValueStorage } from '../services';
import { DRAFT_DOCUMENT, writeDocument } from './documents';
import type { TaskQueue } from './taskQueue';

/**
 * Stores the draft while it has changes and removes it when it has none. At most one write waits in
 * the queue, and it takes the latest draft, so fast typing never builds a backlog.
 */
export function persistDraft(
  draftState: StoreApi<EdgeDraft>,
  storage: KeyValueStorage,
  queue: TaskQueue,
  onWriteError: (error: unknown) => void,
): void {
  let isStored = hasChanges(draftState.getState());
  let isWriteQueued = false;

  async function writeLatestDraft(): Promise<void> {
    isWriteQueued = false;
    const draft = draftState.getState();
    const shouldStore = hasChanges(draft);
    if (shouldStore) await writeDocument(storage, DRAFT_DOCUMENT, draft);
    else if (isStored) await storage.remove(DRAFT_DOCUMENT.key);
    isStored = shouldStore;
  }

  draftState.subscribe(() => {
    if (isWriteQueued) return;
    isWriteQueued = true;
    queue.enqueue(writeLatestDraft).catch(onWriteError);
  });
}
