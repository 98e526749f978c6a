import type { Page } from 'playwright-core';

import type { AppOptions, Preview } from '../harness/startPreview';

/** One state of one screen. The screenshots and the accessibility test both walk all of them. */
export interface Scene extends Pick<AppOptions, 'storedData' | 'controls'> {
  name: string;
  prepare?(page: Page): Promise<unknown>;
}

const SETTLE_DELAY_MS = 400;

export async function openScene(preview: Preview, scene: Scene, options: AppOptions) {
  const app = await preview.openApp({
    ...options,
    storedData: scene.storedData,
    controls: scene.controls,
  });
  await app.page.locator('[role=heading], [role=progressbar]').first().waitFor();
  await scene.prepare?.(app.page);
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  // A modal gets its role when its opening animation ends.
  await app.page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
  return app;
}
