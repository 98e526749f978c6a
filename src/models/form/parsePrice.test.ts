import { parsePrice } from './parsePrice';

test.each([
  ['1.15', 115],
  ['$1,200.50', 120_050],
  ['4,5', 450],
  ['$ 3', 300],
  ['0', 0],
  [' ', null],
])('the price %j is %s cents', (text, value) => {
  expect(parsePrice(text)).toEqual({ isValid: true, value });
});

test.each([
  ['2.499', 'Use at most two decimal places.'],
  ['100000', 'Enter a price up to $99,999.99.'],
  ['€5', '“€” isn’t a digit. Enter just the number.'],
])('the price %j is refused', (text, errorMessage) => {
  expect(parsePrice(text)).toEqual({ isValid: false, errorMessage });
});
