import { MAX_SINGLE_SLOPE_FT } from '../../constants/installation';
import type { OutletEnd } from '../../constants/options';
import { convertToInches, createIndexes, getAdjacentPairs, sortAscending } from '../arithmetic';

/** A stretch that falls one way, from `high` to `low`. `outlets` are in downhill order. */
export interface LayoutSlope {
  high: number;
  low: number;
  outlets: number[];
}

/**
 * The slopes of a run. Positions are integers from 0 (the left end) to `unitCount` (the right end),
 * with the unit chosen so that every high point and outlet is exact.
 */
export interface OutletLayout {
  unitCount: number;
  slopes: LayoutSlope[];
}

/** Distances in the units of the layout. A section ends at an outlet and has none inside it. */
export interface Drainage {
  longestSection: number;
  longestDrained: number;
  drainedByOutlet: Map<number, number>;
}

function buildEvenSlope(high: number, low: number, outletCount: number): LayoutSlope {
  const step = (low - high) / outletCount;
  return {
    high,
    low,
    outlets: createIndexes(outletCount).map((index) => high + (index + 1) * step),
  };
}

/**
 * Up to 40 ft, or with one outlet, the run has one slope toward `outletEnd`. Otherwise the high
 * point is at the center, and the half toward `outletEnd` gets an odd outlet.
 */
export function buildEvenLayout(
  lengthIn: number,
  outletCount: number,
  outletEnd: OutletEnd,
): OutletLayout {
  const isTowardRight = outletEnd === 'right';
  if (outletCount === 1 || lengthIn <= convertToInches(MAX_SINGLE_SLOPE_FT)) {
    const slope = isTowardRight
      ? buildEvenSlope(0, outletCount, outletCount)
      : buildEvenSlope(outletCount, 0, outletCount);
    return { unitCount: outletCount, slopes: [slope] };
  }
  const rightCount = isTowardRight ? Math.ceil(outletCount / 2) : Math.floor(outletCount / 2);
  const leftCount = outletCount - rightCount;
  const center = leftCount * rightCount;
  return {
    unitCount: 2 * center,
    slopes: [buildEvenSlope(center, 0, leftCount), buildEvenSlope(center, 2 * center, rightCount)],
  };
}

/**
 * Every outlet is a low point. High points lie midway between neighbours and at an end without an
 * outlet. The unit is half an inch, so that a midpoint is an integer.
 */
export function buildPlacedLayout(lengthIn: number, positionsFt: readonly number[]): OutletLayout {
  const unitCount = 2 * lengthIn;
  const outlets = sortAscending(positionsFt.map((positionFt) => 2 * convertToInches(positionFt)));
  const ends: [high: number, low: number][] = [
    [0, outlets[0] ?? 0],
    ...getAdjacentPairs(outlets).flatMap(([left, right]): [number, number][] => [
      [(left + right) / 2, left],
      [(left + right) / 2, right],
    ]),
    [unitCount, outlets.at(-1) ?? unitCount],
  ];
  const slopes = ends
    .filter(([high, low]) => high !== low)
    .map(([high, low]) => ({ high, low, outlets: [low] }));
  return { unitCount, slopes };
}

export function measureDrainage(layout: OutletLayout): Drainage {
  const drainedByOutlet = new Map<number, number>();
  let longestSection = 0;
  let longestDrained = 0;
  for (const slope of layout.slopes) {
    let uphill = slope.high;
    for (const outlet of slope.outlets) {
      const section = Math.abs(outlet - uphill);
      const drained = (drainedByOutlet.get(outlet) ?? 0) + section;
      drainedByOutlet.set(outlet, drained);
      longestSection = Math.max(longestSection, section);
      longestDrained = Math.max(longestDrained, drained);
      uphill = outlet;
    }
  }
  return { longestSection, longestDrained, drainedByOutlet };
}
