import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createIndexes } from '../../src/models/arithmetic';
import { createEdge } from '../../test/factories';
import { createStoredData } from '../../test/storedData';
import { captureShare, openTab } from '../harness/actions';
import { LONG_NAME } from '../harness/dataSets';
import { startPreview } from '../harness/startPreview';

/** US Letter inside its 0.6 in margins, at 96 CSS pixels an inch. */
const PRINTABLE_AREA = { width: 700, height: 940 };

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.stopPreview());

async function openJobSheet(storedJob) {
  const { page } = await preview.openApp({ storedData: createStoredData([storedJob]) });
  await openTab(page, 'Order');
  const { fileName, text } = await captureShare(page, 'Share as PDF');
  await page.goto('about:blank');
  await page.setViewportSize(PRINTABLE_AREA);
  await page.setContent(text);
  return { page, fileName };
}

test('a job name with markup stays text and makes a safe file name', async () => {
  const name = '<b>Tom & "Jo"</b>/..';
  const { page, fileName } = await openJobSheet({ job: { name }, edges: [createEdge()] });
  assert.equal(await page.locator('h1').textContent(), name);
  assert.equal(fileName, 'b Tom Jo b - job sheet.pdf.html');
});

test('the tallest edges fit on one page, so none has to split', async () => {
  const tallEdge = {
    name: LONG_NAME,
    lengthFt: 200,
    roofAreaSqFt: 10_000,
    rainInHr: 20,
    finish: 'copper',
    roofCover: 'cedar',
    leftEnd: 'insideCorner',
  };
  const outletPositionsFt = createIndexes(20).map((index) => 5 + index * 10);
  const { page } = await openJobSheet({
    edges: [createEdge(tallEdge), createEdge({ ...tallEdge, outletPositionsFt })],
  });
  const heights = await page
    .locator('.edge')
    .evaluateAll((edges) => edges.map((edge) => edge.offsetHeight));
  assert.deepEqual(
    heights.map((height) => height < PRINTABLE_AREA.height),
    [true, true],
  );
});
