import { del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/models/services';
import { getPreviewControls } from './previewControls';

function assertWritable(): void {
  if (getPreviewControls().isWriteFailing)
    throw new Error('previewControls.isWriteFailing is set.');
}

/** IndexedDB, which like the phone's storage is asynchronous and holds the app's limits. */
export const previewStorage: KeyValueStorage = {
  async get(key) {
    const { isReadFailing, isReadStalled } = getPreviewControls();
    if (isReadFailing) throw new Error('previewControls.isReadFailing is set.');
    if (isReadStalled) await new Promise(() => undefined);
    return (await get<string>(key)) ?? null;
  },
  async set(key, value) {
    assertWritable();
    await set(key, value);
  },
  async remove(key) {
    assertWritable();
    await del(key);
  },
  listKeys: () => keys<string>(),
};
