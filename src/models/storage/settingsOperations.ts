import { DEFAULT_SETTINGS } from '../../constants/defaults';
import type { Settings } from '../settings';
import type { StoreContext } from './appData';
import { SETTINGS_DOCUMENT, writeDocument } from './documents';

export async function updateSettings(context: StoreContext, changes: Partial<Settings>) {
  const settings = { ...context.getData().settings, ...changes };
  await writeDocument(context.storage, SETTINGS_DOCUMENT, { ...settings, sampleLoaded: true });
  context.commit({ settings });
}

/** The one write that commits "Delete all data". `loadAppData` removes the keys. */
export async function markErasePending(context: StoreContext) {
  const settings = { ...DEFAULT_SETTINGS, sampleLoaded: true, isErasePending: true };
  await writeDocument(context.storage, SETTINGS_DOCUMENT, settings);
}
