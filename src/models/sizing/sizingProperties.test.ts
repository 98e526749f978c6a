import * as fc from 'fast-check';

import {
  autoLayoutEdgeArbitrary,
  edgeArbitrary,
  PROPERTY_OPTIONS,
  sizingMethodArbitrary,
} from '../../../test/arbitraries';
import { getAdjacentPairs, sumBy } from '../arithmetic';
import { calculateEdgeResult } from './calculateEdgeResult';
import { calculateHangerPositions } from './hangingPlan';

const autoCountEdgeArbitrary = autoLayoutEdgeArbitrary.map((edge) => ({
  ...edge,
  downspoutCountChoice: 'auto',
}));

function assertForResults(arbitrary, assertResult) {
  fc.assert(
    fc.property(arbitrary, sizingMethodArbitrary, (edge, sizingMethod) => {
      assertResult(calculateEdgeResult(edge, sizingMethod), edge, sizingMethod);
    }),
    PROPERTY_OPTIONS,
  );
}

function collectNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(collectNumbers) : [];
}

test('an Auto count never overflows its downspouts', () => {
  assertForResults(autoCountEdgeArbitrary, (result) =>
    expect(result.downspoutFillPct).toBeLessThanOrEqual(100),
  );
});

test('no outlet is on a high point', () => {
  assertForResults(edgeArbitrary, ({ slopes, outletPositionsFt }) => {
    expect(slopes.filter(({ highFt }) => outletPositionsFt.includes(highFt))).toEqual([]);
  });
});

test('there is one outlet for each downspout', () => {
  assertForResults(edgeArbitrary, (result) =>
    expect(result.outletPositionsFt).toHaveLength(result.downspoutCount),
  );
});

test('more rain never lowers the trough fill of a fixed size', () => {
  assertForResults(edgeArbitrary, (result, edge, sizingMethod) => {
    // Flow-based Auto answers more rain with more outlets, so there the count is part of the size.
    const countChoice =
      sizingMethod === 'flowBased' ? result.downspoutCount : edge.downspoutCountChoice;
    const wetterEdge = {
      ...edge,
      gutterChoice: result.gutter,
      downspoutCountChoice: countChoice,
      rainInHr: edge.rainInHr + 0.5,
    };
    expect(calculateEdgeResult(wetterEdge, sizingMethod).troughFillPct).toBeGreaterThan(
      result.troughFillPct,
    );
  });
});

test('no valid input gives NaN or an infinity', () => {
  assertForResults(edgeArbitrary, (result) =>
    expect(collectNumbers(result).every(Number.isFinite)).toBe(true),
  );
});

test('the lengths that the outlets drain add up to the run', () => {
  assertForResults(edgeArbitrary, (result, edge) => {
    expect(sumBy(result.drainedLengthsFt, (lengthFt) => lengthFt)).toBeCloseTo(edge.lengthFt, 8);
  });
});

test('hanger marks are never further apart than the spacing', () => {
  assertForResults(edgeArbitrary, (result, edge) => {
    const gapsIn = getAdjacentPairs(calculateHangerPositions(edge, result)).map(([left, right]) =>
      Math.round((right - left) * 12),
    );
    expect(Math.max(...gapsIn)).toBeLessThanOrEqual(result.hangerSpacingIn);
  });
});

test('flow-based Auto sizing ends at the first count that fits', () => {
  fc.assert(
    fc.property(autoCountEdgeArbitrary, (edge) => {
      let expectedCount = Math.ceil(edge.lengthFt / 40);
      for (; ; expectedCount++) {
        const fixed = calculateEdgeResult(
          { ...edge, downspoutCountChoice: expectedCount },
          'flowBased',
        );
        if (fixed.troughFillPct <= 85 && fixed.downspoutFillPct <= 100) break;
      }
      expect(calculateEdgeResult(edge, 'flowBased').downspoutCount).toBe(expectedCount);
    }),
    PROPERTY_OPTIONS,
  );
});
