import { createEdge } from '../../../test/factories';
import { edgeDefaults, sizingCases } from '../../../test/fixtures/workedCases.json';
import { NOTES, WARNINGS } from '../../constants/notes';
import { calculateEdgeResult } from './calculateEdgeResult';

function calculateResult(overrides, sizingMethod = 'capacityTable') {
  return calculateEdgeResult(createEdge({ pitchBand: 'low', ...overrides }), sizingMethod);
}

test.each(sizingCases)('$sizingMethod: $title', ({ sizingMethod, edge, expected }) => {
  expect(calculateEdgeResult(createEdge({ ...edgeDefaults, ...edge }), sizingMethod)).toMatchObject(
    {
      ...expected,
      troughFillPct: expect.closeTo(expected.troughFillPct, 3),
      downspoutFillPct: expect.closeTo(expected.downspoutFillPct, 3),
      outletPositionsFt: expected.outletPositionsFt.map((positionFt) =>
        expect.closeTo(positionFt, 9),
      ),
    },
  );
});

describe('thresholds', () => {
  test('a load that is an exact multiple of the capacity fills exactly 100%', () => {
    const result = calculateResult({
      roofAreaSqFt: 750,
      pitchBand: 'p6_8',
      downspoutChoice: 'round3',
    });
    expect(result.downspoutFillPct).toBe(100);
  });

  test('a length counts to the nearest inch', () => {
    expect(calculateResult({ lengthFt: 40.04 }).centerHighPoint).toBe(false);
    expect(calculateResult({ lengthFt: 40.05 }).centerHighPoint).toBe(true);
  });

  test('an area counts to the nearest square foot', () => {
    expect(calculateResult({ roofAreaSqFt: 600.4 }).downspoutCount).toBe(2);
    expect(calculateResult({ roofAreaSqFt: 600.5 }).downspoutCount).toBe(3);
  });

  test('a drop halfway between two eighths rounds up', () => {
    expect(calculateResult({ lengthFt: 27.5 }).dropIn).toBe(0.75);
  });

  test('a fixed count keeps the paired downspout size', () => {
    expect(calculateResult({ lengthFt: 200, downspoutCountChoice: 6 }).downspout).toBe('r2x3');
  });

  test('an outlet on the left mirrors the odd downspout of a long run', () => {
    const result = calculateResult({ lengthFt: 42, downspoutCountChoice: 3, outletEnd: 'left' });
    expect(result.outletPositionsFt).toEqual([0, 10.5, 42]);
  });
});

describe('placed outlets', () => {
  test('one at each end puts the high point in the middle, ⅜ in above each', () => {
    const result = calculateResult({ lengthFt: 28, outletPositionsFt: [0, 28] });
    expect(result).toMatchObject({ centerHighPoint: true, dropIn: 0.375, downspoutCount: 2 });
  });

  test('an end without an outlet is a high point, and each slope has its own drop', () => {
    expect(calculateResult({ lengthFt: 40, outletPositionsFt: [10] }).marks).toEqual([
      { kind: 'highPoint', positionFt: 0, depthIn: 0.5 },
      { kind: 'outlet', positionFt: 10, depthIn: 0.75 },
      { kind: 'highPoint', positionFt: 40, depthIn: 0 },
    ]);
  });

  test('their positions move the flow-based gutter gauge', () => {
    const atEnd = calculateResult({ outletPositionsFt: [30], gutterChoice: 'k5' }, 'flowBased');
    const atCenter = calculateResult({ outletPositionsFt: [15], gutterChoice: 'k5' }, 'flowBased');
    expect(atCenter.troughFillPct).toBeCloseTo(atEnd.troughFillPct / 2);
  });

  test('their positions leave the rule-of-thumb gauges alone', () => {
    const { troughFillPct, downspoutFillPct } = calculateResult({ outletPositionsFt: [30] });
    expect(calculateResult({ outletPositionsFt: [15] })).toMatchObject({
      troughFillPct,
      downspoutFillPct,
    });
  });
});

describe.each([
  [NOTES.copperFasteners, { finish: 'copper' }, { finish: 'aluminum' }],
  [NOTES.vinylExpansion, { finish: 'vinyl', lengthFt: 40.1 }, { finish: 'vinyl', lengthFt: 40 }],
  [NOTES.metalRoof, { roofCover: 'metal' }, { roofCover: 'slate' }],
  [NOTES.slateRoof, { roofCover: 'slate' }, { roofCover: 'metal' }],
  [
    NOTES.longDrainage,
    { lengthFt: 41, downspoutCountChoice: 1 },
    { lengthFt: 40, downspoutCountChoice: 1 },
  ],
  [NOTES.closeDownspouts, { lengthFt: 19.9 }, { lengthFt: 20 }],
  [NOTES.metalExpansion, { lengthFt: 50.1 }, { lengthFt: 50 }],
  [NOTES.vinylInSnow, { finish: 'vinyl', snowIce: true }, { finish: 'vinyl' }],
  [NOTES.cedarOnCopper, { finish: 'copper', roofCover: 'cedar' }, { roofCover: 'cedar' }],
  [WARNINGS.noFittingGutter, { roofAreaSqFt: 1692 }, { roofAreaSqFt: 1691 }],
  [WARNINGS.crowdedDownspouts, { lengthFt: 9.9 }, { lengthFt: 10 }],
])('the note "%s"', (note, matchingEdge, otherEdge) => {
  test('appears when it applies', () => {
    expect(calculateResult(matchingEdge).notes).toContain(note);
  });

  test('is absent just short of that', () => {
    expect(calculateResult(otherEdge).notes).not.toContain(note);
  });
});

test('a count that the user fixed is never called crowded', () => {
  expect(calculateResult({ lengthFt: 6, downspoutCountChoice: 3 }).hasCrowdedDownspouts).toBe(
    false,
  );
});

test('flow-based sizing also warns about crowded downspouts', () => {
  expect(
    calculateResult({ lengthFt: 6, roofAreaSqFt: 3000 }, 'flowBased').hasCrowdedDownspouts,
  ).toBe(true);
});
