import { calculateSectionArea } from './roofSection';

test.each([
  [{ shape: 'rectangle', eaveFt: 40, depthFt: 12.5 }, 500],
  [{ shape: 'trapezoid', eaveFt: 30, ridgeFt: 20, depthFt: 16 }, 400],
  [{ shape: 'triangle', eaveFt: 25, depthFt: 13 }, 163],
  [{ shape: 'upperRoof', areaSqFt: 750 }, 750],
])('%j covers %d sq ft', (section, expectedSqFt) => {
  expect(calculateSectionArea(section)).toBe(expectedSqFt);
});
