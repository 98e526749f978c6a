import * as fc from 'fast-check';

import { edgeArbitrary, PROPERTY_OPTIONS, sizingMethodArbitrary } from '../../../test/arbitraries';
import { createEdge, createJob } from '../../../test/factories';
import { sampleHouseQuantities } from '../../../test/fixtures/workedCases.json';
import { DEFAULT_STOCK_LENGTHS, SAMPLE_HOUSE } from '../../constants/defaults';
import { sumBy } from '../arithmetic';
import { buildMaterialList } from './buildMaterialList';

function createStockJob(aluminum) {
  return createJob({ stockLengths: { ...DEFAULT_STOCK_LENGTHS, aluminum } });
}

function getQuantities(edges, job = createJob()) {
  return Object.fromEntries(
    buildMaterialList(edges, job).map((line) => [line.itemKey, line.quantity]),
  );
}

function getEdgeQuantities(overrides, job) {
  return getQuantities([createEdge(overrides)], job);
}

test('the sample house gives its worked quantities', () => {
  expect(getQuantities(SAMPLE_HOUSE.map(createEdge))).toEqual(sampleHouseQuantities);
});

test('66 ft 8 in with its allowance is exactly 7 pieces', () => {
  expect(getEdgeQuantities({ lengthFt: 66 + 8 / 12 }).gutter_aluminum_k5).toBe(70);
});

test('an excluded edge adds nothing', () => {
  expect(getEdgeQuantities({ includeInOrder: false })).toEqual({});
});

test('each miter is listed and adds a foot of gutter', () => {
  expect(getEdgeQuantities({ lengthFt: 27, insideMiters: 1, outsideMiters: 2 })).toMatchObject({
    gutter_aluminum_k5: 40,
    insideMiter_aluminum_k5: 1,
    outsideMiter_aluminum_k5: 2,
  });
});

test('a half-round edge takes two end caps of one kind', () => {
  const quantities = getEdgeQuantities({ gutterChoice: 'hr6' });
  expect(Object.entries(quantities).filter(([key]) => /endCap/i.test(key))).toEqual([
    ['endCap_aluminum_hr6', 2],
  ]);
});

test.each([
  [40, undefined],
  [41, 1],
  [81, 2],
])('a %d ft vinyl run takes %s expansion joints', (lengthFt, expected) => {
  expect(getEdgeQuantities({ finish: 'vinyl', lengthFt }).expansionJoint_vinyl_k5).toBe(expected);
});

test('solder counts the ordered copper footage', () => {
  expect(getEdgeQuantities({ finish: 'copper', lengthFt: 48 }).solder).toBe(2);
});

test('pipe is summed over the edges before it is rounded up', () => {
  const edges = [1, 2, 3].map(() => createEdge({ roofAreaSqFt: 100, eaveHeightFt: 12 }));
  expect(getQuantities(edges).pipe_aluminum_r2x3).toBe(40);
});

test('the sizing method of the job sets the downspout count', () => {
  expect(getEdgeQuantities({}, createJob({ sizingMethod: 'flowBased' })).splashBlock).toBe(1);
});

test('20 ft stock changes the pieces and the connectors', () => {
  expect(getEdgeQuantities({ lengthFt: 42 }, createStockJob(20))).toMatchObject({
    gutter_aluminum_k5: 60,
    connector_aluminum_k5: 2,
  });
});

test('seamless lists one named cut for each edge and no connectors', () => {
  const lines = buildMaterialList(
    [createEdge({ name: 'Rear', lengthFt: 42 }), createEdge({ lengthFt: 20 })],
    createStockJob('seamless'),
  );
  expect(lines.filter((line) => /^(gutter|connector)/.test(line.itemKey))).toMatchObject([
    { description: '5″ K-style aluminum gutter (seamless, for Front)', quantity: 21 },
    { description: '5″ K-style aluminum gutter (seamless, for Rear)', quantity: 45 },
  ]);
});

test('half a miter from a lone corner end is rounded up', () => {
  expect(getEdgeQuantities({ leftEnd: 'insideCorner' }).insideMiter_aluminum_k5).toBe(1);
});

test('a corner end adds a foot of allowance', () => {
  const lines = buildMaterialList(
    [createEdge({ lengthFt: 19, rightEnd: 'outsideCorner' })],
    createStockJob('seamless'),
  );
  expect(lines[0].quantity).toBe(21);
});

test('a quantity of one has a singular name and unit', () => {
  const lines = buildMaterialList([createEdge({ roofAreaSqFt: 100 })], createJob());
  expect(
    lines.filter((line) => line.quantity === 1).map(({ name, unit }) => `${name}/${unit}`),
  ).toEqual([
    'Left end cap/pc',
    'Right end cap/pc',
    'Outlet/pc',
    'Splash block/pc',
    'Gutter sealant/tube',
    'Screws for aluminum/pack',
  ]);
});

describe('for any edges and job', () => {
  const edgesArbitrary = fc.array(edgeArbitrary, { minLength: 1, maxLength: 8 });
  const jobArbitrary = fc
    .tuple(sizingMethodArbitrary, fc.constantFrom(10, 20, 'seamless'))
    .map(([sizingMethod, stockLength]) => ({ ...createStockJob(stockLength), sizingMethod }));

  function assertForLists(assertList) {
    fc.assert(fc.property(edgesArbitrary, jobArbitrary, assertList), {
      ...PROPERTY_OPTIONS,
      numRuns: 150,
    });
  }

  test('the order of the edges does not change the list', () => {
    assertForLists((edges, job) => {
      expect(buildMaterialList([...edges].reverse(), job)).toEqual(buildMaterialList(edges, job));
    });
  });

  test('excluding an edge never raises a quantity', () => {
    assertForLists(([firstEdge, ...otherEdges], job) => {
      const before = getQuantities([firstEdge, ...otherEdges], job);
      const after = getQuantities([{ ...firstEdge, includeInOrder: false }, ...otherEdges], job);
      expect(Object.keys(after).filter((itemKey) => !(after[itemKey] <= before[itemKey]))).toEqual(
        [],
      );
    });
  });

  test('the gutter ordered covers the runs', () => {
    assertForLists((edges, job) => {
      const gutterLines = buildMaterialList(edges, job).filter((line) =>
        line.itemKey.startsWith('gutter_'),
      );
      expect(sumBy(gutterLines, (line) => line.quantity)).toBeGreaterThan(
        sumBy(edges, (edge) => edge.lengthFt),
      );
    });
  });
});
