import { createEdge } from '../../../test/factories';
import { calculateEdgeResult } from './calculateEdgeResult';
import { calculateHangerPositions, collectHangingNotes, getLipClearance } from './hangingPlan';

test.each([
  [1, [3, 9]],
  [6, [3, 25, 47, 69]],
  [7.5, [9, 33, 57, 81]],
])('a %d ft run has hangers at %j in', (lengthFt, expectedIn) => {
  const edge = createEdge({ lengthFt });
  const positionsFt = calculateHangerPositions(edge, calculateEdgeResult(edge, 'capacityTable'));
  expect(positionsFt.map((positionFt) => Math.round(positionFt * 12))).toEqual(expectedIn);
});

test('an outlet partway down a slope is marked at its own depth', () => {
  const { marks } = calculateEdgeResult(
    createEdge({ lengthFt: 42, roofAreaSqFt: 650 }),
    'capacityTable',
  );
  expect(marks.map(({ positionFt, depthIn }) => [positionFt, depthIn])).toEqual([
    [0, 0.5],
    [21, 0],
    [31.5, 0.25],
    [42, 0.5],
  ]);
});

test.each([
  ['low', 'asphalt', 1],
  ['p4_5', 'asphalt', 0.75],
  ['p6_8', 'slate', 0.5],
  ['p9_11', 'asphalt', 0.25],
  ['p12plus', 'cedar', 0.25],
  ['p12plus', 'metal', 1],
])('the lip under a %s %s roof is %d in down', (pitchBand, roofCover, expectedIn) => {
  expect(getLipClearance(createEdge({ pitchBand, roofCover }))).toBe(expectedIn);
});

test('a corner end adds a note on meeting at one height', () => {
  expect(collectHangingNotes(createEdge({ leftEnd: 'insideCorner' }))).toContain(
    'At a corner end, the two runs must meet at one height.',
  );
});
