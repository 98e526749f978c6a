import { FULL_FILL_PCT, NEAR_LIMIT_FILL_PCT } from '../../constants/capacities';
import { clampNumber } from '../arithmetic';
import { formatNumber } from '../format';

export type FillLevel = 'good' | 'nearLimit' | 'overflowing';

export interface Fills {
  troughFillPct: number;
  downspoutFillPct: number;
}

export const FILL_LEVEL_LABELS: Record<FillLevel, string> = {
  good: 'Good',
  nearLimit: 'Near limit',
  overflowing: 'Overflows',
};

const LABEL_RANGES: Record<FillLevel, [min: number, max: number]> = {
  good: [0, NEAR_LIMIT_FILL_PCT - 1],
  nearLimit: [NEAR_LIMIT_FILL_PCT, FULL_FILL_PCT],
  overflowing: [FULL_FILL_PCT + 1, Infinity],
};

/** Larger than the rounding error of one division, smaller than any real difference in the rate. */
const RATE_TOLERANCE = 1e-11;

export function getFillLevel(fillPct: number): FillLevel {
  if (fillPct > FULL_FILL_PCT) return 'overflowing';
  return fillPct >= NEAR_LIMIT_FILL_PCT ? 'nearLimit' : 'good';
}

/** The nearest percent within the level of the exact fill: 74.6 is "74%" and 100.3 is "101%". */
export function formatFill(fillPct: number): string {
  const [min, max] = LABEL_RANGES[getFillLevel(fillPct)];
  return `${formatNumber(clampNumber(Math.round(fillPct), min, max))}%`;
}

function getHigherFill(fills: Fills): number {
  return Math.max(fills.troughFillPct, fills.downspoutFillPct);
}

export function isOverflowing(fills: Fills): boolean {
  return getHigherFill(fills) > FULL_FILL_PCT;
}

/** The rain rate (in/hr) above which an edge overflows: rain × 100 ÷ higher fill, down to 0.1. */
export function calculateOverflowRate(rainInHr: number, fills: Fills): number {
  const rateTenths = (rainInHr * 10 * FULL_FILL_PCT) / getHigherFill(fills);
  return Math.floor(rateTenths + RATE_TOLERANCE) / 10;
}
