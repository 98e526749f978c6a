import { calculateOverflowRate, formatFill, getFillLevel } from './fill';

test.each([
  [74.99, 'good'],
  [75, 'nearLimit'],
  [100, 'nearLimit'],
  [100.01, 'overflowing'],
])('a fill of %d is %s', (fillPct, level) => {
  expect(getFillLevel(fillPct)).toBe(level);
});

test.each([
  [43.48, '43%'],
  [74.6, '74%'],
  [99.6, '100%'],
  [100.3, '101%'],
])('a fill of %d reads %s', (fillPct, label) => {
  expect(formatFill(fillPct)).toBe(label);
});

test.each([
  [4, 43, 200, 2],
  [4, 150, 20, 2.6],
  [7, 700 / 3, 20, 3],
])(
  'at %d in/hr, fills of %d and %d overflow above %d',
  (rainInHr, troughFillPct, downspoutFillPct, expected) => {
    expect(calculateOverflowRate(rainInHr, { troughFillPct, downspoutFillPct })).toBe(expected);
  },
);
