import { createEdge } from '../../../test/factories';
import { findCornerProblems } from './cornerProblems';
import { getSizedEdges } from './sizedEdges';

const LEFT_CORNER = { leftEnd: 'outsideCorner' };
const RIGHT_CORNER = { rightEnd: 'outsideCorner' };

function findProblems(...overrides) {
  return findCornerProblems(getSizedEdges(overrides.map(createEdge), 'capacityTable'));
}

test('two matching corner ends are no problem', () => {
  expect(findProblems(RIGHT_CORNER, LEFT_CORNER)).toEqual([]);
});

test('an edge without corner ends may differ in size and finish', () => {
  expect(findProblems(RIGHT_CORNER, LEFT_CORNER, { gutterChoice: 'k6', finish: 'copper' })).toEqual(
    [],
  );
});

test('a size mismatch is fixed with the larger size', () => {
  const [problem] = findProblems(
    { ...RIGHT_CORNER, id: 'smaller' },
    { ...LEFT_CORNER, gutterChoice: 'k6' },
  );
  expect(problem.sizeFix).toEqual({ gutter: 'k6', edgeIds: ['smaller'] });
});

test('a finish mismatch names the finishes', () => {
  expect(findProblems(RIGHT_CORNER, { ...LEFT_CORNER, finish: 'copper' })).toEqual([
    { message: 'Edges that meet at corners differ in finish: aluminum and copper.' },
  ]);
});

test.each([
  ['a single corner end', [RIGHT_CORNER]],
  ['both ends of one edge', [{ ...LEFT_CORNER, ...RIGHT_CORNER }]],
  ['an outside end beside an inside one', [RIGHT_CORNER, { leftEnd: 'insideCorner' }]],
])('%s has no partner', (_title, edges) => {
  expect(findProblems(...edges)[0].message).toMatch(/^An outside corner has no partner/);
});
