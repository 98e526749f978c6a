import type { Page } from 'playwright-core';

import type { AppOptions, Preview } from '../harness/startPreview';

/** One state of one screen. The screenshots and the accessibility test both walk all of them. */
export interface Scenario extends Pick<AppOptions, 'storedData' | 'controls'> {
  name: string;
  prepare?(page: Page): Promise<unknown>;
}

const SETTLE_DELAY_MS = 400;

export async function openScenario(preview: Preview, scenario: Scenario, options: AppOptions) {
  const app = await preview.openApp({
    ...options,
    storedData: scenario.storedData,
    controls: scenario.controls,
  });
  await app.page.locator('[role=heading], [role=progressbar]').first().waitFor();
  await scenario.prepare?.(app.page);
  await app.page.waitForTimeout(SETTLE_DELAY_MS);
  // A modal gets its role when its opening animation ends.
  await app.page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
  return app;
}
