import { createEdge, createJob } from '../../../test/factories';
import { DISCLAIMER } from '../../constants/labels';
import { buildMaterialList } from './buildMaterialList';
import { formatOrderText } from './formatOrderText';
import { buildOrderLines, calculateLineTotal } from './orderLines';

const JOB = createJob({ name: 'Barn', address: '12 Mill Road' });
const LINES = buildOrderLines(
  buildMaterialList([createEdge({ lengthFt: 14, roofAreaSqFt: 120 })], JOB),
  [{ id: 'labor', name: 'Labor', quantity: 1.5, unit: 'hr', unitPriceCents: 8500 }],
  [{ priceKey: 'gutter_aluminum_k5', cents: 125 }],
);

test('the text has the job, one line an item and the disclaimer', () => {
  expect(formatOrderText(JOB, LINES, false)).toBe(`Barn: gutter materials
12 Mill Road

5″ K-style aluminum gutter (2 pieces of 10 ft) — 20 ft
5″ K-style aluminum hangers — 8 pcs
5″ K-style aluminum left end cap — 1 pc
5″ K-style aluminum right end cap — 1 pc
5″ K-style aluminum slip connector — 1 pc

2×3″ aluminum downspout pipe (2 pieces of 10 ft) — 20 ft
2×3″ aluminum downspout outlet — 1 pc
2×3″ aluminum downspout elbows — 3 pcs
2×3″ aluminum downspout straps — 3 pcs

Splash block — 1 pc
Gutter sealant — 1 tube
Screws for aluminum (100 to a pack) — 1 pack

Labor — 1.5 hr

${DISCLAIMER}
`);
});

test('with prices, a line has its unit price and total', () => {
  expect(formatOrderText(JOB, LINES, true)).toContain('Labor — 1.5 hr × $85.00 = $127.50\n');
});

test('with prices, the total says how many lines have none', () => {
  expect(formatOrderText(JOB, LINES, true)).toContain(
    'Total: $152.50 (11 lines have no price yet)',
  );
});

test('a line total rounds half a cent up', () => {
  expect(calculateLineTotal(1.15, 10)).toBe(12);
});
