import { PAIRED_DOWNSPOUT, PERMITTED_GUTTERS, PITCH_FACTOR_PCT } from '../../constants/capacities';
import { MAX_SINGLE_SLOPE_FT } from '../../constants/installation';
import type { DownspoutChoice, DownspoutSize, GutterSize } from '../../constants/options';
import { convertToInches } from '../arithmetic';
import type { EdgeInput } from '../edge';
import { buildEvenLayout, buildPlacedLayout, type OutletLayout } from './outletLayout';

/**
 * Loads are integers in thousandths: sq ft × pitch factor in percent × rain in tenths. One division
 * of two integers is correctly rounded, so every comparison with a threshold is exact.
 */
export const LOAD_SCALE = 1000;

/** An edge reduced to what the two sizing methods need. */
export interface SizingRequest {
  lengthIn: number;
  scaledLoad: number;
  permittedGutters: readonly [GutterSize, ...GutterSize[]];
  downspoutChoice: DownspoutChoice;
  /** Null on Auto. */
  fixedCount: number | null;
  /** One outlet for each 40 ft or part of it. */
  minimumCount: number;
  buildLayout(outletCount: number): OutletLayout;
}

/** One gauge: `load` and `capacity` are in sq ft at 1 in/hr. */
export interface Gauge {
  load: number;
  capacity: number;
  fillPct: number;
}

export interface Sizing {
  gutter: GutterSize;
  downspout: DownspoutSize;
  downspoutCount: number;
  troughGauge: Gauge;
  downspoutGauge: Gauge;
  /** Whether the sizes meet the limits that Auto aims for. */
  isFit: boolean;
}

export function createSizingRequest(edge: EdgeInput): SizingRequest {
  const { outletPositionsFt, downspoutCountChoice } = edge;
  const lengthIn = convertToInches(edge.lengthFt);
  const chosenCount = downspoutCountChoice === 'auto' ? null : downspoutCountChoice;
  return {
    lengthIn,
    scaledLoad:
      Math.round(edge.roofAreaSqFt) *
      PITCH_FACTOR_PCT[edge.pitchBand] *
      Math.round(edge.rainInHr * 10),
    permittedGutters: PERMITTED_GUTTERS[edge.gutterChoice],
    downspoutChoice: edge.downspoutChoice,
    fixedCount: outletPositionsFt?.length ?? chosenCount,
    minimumCount: Math.ceil(lengthIn / convertToInches(MAX_SINGLE_SLOPE_FT)),
    buildLayout: (outletCount) =>
      outletPositionsFt
        ? buildPlacedLayout(lengthIn, outletPositionsFt)
        : buildEvenLayout(lengthIn, outletCount, edge.outletEnd),
  };
}

export function getDownspoutSize(request: SizingRequest, gutter: GutterSize): DownspoutSize {
  return request.downspoutChoice === 'auto' ? PAIRED_DOWNSPOUT[gutter] : request.downspoutChoice;
}

/** The gauge of a part that carries `shareUnits` ÷ `totalUnits` of `scaledLoad`. */
export function calculateGauge(
  scaledLoad: number,
  shareUnits: number,
  totalUnits: number,
  capacity: number,
): Gauge {
  return {
    load: (scaledLoad * shareUnits) / (totalUnits * LOAD_SCALE),
    capacity,
    fillPct: (scaledLoad * shareUnits * 100) / (totalUnits * LOAD_SCALE * capacity),
  };
}

/** Sizes each permitted gutter in turn and returns the first that fits, or else the largest. */
export function selectGutter(
  request: SizingRequest,
  sizeWithGutter: (gutter: GutterSize) => Sizing,
): Sizing {
  const [smallestGutter, ...largerGutters] = request.permittedGutters;
  let sizing = sizeWithGutter(smallestGutter);
  for (const gutter of largerGutters) {
    if (!sizing.isFit) sizing = sizeWithGutter(gutter);
  }
  return sizing;
}
