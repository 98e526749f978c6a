import { createStore } from 'zustand/vanilla';

import type { AppData, StoreContext } from './appData';
import { createBackupText, planRestore, restoreBackup } from './backupOperations';
import type { StorageServices } from './documentReader';
import { createDraftStore } from './draftStore';
import * as edgeOperations from './edgeOperations';
import * as jobOperations from './jobOperations';
import { loadAppData } from './loadAppData';
import { persistDraft } from './persistDraft';
import { deleteCustomLine, saveCustomLine, setUnitPrices } from './priceOperations';
import { markErasePending, updateSettings } from './settingsOperations';
import { createTaskQueue } from './taskQueue';
import { resetTicks, toggleTick } from './tickOperations';
import { undoChange } from './undoChange';

export interface StoreListeners {
  onDraftWriteError(error: unknown): void;
  /** The store is closed; open a new one, which finishes the deletion. */
  onErased(): void;
}

/** Loads the stored data. Every operation is queued, and starts from the last committed state. */
export async function openAppStore(services: StorageServices, listeners: StoreListeners) {
  const loaded = await loadAppData(services);
  const data = createStore<AppData>(() => loaded.data);
  const queue = createTaskQueue();
  const { storage, createId, getTimestamp } = services;
  const context: StoreContext = {
    storage,
    createId,
    getTimestamp,
    getData: data.getState,
    commit: data.setState,
  };

  const draft = createDraftStore(data, loaded.draft, createId);
  persistDraft(draft.state, storage, queue, listeners.onDraftWriteError);

  function bindOperation<Args extends unknown[], Result>(
    operation: (context: StoreContext, ...args: Args) => Promise<Result>,
  ) {
    return (...args: Args) => queue.enqueue(() => operation(context, ...args));
  }

  return {
    data,
    draft,
    saveEdge: bindOperation(edgeOperations.saveEdge),
    saveEdgeAsRuns: bindOperation(edgeOperations.saveEdgeAsRuns),
    copyEdge: bindOperation(edgeOperations.copyEdge),
    deleteEdge: bindOperation(edgeOperations.deleteEdge),
    toggleEdgeIncluded: bindOperation(edgeOperations.toggleEdgeIncluded),
    setAllEdgesIncluded: bindOperation(edgeOperations.setAllEdgesIncluded),
    addSampleEdges: bindOperation(edgeOperations.addSampleEdges),
    removeSampleEdges: bindOperation(edgeOperations.removeSampleEdges),
    applyGutterSizeFix: bindOperation(edgeOperations.applyGutterSizeFix),
    undoChange: bindOperation(undoChange),
    saveJob: bindOperation(jobOperations.saveJob),
    switchJob: bindOperation(jobOperations.switchJob),
    duplicateJob: bindOperation(jobOperations.duplicateJob),
    deleteJob: bindOperation(jobOperations.deleteJob),
    setStockLength: bindOperation(jobOperations.setStockLength),
    changeSizingMethod: bindOperation(jobOperations.changeSizingMethod),
    toggleTick: bindOperation(toggleTick),
    resetTicks: bindOperation(resetTicks),
    setUnitPrices: bindOperation(setUnitPrices),
    saveCustomLine: bindOperation(saveCustomLine),
    deleteCustomLine: bindOperation(deleteCustomLine),
    updateSettings: bindOperation(updateSettings),
    createBackupText: bindOperation(createBackupText),
    planRestore: bindOperation(planRestore),
    restoreBackup: bindOperation(restoreBackup),
    deleteAllData: bindOperation(async () => {
      await markErasePending(context);
      queue.close();
      listeners.onErased();
    }),
    dismissRecoveryNotice: () => data.setState({ hasRecoveryNotice: false }),
  };
}

export type AppStore = Awaited<ReturnType<typeof openAppStore>>;
