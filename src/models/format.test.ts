import { formatCount, formatInches, formatLength, formatList, formatPrice } from './format';

test.each([
  [0, '0 in'],
  [0.625, '⅝ in'],
  [1, '1 in'],
  [2.5, '2½ in'],
])('formatInches(%d) is %s', (inches, expected) => {
  expect(formatInches(inches)).toBe(expected);
});

test.each([
  [0, '0 ft'],
  [0.25, '3 in'],
  [31.5, '31 ft 6 in'],
  [41.99, '42 ft'],
  [8422, '8,422 ft'],
])('formatLength(%d) is %s', (lengthFt, expected) => {
  expect(formatLength(lengthFt)).toBe(expected);
});

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [123_450, '$1,234.50'],
])('formatPrice(%d) is %s', (cents, expected) => {
  expect(formatPrice(cents)).toBe(expected);
});

test.each([
  [0, '0 edges'],
  [1, '1 edge'],
  [1200, '1,200 edges'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'edge')).toBe(expected);
});

test('formatList joins the last item with "and"', () => {
  expect(formatList(['Front', 'Rear', 'Porch'])).toBe('Front, Rear and Porch');
});
