import { formatLengthText } from './lengthText';
import { addOutlet, moveOutlet } from './outletForm';

function createOutlets(...positionsFt) {
  return { positionsFt, texts: positionsFt.map(formatLengthText) };
}

test.each([
  ['follows the target to the nearest inch', 15.52, 15.5],
  ['stops 1 ft short of its left neighbour', 2, 6],
  ['stops at the end of the run', 99, 30],
])('a moved outlet %s', (_title, targetFt, expectedFt) => {
  expect(moveOutlet(createOutlets(5, 20), 1, targetFt, 30)[1]).toEqual(
    formatLengthText(expectedFt),
  );
});

test('an added outlet goes where there is most room, in order', () => {
  expect(addOutlet(createOutlets(0, 30), 30)).toEqual(createOutlets(0, 15, 30).texts);
});

test('no outlet is added where none would be 1 ft from the others', () => {
  expect(addOutlet(createOutlets(0, 1.5), 1.5)).toBeUndefined();
});
