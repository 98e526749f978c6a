import { INCHES_PER_FOOT, RUN_INCHES_PER_EIGHTH_OF_DROP } from '../../constants/installation';
import { getAdjacentPairs, sortAscending } from '../arithmetic';
import { measureDrainage, type OutletLayout } from './outletLayout';

export interface Slope {
  highFt: number;
  lowFt: number;
  dropIn: number;
}

export interface RunMark {
  kind: 'highPoint' | 'outlet';
  /** Distance from the left end. */
  positionFt: number;
  /** Depth below a level line through the highest point. */
  depthIn: number;
}

/** The shape of a run in feet and inches. Every list runs from left to right. */
export interface RunProfile {
  slopes: Slope[];
  marks: RunMark[];
  /** The largest drop of any slope. */
  dropIn: number;
  centerHighPoint: boolean;
  outletPositionsFt: number[];
  /** The length of gutter that each outlet drains. */
  drainedLengthsFt: number[];
  longestSlopeFt: number;
  longestSectionFt: number;
  longestDrainedFt: number;
  /** Null with one outlet. */
  smallestOutletGapFt: number | null;
}

/** Converts `layout` to distances and drops. Drop is ¼ in per 10 ft, half up to ⅛ in, at least ⅛. */
export function buildRunProfile(layout: OutletLayout, lengthIn: number): RunProfile {
  const convertUnitsToFeet = (units: number) =>
    (units * lengthIn) / (layout.unitCount * INCHES_PER_FOOT);
  const calculateDropIn = (high: number, low: number) => {
    const eighths =
      (Math.abs(low - high) * lengthIn) / (layout.unitCount * RUN_INCHES_PER_EIGHTH_OF_DROP);
    return Math.max(1, Math.round(eighths)) / 8;
  };

  const slopes = layout.slopes.map(({ high, low }) => ({
    highFt: convertUnitsToFeet(high),
    lowFt: convertUnitsToFeet(low),
    dropIn: calculateDropIn(high, low),
  }));
  const dropIn = Math.max(...slopes.map((slope) => slope.dropIn));

  // Neighbouring slopes share an end and a drop, so the low ends of all slopes lie at one depth.
  const marksByPosition = new Map<number, RunMark>();
  const addMark = (kind: RunMark['kind'], position: number, depthIn: number) =>
    marksByPosition.set(position, { kind, positionFt: convertUnitsToFeet(position), depthIn });
  for (const { high, low, outlets } of layout.slopes) {
    const highDepthIn = dropIn - calculateDropIn(high, low);
    addMark('highPoint', high, highDepthIn);
    for (const outlet of outlets) {
      addMark('outlet', outlet, highDepthIn + calculateDropIn(high, outlet));
    }
  }

  const { drainedByOutlet, longestSection, longestDrained } = measureDrainage(layout);
  const outlets = sortAscending([...drainedByOutlet.keys()]);
  const gaps = getAdjacentPairs(outlets).map(([left, right]) => right - left);

  return {
    slopes,
    marks: [...marksByPosition.values()].sort((left, right) => left.positionFt - right.positionFt),
    dropIn,
    centerHighPoint: layout.slopes.some((slope) => 2 * slope.high === layout.unitCount),
    outletPositionsFt: outlets.map(convertUnitsToFeet),
    drainedLengthsFt: outlets.map((outlet) => convertUnitsToFeet(drainedByOutlet.get(outlet) ?? 0)),
    longestSlopeFt: convertUnitsToFeet(
      Math.max(...layout.slopes.map(({ high, low }) => Math.abs(low - high))),
    ),
    longestSectionFt: convertUnitsToFeet(longestSection),
    longestDrainedFt: convertUnitsToFeet(longestDrained),
    smallestOutletGapFt: gaps.length === 0 ? null : convertUnitsToFeet(Math.min(...gaps)),
  };
}
