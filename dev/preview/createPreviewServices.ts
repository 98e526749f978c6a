import { version } from '../../package.json';
import type { Services } from '../../src/models/services';
import { getPreviewControls } from './previewControls';
import { previewFiles } from './previewFiles';
import { previewStorage } from './previewStorage';

export function createPreviewServices(): Services {
  return {
    storage: previewStorage,
    files: previewFiles,
    haptics: { playTick: () => undefined, playImpact: () => undefined },
    copyText: (text) => navigator.clipboard.writeText(text),
    createId: () => crypto.randomUUID(),
    getTimestamp: () => new Date().toISOString(),
    // The launch benchmark reads this mark.
    hideSplashScreen: () => void performance.mark('launched'),
    get appVersion() {
      if (getPreviewControls().isRenderFailing)
        throw new Error('previewControls.isRenderFailing is set.');
      return version;
    },
  };
}
