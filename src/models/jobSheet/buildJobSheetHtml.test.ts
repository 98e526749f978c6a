import { createEdge, createJob, TEST_TIMESTAMP } from '../../../test/factories';
import { DISCLAIMER } from '../../constants/labels';
import { buildMaterialList } from '../materials/buildMaterialList';
import { buildOrderLines } from '../materials/orderLines';
import { buildJobSheetHtml } from './buildJobSheetHtml';

function buildSheet({
  job = createJob(),
  edges = [createEdge()],
  customLines = [],
  includePrices = false,
}) {
  const lines = buildOrderLines(buildMaterialList(edges, job), customLines, [
    { priceKey: 'sealant', cents: 749 },
  ]);
  return buildJobSheetHtml({ job, edges, lines, includePrices, timestamp: TEST_TIMESTAMP });
}

test('markup in any text of the user stays text', () => {
  const text = '<u>Tom & "Jo"</u>/..';
  const html = buildSheet({
    job: createJob({ name: text, address: text, note: text }),
    edges: [createEdge({ name: text, downspoutCountChoice: 1 })],
    customLines: [{ id: 'line', name: text, quantity: 1, unit: '<u>', unitPriceCents: null }],
  });
  expect(html).toContain('<h1>&lt;u&gt;Tom &amp; &quot;Jo&quot;&lt;/u&gt;/..</h1>');
  expect(html).not.toContain('<u>');
});

test('prices are left out unless asked for', () => {
  expect(buildSheet({})).not.toContain('$');
  expect(buildSheet({ includePrices: true })).toContain('$7.49');
});

test('an excluded edge is left off the sheet', () => {
  expect(
    buildSheet({ edges: [createEdge(), createEdge({ name: 'Shed', includeInOrder: false })] }),
  ).not.toContain('Shed');
});

test('an overflowing edge is flagged in words', () => {
  expect(
    buildSheet({ edges: [createEdge({ pitchBand: 'low', downspoutCountChoice: 1 })] }),
  ).toContain('Overflows above 2 in/hr');
});

test('the sheet ends with its method and the disclaimer', () => {
  const footer = buildSheet({ job: createJob({ sizingMethod: 'flowBased' }) }).split('<footer>')[1];
  expect(footer).toContain('Method: Flow-based.');
  expect(footer).toContain(DISCLAIMER);
});
