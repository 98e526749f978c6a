import type { Page } from 'playwright-core';

import type { PreviewControls } from '../preview/previewControls';
import { launchChromium } from './launchChromium';
import { BLANK_PAGE_PATH, servePreview } from './servePreview';

export interface Phone {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  fontScale?: number;
}

export const PHONES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  largeText: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
} satisfies Record<string, Phone>;

export interface AppOptions {
  phone?: Phone;
  colorScheme?: 'light' | 'dark';
  /** The contents of storage before launch. Without it the app starts as a fresh install. */
  storedData?: Record<string, string>;
  controls?: PreviewControls;
  isMotionReduced?: boolean;
  pixelRatio?: number;
}

const ACTION_TIMEOUT_MS = 20_000;

/** Runs in the page, and writes to the database that idb-keyval reads. */
function writeEntries(json: string): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onerror = reject;
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      for (const [key, value] of Object.entries(JSON.parse(json)))
        transaction.objectStore('keyval').put(value, key);
      transaction.oncomplete = () => resolve(undefined);
    };
  });
}

/** Starts Chromium and a server for the exported preview. */
export async function startPreview() {
  const [browser, server] = await Promise.all([launchChromium(), servePreview()]);

  /** Opens the app in a context of its own, and collects its console errors. */
  async function openApp(options: AppOptions = {}): Promise<{ page: Page; errors: string[] }> {
    const phone: Phone = options.phone ?? PHONES.medium;
    const page = await browser.newPage({
      viewport: { width: phone.width, height: phone.height },
      deviceScaleFactor: options.pixelRatio ?? 1,
      colorScheme: options.colorScheme ?? 'light',
      reducedMotion: options.isMotionReduced ? 'reduce' : 'no-preference',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const controls = { fontScale: phone.fontScale, ...options.controls };
    await page.addInitScript(`window.previewControls = ${JSON.stringify(controls)};`);
    // tsx wraps named functions in this helper, also those that are sent to the page.
    await page.addInitScript('window.__name = (value) => value;');
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });

    if (options.storedData) {
      await page.goto(server.url + BLANK_PAGE_PATH);
      await page.evaluate(writeEntries, JSON.stringify(options.storedData));
    }
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.goto(server.url);
    return { page, errors };
  }

  async function stopPreview(): Promise<void> {
    await browser.close();
    server.close();
  }

  return { browser, openApp, stopPreview };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;
