import {
  AUTO_MAX_SMALL_DOWNSPOUT_COUNT,
  AUTO_MAX_TROUGH_FILL_PCT,
  DOWNSPOUT_CAPACITY_SQ_FT,
  GUTTER_CAPACITY_SQ_FT,
  LARGER_DOWNSPOUT,
} from '../../constants/capacities';
import type { DownspoutSize, GutterSize } from '../../constants/options';
import {
  calculateGauge,
  getDownspoutSize,
  LOAD_SCALE,
  selectGutter,
  type Sizing,
  type SizingRequest,
} from './sizingRequest';

const GUTTER_CAPACITY = GUTTER_CAPACITY_SQ_FT.capacityTable;
const DOWNSPOUT_CAPACITY = DOWNSPOUT_CAPACITY_SQ_FT.capacityTable;

/** Auto count = max(ceil(load ÷ downspout capacity), ceil(length ÷ 40 ft)). */
function countDownspouts(request: SizingRequest, downspout: DownspoutSize): number {
  const countForLoad = Math.ceil(request.scaledLoad / (DOWNSPOUT_CAPACITY[downspout] * LOAD_SCALE));
  return request.fixedCount ?? Math.max(countForLoad, request.minimumCount);
}

/** An Auto downspout moves up one size when its count passes 4 and the larger size lowers it. */
function selectDownspout(request: SizingRequest, gutter: GutterSize): DownspoutSize {
  const downspout = getDownspoutSize(request, gutter);
  const largerDownspout = LARGER_DOWNSPOUT[downspout];
  if (request.downspoutChoice !== 'auto' || !largerDownspout) return downspout;

  const count = countDownspouts(request, downspout);
  const isLargerBetter =
    count > AUTO_MAX_SMALL_DOWNSPOUT_COUNT && countDownspouts(request, largerDownspout) < count;
  return isLargerBetter ? largerDownspout : downspout;
}

/**
 * The rule of thumb. With load and capacities in sq ft at 1 in/hr, trough fill = load ÷ gutter
 * capacity and downspout fill = load ÷ (count × downspout capacity). Positions do not matter.
 */
export function sizeByCapacityTable(request: SizingRequest): Sizing {
  return selectGutter(request, (gutter) => {
    const { scaledLoad } = request;
    const downspout = selectDownspout(request, gutter);
    const downspoutCount = countDownspouts(request, downspout);
    const troughGauge = calculateGauge(scaledLoad, 1, 1, GUTTER_CAPACITY[gutter]);
    return {
      gutter,
      downspout,
      downspoutCount,
      troughGauge,
      downspoutGauge: calculateGauge(scaledLoad, 1, downspoutCount, DOWNSPOUT_CAPACITY[downspout]),
      isFit: troughGauge.fillPct <= AUTO_MAX_TROUGH_FILL_PCT,
    };
  });
}
