import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { createEdge } from '../../test/factories';
import { createStoredData } from '../../test/storedData';
import {
  captureShare,
  chooseOption,
  dragHorizontally,
  enterEdge,
  fillInput,
  findControl,
  openBackupScreen,
  openTab,
  pickBackupFile,
  pressButton,
  waitForText,
} from '../harness/actions';
import { createVariedEdges } from '../harness/dataSets';
import { PHONES, startPreview } from '../harness/startPreview';
import { findOverflowingText } from './auditPage';

let preview;
let app;

async function openApp(options?) {
  app = await preview.openApp(options);
  await findControl(app.page, 'tab', 'Roofline').waitFor();
  return app.page;
}

function openAppWithEdges(edges, options?) {
  return openApp({ storedData: createStoredData([{ edges }]), ...options });
}

before(async () => {
  preview = await startPreview();
});

after(() => preview.stopPreview());

afterEach(async () => {
  await app.page.close();
  assert.deepEqual(app.errors, []);
});

test('an edge is sized, saved, kept over a reload, swiped away and restored', async () => {
  const page = await openApp();
  await enterEdge(page, '30', '600');
  await chooseOption(page, /^Low/);
  await findControl(page, 'img', 'Gutter: 5″ K-style, 43% full, Good').waitFor();
  await pressButton(page, 'Save');
  const row = findControl(page, 'button', /^Edge 5, /);
  await row.waitFor();
  await page.reload();

  await dragHorizontally(row, 130);
  const copyRow = findControl(page, 'button', /^Edge 5 copy/);
  await dragHorizontally(copyRow, -130);
  await waitForText(page, 'of gutter on 5 edges');
  await pressButton(page, 'Undo');
  await copyRow.click();
  await waitForText(page, 'Editing Edge 5 copy');
});

test('a further edge takes 9 taps, digits and name included', async () => {
  const page = await openAppWithEdges([createEdge()]);
  await pressButton(page, 'Add edge');
  await page.waitForFunction(() => document.activeElement?.ariaLabel === 'Run length, feet');
  for (const key of ['4', '2', 'Enter', '6', '5', '0'])
    await page.keyboard.press(key, { delay: 30 });
  await chooseOption(page, 'Rear');
  await pressButton(page, 'Save');
  await findControl(page, 'button', 'Rear, 5″ K-style, 3 downspouts, 42 ft').waitFor();
});

test('an edge is created, edited and shared with the network cut', async () => {
  const page = await openAppWithEdges([]);
  await page.context().setOffline(true);
  await enterEdge(page, '20', '200');
  await pressButton(page, 'Save');
  await pressButton(page, /^Edge 1, /);
  await fillInput(page, 'Run length, feet', '35');
  await pressButton(page, 'Save');
  await findControl(page, 'button', /^Edge 1, .* 35 ft$/).waitFor();
  await openTab(page, 'Order');
  assert.match((await captureShare(page, 'Share as text')).text, /\(4 pieces of 10 ft\) — 40 ft/);
});

for (const width of [320, 360, 375, 390])
  test(`the form does not move while an edge is typed, ${width} pt wide`, async () => {
    const page = await openApp({ phone: { ...PHONES.large, width } });
    await enterEdge(page, '', '');
    const input = findControl(page, 'textbox', 'Name');
    const { y: expectedY } = await input.boundingBox();
    for (const [length, area] of [
      ['4', ''],
      ['42', '6'],
      ['42', '650'],
      ['42', '3000'],
    ]) {
      await fillInput(page, 'Run length, feet', length);
      await fillInput(page, 'Roof area, square feet', area);
      await page.waitForTimeout(150);
      assert.deepEqual(await findOverflowingText(page), []);
      assert.equal((await input.boundingBox()).y, expectedY, `length ${length}, area ${area}`);
    }
  });

test('a sheet closes after a choice, and opens again', async () => {
  const page = await openAppWithEdges([createEdge()]);
  await pressButton(page, /^Front, /);
  for (const size of ['6″ K-style', '6″ half-round']) {
    await pressButton(page, /^Gutter size/);
    await chooseOption(page, size);
    await findControl(page, 'button', 'Close').waitFor({ state: 'detached' });
    await findControl(page, 'button', `Gutter size, ${size}`).waitFor();
  }
});

test('a sheet closed by its backdrop opens again', async () => {
  const page = await openAppWithEdges([createEdge()]);
  await pressButton(page, /^Front, /);
  await pressButton(page, /^Roof covering/);
  await findControl(page, 'radio', 'Slate').waitFor();
  await findControl(page, 'button', 'Dismiss').click({ position: { x: 200, y: 100 } });
  await findControl(page, 'button', 'Close').waitFor({ state: 'detached' });
  await pressButton(page, /^Roof covering/);
  await chooseOption(page, 'Slate');
  await waitForText(page, 'Strap hangers below slate');
});

test('dragging an outlet moves it along the run', async () => {
  const page = await openAppWithEdges([createEdge({ outletPositionsFt: [30] })]);
  await pressButton(page, /^Front, /);
  await pressButton(page, /^Outlets/);
  await dragHorizontally(findControl(page, 'slider', 'Outlet 1 position'), -153);
  const positionFt = Number(await findControl(page, 'textbox', 'Outlet 1, feet').inputValue());
  assert.ok(positionFt >= 14 && positionFt <= 16, `positionFt is ${positionFt}`);
});

test('the row that replaces a deleted one in a long list can be opened', async () => {
  const page = await openAppWithEdges(createVariedEdges(40));
  await dragHorizontally(findControl(page, 'button', /^Edge 2, /), -130);
  await waitForText(page, 'of gutter on 39 edges');
  await pressButton(page, /^Edge 3, /);
  await waitForText(page, 'Editing Edge 3');
});

test('with Reduce Motion the diagram has no frames between two shapes', async () => {
  const page = await openAppWithEdges([createEdge()], { isMotionReduced: true });
  await pressButton(page, /^Front, /);
  await findControl(page, 'img', /^30 ft run/).evaluate((diagram) => {
    const gutter = diagram.querySelector('path[stroke-width="8"]');
    window.gutterPaths = new Set();
    new MutationObserver(() => window.gutterPaths.add(gutter.getAttribute('d'))).observe(gutter, {
      attributes: true,
    });
  });
  await fillInput(page, 'Run length, feet', '50');
  await page.waitForTimeout(500);
  const paths = await page.evaluate(() => [...window.gutterPaths]);
  assert.deepEqual(
    paths.filter((path) => path !== 'M26 55L332 68'),
    ['M26 68L179 55L332 68'],
  );
});

test('a backup brings everything back after deleting all data', async () => {
  const page = await openApp();
  await openBackupScreen(page);
  const { text } = await captureShare(page, 'Share a backup');
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await waitForText(page, 'No roof edges yet');
  await openBackupScreen(page);
  await pickBackupFile(page, `\ufeff${text}`);
  await pressButton(page, 'Restore');
  await chooseOption(page, 'My house, 4 edges');
  await findControl(page, 'group', '120 ft of gutter on 4 edges').waitFor();
});
