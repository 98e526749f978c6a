import { PITCH_FACTOR_PCT } from '../../constants/capacities';
import {
  HANGER_SPACING_IN,
  MIN_BUILDABLE_DOWNSPOUT_GAP_FT,
  MIN_HANGER_COUNT,
  PIPE_ALLOWANCE_FT,
  SNOW_HANGER_SPACING_IN,
} from '../../constants/installation';
import { WARNINGS } from '../../constants/notes';
import type { DownspoutSize, GutterSize, SizingMethod } from '../../constants/options';
import { roundToInch } from '../arithmetic';
import type { EdgeInput } from '../edge';
import { collectNotes } from './collectNotes';
import { buildRunProfile, type RunProfile } from './runProfile';
import { sizeByCapacityTable } from './sizeByCapacityTable';
import { sizeByFlow } from './sizeByFlow';
import {
  createSizingRequest,
  LOAD_SCALE,
  type Gauge,
  type Sizing,
  type SizingRequest,
} from './sizingRequest';

/** The intermediate values of a sizing. Loads are in sq ft at 1 in/hr. */
export interface Calculation {
  pitchFactor: number;
  effectiveAreaSqFt: number;
  load: number;
  troughGauge: Gauge;
  downspoutGauge: Gauge;
}

export interface EdgeResult extends RunProfile {
  gutter: GutterSize;
  downspout: DownspoutSize;
  downspoutCount: number;
  hangerCount: number;
  hangerSpacingIn: typeof HANGER_SPACING_IN | typeof SNOW_HANGER_SPACING_IN;
  pipeLengthFt: number;
  /** Unrounded. */
  troughFillPct: number;
  /** Unrounded. */
  downspoutFillPct: number;
  /** An Auto gutter choice found no size that fits. */
  hasNoFittingGutter: boolean;
  /** An Auto count puts downspouts too close together to be built. */
  hasCrowdedDownspouts: boolean;
  /** Warnings first, then advice. */
  notes: string[];
  calculation: Calculation;
}

const SIZING_FUNCTIONS: Record<SizingMethod, (request: SizingRequest) => Sizing> = {
  capacityTable: sizeByCapacityTable,
  flowBased: sizeByFlow,
};

/** The sizes and gauges alone, for a search that does not need the layout of each candidate. */
export function calculateSizing(edge: EdgeInput, sizingMethod: SizingMethod): Sizing {
  return SIZING_FUNCTIONS[sizingMethod](createSizingRequest(edge));
}

/**
 * The hanging spec of a valid edge. A `roofAreaSqFt` of 0 gives the layout for the length alone.
 *
 * - Load (sq ft at 1 in/hr) = footprint × pitch factor × rain.
 * - Hangers = floor(length ÷ spacing) + 1, and at least 2.
 * - Pipe per downspout (ft) = eave height + 1.
 */
export function calculateEdgeResult(edge: EdgeInput, sizingMethod: SizingMethod): EdgeResult {
  const request = createSizingRequest(edge);
  const sizing = SIZING_FUNCTIONS[sizingMethod](request);
  const { troughGauge, downspoutGauge } = sizing;
  const profile = buildRunProfile(request.buildLayout(sizing.downspoutCount), request.lengthIn);

  const hangerSpacingIn = edge.snowIce ? SNOW_HANGER_SPACING_IN : HANGER_SPACING_IN;
  const pitchFactorPct = PITCH_FACTOR_PCT[edge.pitchBand];
  const autoOutletGapFt =
    request.fixedCount === null ? (profile.smallestOutletGapFt ?? Infinity) : Infinity;
  const hasNoFittingGutter = request.permittedGutters.length > 1 && !sizing.isFit;
  const hasCrowdedDownspouts = autoOutletGapFt < MIN_BUILDABLE_DOWNSPOUT_GAP_FT;

  return {
    ...profile,
    gutter: sizing.gutter,
    downspout: sizing.downspout,
    downspoutCount: sizing.downspoutCount,
    hangerCount: Math.max(MIN_HANGER_COUNT, Math.floor(request.lengthIn / hangerSpacingIn) + 1),
    hangerSpacingIn,
    pipeLengthFt: roundToInch(edge.eaveHeightFt + PIPE_ALLOWANCE_FT),
    troughFillPct: troughGauge.fillPct,
    downspoutFillPct: downspoutGauge.fillPct,
    hasNoFittingGutter,
    hasCrowdedDownspouts,
    notes: [
      ...(hasNoFittingGutter ? [WARNINGS.noFittingGutter] : []),
      ...(hasCrowdedDownspouts ? [WARNINGS.crowdedDownspouts] : []),
      ...collectNotes(edge, { longestDrainedFt: profile.longestDrainedFt, autoOutletGapFt }),
    ],
    calculation: {
      pitchFactor: pitchFactorPct / 100,
      effectiveAreaSqFt: (Math.round(edge.roofAreaSqFt) * pitchFactorPct) / 100,
      load: request.scaledLoad / LOAD_SCALE,
      troughGauge,
      downspoutGauge,
    },
  };
}
