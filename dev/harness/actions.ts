import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';

import type { PreviewControls } from '../preview/previewControls';

type Role = Parameters<Page['getByRole']>[0];

export function findControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return findControl(page, 'button', name).click();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return findControl(page, 'radio', name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return findControl(page, 'tab', name).click();
}

export function fillInput(page: Page, name: string | RegExp, text: string): Promise<void> {
  return findControl(page, 'textbox', name).fill(text);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Starts a new edge from Roofline and types its two measurements. */
export async function enterEdge(page: Page, lengthFt: string, areaSqFt: string): Promise<void> {
  await pressButton(page, 'Add edge');
  await page.waitForFunction(() => document.activeElement?.ariaLabel === 'Run length, feet');
  await fillInput(page, 'Run length, feet', lengthFt);
  await fillInput(page, 'Roof area, square feet', areaSqFt);
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error('The locator has no bounding box.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses `locator` and moves by `distanceX` pixels, leaving the pointer down. */
export async function startDrag(locator: Locator, distanceX: number): Promise<void> {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.down();
  await mouse.move(x + distanceX, y, { steps: 12 });
}

export async function dragHorizontally(locator: Locator, distanceX: number): Promise<void> {
  await startDrag(locator, distanceX);
  await locator.page().mouse.up();
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '18px';
    element.scrollIntoView({ block: 'start' });
  });
}

/** Scrolls every list to its end, until its virtualized rows stop adding height. */
export async function scrollToEnd(page: Page): Promise<void> {
  for (let attempt = 0; attempt < 3; attempt++) {
    await page.evaluate(() => {
      for (const element of document.querySelectorAll('div')) {
        if (getComputedStyle(element).overflowY === 'auto')
          element.scrollTop = element.scrollHeight;
      }
    });
    await page.waitForTimeout(120);
  }
}

export function setControls(page: Page, controls: PreviewControls): Promise<unknown> {
  return page.evaluate((changes) => Object.assign(window.previewControls ?? {}, changes), controls);
}

export async function openBackupScreen(page: Page): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Backup and restore');
}

export async function pickBackupFile(page: Page, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a backup file'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Presses a share button and returns the file that the preview downloads in place of sharing. */
export async function captureShare(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
