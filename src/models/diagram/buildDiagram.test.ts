import * as fc from 'fast-check';

import { edgeArbitrary, PROPERTY_OPTIONS, sizingMethodArbitrary } from '../../../test/arbitraries';
import { createEdge } from '../../../test/factories';
import { getAdjacentPairs } from '../arithmetic';
import { formatInches } from '../format';
import { calculateEdgeResult } from '../sizing/calculateEdgeResult';
import { buildDiagram } from './buildDiagram';
import { interpolatePoints } from './paths';

function assertForDiagrams(assertDiagram) {
  fc.assert(
    fc.property(
      edgeArbitrary,
      sizingMethodArbitrary,
      fc.integer({ min: 288, max: 398 }),
      (edge, sizingMethod, width) => {
        const result = calculateEdgeResult(edge, sizingMethod);
        assertDiagram(buildDiagram(edge, result, width), result);
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test('horizontal positions are to scale', () => {
  const edge = createEdge({ lengthFt: 42, roofAreaSqFt: 650 });
  const { shape, frame } = buildDiagram(edge, calculateEdgeResult(edge, 'capacityTable'), 352);
  expect((shape.outlets[1].x - frame.left) / (frame.right - frame.left)).toBe(31.5 / 42);
});

test('labels never collide', () => {
  assertForDiagrams(({ labels }) => {
    const sortedLabels = [...labels].sort((first, second) => first.left - second.left);
    expect(
      getAdjacentPairs(sortedLabels).filter(([left, right]) => left.left + left.width > right.left),
    ).toEqual([]);
  });
});

test('labels never leave the diagram', () => {
  assertForDiagrams(({ labels, width }) => {
    expect(labels.filter((label) => label.left < 0 || label.left + label.width > width)).toEqual(
      [],
    );
  });
});

test('the largest drop is always labelled', () => {
  assertForDiagrams(({ labels }, result) =>
    expect(labels.map(({ text }) => text)).toContain(formatInches(result.dropIn)),
  );
});

test('a transition between lists of different lengths repeats the last point', () => {
  expect(
    interpolatePoints(
      [{ x: 0, y: 0 }],
      [
        { x: 0, y: 10 },
        { x: 20, y: 0 },
      ],
      0.5,
    ),
  ).toEqual([
    { x: 0, y: 5 },
    { x: 10, y: 0 },
  ]);
});
