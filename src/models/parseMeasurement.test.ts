import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { formatNumber } from './format';
import { parseMeasurement } from './parseMeasurement';

test.each([
  ['42.5', 'ft', 42.5],
  ['42,5', 'ft', 42.5],
  [' 42 ', 'ft', 42],
  ['42.', 'ft', 42],
  ['.5', 'ft', 0.5],
  [',5', 'ft', 0.5],
  ['042', 'ft', 42],
  ['1,200', 'sqFt', 1200],
  ['1 200', 'sqFt', 1200],
  ['1\u202f200', 'sqFt', 1200],
  ['1,200.5', 'sqFt', 1200.5],
  ['1 200,5', 'sqFt', 1200.5],
  ['12,34', 'sqFt', 12.34],
  ["47'", 'ft', 47],
  ['40’', 'ft', 40],
  ['12ft', 'ft', 12],
  ['12 Ft.', 'ft', 12],
  ['12 feet', 'ft', 12],
  ['6"', 'in', 6],
  ['6 in', 'in', 6],
  ['2,444 sq ft', 'sqFt', 2444],
  ['650 sq. ft.', 'sqFt', 650],
  ['650 ft²', 'sqFt', 650],
  ['650SF', 'sqFt', 650],
  [`42' 6"`, 'ft', 42.5],
  ['42’6”', 'ft', 42.5],
  [`42'-6"`, 'ft', 42.5],
  [`42' 6''`, 'ft', 42.5],
  ['42 ft 6 in', 'ft', 42.5],
])('%j in %s reads as %d', (text, unit, value) => {
  expect(parseMeasurement(text, unit)).toEqual({ isValid: true, value });
});

test.each([
  ['12m', 'ft', 'Enter this in feet, not “m”.'],
  ['6"', 'ft', 'Enter this in feet, not “"”.'],
  ['12 ft', 'sqFt', 'Enter this in square feet, not “ft”.'],
  ['600 sq ft', 'ft', 'Enter this in feet, not “sq ft”.'],
  ['4o', 'ft', '“o” isn’t a digit. Enter just the number.'],
  ['1e3', 'ft', '“e” isn’t a digit. Enter just the number.'],
  ['0x10', 'ft', '“x” isn’t a digit. Enter just the number.'],
  ['-5', 'ft', 'A negative number won’t work here.'],
  ['1.2.3', 'ft', 'That has more than one decimal point.'],
  [`42' 14"`, 'ft', 'Inches must be under 12.'],
  ['6 1/2', 'in', 'Write fractions as decimals, such as 6.5.'],
  ['42 6', 'ft', 'There’s a space inside the number.'],
  ['1,2,3', 'sqFt', 'A comma is out of place. Write it like 1,200.5.'],
  ['0,500', 'sqFt', 'A comma is out of place. Write it like 1,200.5.'],
  ['1.200,5', 'sqFt', 'A comma is out of place. Write it like 1,200.5.'],
  ['.', 'ft', 'Enter a number.'],
  ['', 'ft', 'Enter a number.'],
])('%j in %s is refused with its cause', (text, unit, errorMessage) => {
  expect(parseMeasurement(text, unit)).toEqual({ isValid: false, errorMessage });
});

test('a very long paste is refused by its length', () => {
  expect(parseMeasurement('1'.repeat(1_000_000), 'ft').errorMessage).toBe(
    'That’s too long to be a number.',
  );
});

test('every number that the app formats reads back unchanged', () => {
  const numberArbitrary = fc
    .integer({ min: 0, max: 99_999_999 })
    .map((hundredths) => hundredths / 100);
  fc.assert(
    fc.property(numberArbitrary, (value) => {
      expect(parseMeasurement(formatNumber(value), 'sqFt')).toEqual({ isValid: true, value });
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives a finite non-negative number or a message', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`0123456789.,' "-eft`) });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const result = parseMeasurement(text, 'ft');
      return result.isValid
        ? result.value >= 0 && Number.isFinite(result.value)
        : result.errorMessage !== '';
    }),
    PROPERTY_OPTIONS,
  );
});
