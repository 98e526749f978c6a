import {
  AUTO_MAX_TROUGH_FILL_PCT,
  DOWNSPOUT_CAPACITY_SQ_FT,
  FULL_FILL_PCT,
  GUTTER_CAPACITY_SQ_FT,
  LONG_SECTION_EXPONENT,
} from '../../constants/capacities';
import { MAX_SINGLE_SLOPE_FT } from '../../constants/installation';
import { convertToInches } from '../arithmetic';
import { measureDrainage } from './outletLayout';
import {
  calculateGauge,
  getDownspoutSize,
  LOAD_SCALE,
  selectGutter,
  type Sizing,
  type SizingRequest,
} from './sizingRequest';

const GUTTER_CAPACITY = GUTTER_CAPACITY_SQ_FT.flowBased;
const DOWNSPOUT_CAPACITY = DOWNSPOUT_CAPACITY_SQ_FT.flowBased;

/** (40 ft ÷ section)^0.3 for a section over 40 ft, from SMACNA's level-gutter formula; else 1. */
function calculateLengthFactor(sectionIn: number): number {
  return Math.min(1, convertToInches(MAX_SINGLE_SLOPE_FT) / sectionIn) ** LONG_SECTION_EXPONENT;
}

function sizeWithCount(request: SizingRequest, downspoutCount: number): Sizing {
  const { scaledLoad, lengthIn } = request;
  const layout = request.buildLayout(downspoutCount);
  const { unitCount } = layout;
  const { longestSection, longestDrained } = measureDrainage(layout);
  const lengthFactor = calculateLengthFactor((longestSection * lengthIn) / unitCount);

  return selectGutter(request, (gutter) => {
    const downspout = getDownspoutSize(request, gutter);
    const gutterCapacity = GUTTER_CAPACITY[gutter] * lengthFactor;
    const downspoutCapacity = DOWNSPOUT_CAPACITY[downspout];
    const troughGauge = calculateGauge(scaledLoad, longestSection, unitCount, gutterCapacity);
    const downspoutGauge = calculateGauge(scaledLoad, longestDrained, unitCount, downspoutCapacity);
    const isFit =
      troughGauge.fillPct <= AUTO_MAX_TROUGH_FILL_PCT && downspoutGauge.fillPct <= FULL_FILL_PCT;
    return { gutter, downspout, downspoutCount, troughGauge, downspoutGauge, isFit };
  });
}

/** Some section carries at least load ÷ count, so no count below this one can fit. */
function calculateLowerBound(request: SizingRequest): number {
  const loadLimits = request.permittedGutters.map((gutter) =>
    Math.min(
      (GUTTER_CAPACITY[gutter] * AUTO_MAX_TROUGH_FILL_PCT) / 100,
      DOWNSPOUT_CAPACITY[getDownspoutSize(request, gutter)],
    ),
  );
  return Math.floor(request.scaledLoad / (Math.max(...loadLimits) * LOAD_SCALE));
}

/**
 * Sizes each section for the water that reaches it, with the roof area spread evenly along the run.
 * Trough fill = load of the longest section ÷ gutter capacity; downspout fill = load of the outlet
 * that drains the most ÷ its capacity. An Auto count is the smallest at which a gutter fits.
 */
export function sizeByFlow(request: SizingRequest): Sizing {
  if (request.fixedCount !== null) return sizeWithCount(request, request.fixedCount);

  let sizing = sizeWithCount(request, Math.max(request.minimumCount, calculateLowerBound(request)));
  while (!sizing.isFit) sizing = sizeWithCount(request, sizing.downspoutCount + 1);
  return sizing;
}
