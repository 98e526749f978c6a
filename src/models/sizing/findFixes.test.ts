import * as fc from 'fast-check';
import * as v from 'valibot';

import { edgeArbitrary, PROPERTY_OPTIONS, sizingMethodArbitrary } from '../../../test/arbitraries';
import { createEdge } from '../../../test/factories';
import { edgeSchema } from '../edge';
import { calculateEdgeResult } from './calculateEdgeResult';
import { describeFix } from './describeSizing';
import { findFixes } from './findFixes';
import { splitEdge } from './splitEdge';

function describeFixes(overrides, sizingMethod = 'capacityTable') {
  const edge = createEdge({ pitchBand: 'low', ...overrides });
  const result = calculateEdgeResult(edge, sizingMethod);
  return findFixes(edge, sizingMethod).map((fix) => describeFix(fix, result));
}

test('an edge within capacity needs no fix', () => {
  expect(describeFixes({})).toEqual([]);
});

test('one small downspout is fixed by a larger one or a second one', () => {
  expect(describeFixes({ downspoutCountChoice: 1 })).toEqual([
    'Switch to a 3×4″ downspout',
    'Add a second downspout',
  ]);
});

test('larger and added downspouts are combined when that needs fewer', () => {
  expect(describeFixes({ roofAreaSqFt: 1100, downspoutCountChoice: 1 })).toEqual([
    'Add three downspouts',
    'Switch to 3×4″ downspouts and add a second downspout',
  ]);
});

test('a gutter that is too small gets a larger size, then a split', () => {
  expect(describeFixes({ lengthFt: 40, roofAreaSqFt: 1500, gutterChoice: 'k5' })).toEqual([
    'Switch to a 6″ K-style gutter',
    'Split into 2 runs of 20 ft',
  ]);
});

test('an Auto gutter that fits nothing but does not overflow is offered a split', () => {
  expect(describeFixes({ lengthFt: 60, roofAreaSqFt: 1800 })).toEqual([
    'Split into 2 runs of 30 ft',
  ]);
});

test('a half-round edge is not offered K-style while a half-round works', () => {
  expect(describeFixes({ roofAreaSqFt: 700, gutterChoice: 'hr5' }).join()).not.toContain('K-style');
});

test('a half-round edge is offered K-style when no half-round size works', () => {
  expect(describeFixes({ lengthFt: 40, roofAreaSqFt: 1100, gutterChoice: 'hr6' })[0]).toContain(
    '5″ K-style',
  );
});

test('under flow-based sizing an added downspout fixes the gutter too', () => {
  const edge = {
    roofAreaSqFt: 1100,
    gutterChoice: 'k5',
    downspoutChoice: 'r3x4',
    downspoutCountChoice: 1,
  };
  expect(describeFixes(edge, 'flowBased')[0]).toBe('Add a second downspout');
});

test('a downspout added to placed outlets leaves those where they are', () => {
  const edge = createEdge({ pitchBand: 'low', outletPositionsFt: [25] });
  expect(findFixes(edge, 'capacityTable')[1].edge.outletPositionsFt).toEqual([0, 25]);
});

test('a fix keeps an Auto choice that still gives its sizes', () => {
  const edge = createEdge({ pitchBand: 'low', downspoutCountChoice: 1 });
  expect(findFixes(edge, 'capacityTable')[0].edge.gutterChoice).toBe('auto');
});

test('nothing is offered when every change would crowd the downspouts', () => {
  expect(describeFixes({ lengthFt: 6, roofAreaSqFt: 4000 })).toEqual([]);
});

test('a split keeps the outer ends and counts each miter once', () => {
  const runs = splitEdge(
    createEdge({ leftEnd: 'outsideCorner', rightEnd: 'insideCorner', insideMiters: 2 }),
    2,
  );
  expect(runs).toMatchObject([
    { name: 'Front (1 of 2)', leftEnd: 'outsideCorner', rightEnd: 'cap', insideMiters: 2 },
    { name: 'Front (2 of 2)', leftEnd: 'cap', rightEnd: 'insideCorner', insideMiters: 0 },
  ]);
});

describe('every offered fix', () => {
  function assertForAppliedFixes(assertApplied) {
    let fixCount = 0;
    fc.assert(
      fc.property(edgeArbitrary, sizingMethodArbitrary, (edge, sizingMethod) => {
        for (const fix of findFixes(edge, sizingMethod)) {
          fixCount += 1;
          const appliedEdges = fix.runCount > 1 ? splitEdge(edge, fix.runCount) : [fix.edge];
          const before = calculateEdgeResult(edge, sizingMethod);
          appliedEdges.forEach((applied) =>
            assertApplied({
              fix,
              before,
              applied,
              after: calculateEdgeResult(applied, sizingMethod),
            }),
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
    expect(fixCount).toBeGreaterThan(100);
  }

  test('leaves both gauges at or under 100% once applied', () => {
    assertForAppliedFixes(({ after }) =>
      expect(Math.max(after.troughFillPct, after.downspoutFillPct)).toBeLessThanOrEqual(100),
    );
  });

  test('gives an edge that can be stored', () => {
    assertForAppliedFixes(({ applied }) => expect(v.is(edgeSchema, applied)).toBe(true));
  });

  test('adds no downspout under 5 ft from another', () => {
    assertForAppliedFixes(({ before, after }) => {
      expect(after.smallestOutletGapFt ?? 5).toBeGreaterThanOrEqual(
        Math.min(5, before.smallestOutletGapFt ?? 5),
      );
    });
  });

  test('names a change', () => {
    assertForAppliedFixes(({ fix, before }) =>
      expect(describeFix(fix, before)).toMatch(/^(Switch|Add|Split)/),
    );
  });
});
