import { FULL_FILL_PCT } from '../../constants/capacities';
import { DOWNSPOUT_LABELS, GUTTER_LABELS } from '../../constants/labels';
import { RAIN_RANGE_IN_HR } from '../../constants/limits';
import { WARNINGS } from '../../constants/notes';
import {
  capitalizeFirst,
  formatCount,
  formatCountWord,
  formatLength,
  formatList,
  formatRain,
  pluralizeNoun,
} from '../format';
import type { EdgeResult } from './calculateEdgeResult';
import { calculateOverflowRate, formatFill, isOverflowing } from './fill';
import type { Fix } from './findFixes';
import type { SizedEdge } from './sizedEdges';

function getDownspoutNoun(result: EdgeResult): string {
  return pluralizeNoun(result.downspoutCount, 'downspout');
}

/** "Three 2×3″", or "12 of 2×3″" where the count is in digits. */
export function describeDownspouts(result: EdgeResult): string {
  const count = formatCountWord(result.downspoutCount);
  const separator = /\d/.test(count) ? ' of ' : ' ';
  return count + separator + DOWNSPOUT_LABELS[result.downspout];
}

/** "5″ K-style, 3 downspouts of 2×3″". */
export function describeSizes(result: EdgeResult): string {
  const downspouts = formatCount(result.downspoutCount, 'downspout');
  return `${GUTTER_LABELS[result.gutter]}, ${downspouts} of ${DOWNSPOUT_LABELS[result.downspout]}`;
}

/** "Gutter 43% · downspouts 100%". */
export function describeFills(result: EdgeResult): string {
  const downspoutFill = `${getDownspoutNoun(result)} ${formatFill(result.downspoutFillPct)}`;
  return `Gutter ${formatFill(result.troughFillPct)} · ${downspoutFill}`;
}

/** "Overflows above 2 in/hr" or "Copes with rain up to 5 in/hr". */
export function describeRainLimit(rainInHr: number, result: EdgeResult): string {
  const rateInHr = calculateOverflowRate(rainInHr, result);
  if (isOverflowing(result)) {
    return rateInHr === 0 ? 'Overflows in light rain' : `Overflows above ${formatRain(rateInHr)}`;
  }
  return rateInHr > RAIN_RANGE_IN_HR.max
    ? `Copes with more than ${formatRain(RAIN_RANGE_IN_HR.max)} of rain`
    : `Copes with rain up to ${formatRain(rateInHr)}`;
}

/** Names the part that limits an edge which overflows or has no fitting gutter. */
export function describeCause(result: EdgeResult): string {
  const noun = getDownspoutNoun(result);
  const isGutterOverflowing = result.troughFillPct > FULL_FILL_PCT;
  const isDownspoutOverflowing = result.downspoutFillPct > FULL_FILL_PCT;
  if (isGutterOverflowing && isDownspoutOverflowing) {
    const limit = result.troughFillPct >= result.downspoutFillPct ? 'gutter' : noun;
    return `Neither the gutter nor the ${noun} can keep up. The ${limit} will overflow first.`;
  }
  if (isDownspoutOverflowing) return `The gutter is big enough. The ${noun} can’t keep up.`;
  if (isGutterOverflowing) return `The ${noun} can keep up. The gutter is too small for this roof.`;
  return 'The gutter is the limit: even the largest size runs nearly full.';
}

function describeAddedDownspouts(currentCount: number, addedCount: number): string {
  if (addedCount > 1) return `add ${formatCountWord(addedCount).toLowerCase()} downspouts`;
  return currentCount === 1 ? 'add a second downspout' : 'add one more downspout';
}

/** What `fix` changes against `current`, as an instruction. */
export function describeFix(fix: Fix, current: EdgeResult): string {
  const { result } = fix;
  if (fix.runCount > 1) {
    return `Split into ${formatCount(fix.runCount, 'run')} of ${formatLength(fix.edge.lengthFt)}`;
  }
  const newParts: string[] = [];
  if (result.gutter !== current.gutter) newParts.push(`a ${GUTTER_LABELS[result.gutter]} gutter`);
  if (result.downspout !== current.downspout) {
    const size = DOWNSPOUT_LABELS[result.downspout];
    newParts.push(result.downspoutCount === 1 ? `a ${size} downspout` : `${size} downspouts`);
  }
  const steps = newParts.length > 0 ? [`switch to ${newParts.join(' with ')}`] : [];
  const addedCount = result.downspoutCount - current.downspoutCount;
  if (addedCount > 0) steps.push(describeAddedDownspouts(current.downspoutCount, addedCount));
  return capitalizeFirst(formatList(steps));
}

const MAX_NAMED_EDGES = 3;

function formatEdgeNames(sizedEdges: readonly SizedEdge[]): string {
  return sizedEdges.length > MAX_NAMED_EDGES
    ? formatCount(sizedEdges.length, 'edge')
    : formatList(sizedEdges.map(({ edge }) => edge.name));
}

/** What to know before ordering for `sizedEdges`: which overflow, and which cannot be built. */
export function describeEdgeWarnings(sizedEdges: readonly SizedEdge[]): string[] {
  const overflowing = sizedEdges.filter(({ result }) => isOverflowing(result));
  const crowded = sizedEdges.filter(({ result }) => result.hasCrowdedDownspouts);
  const warnings: string[] = [];
  if (overflowing.length > 0) {
    const verb = overflowing.length === 1 ? 'overflows' : 'overflow';
    warnings.push(`${formatEdgeNames(overflowing)} ${verb} as sized. Fix that before you order.`);
  }
  if (crowded.length > 0)
    warnings.push(`${formatEdgeNames(crowded)}: ${WARNINGS.crowdedDownspouts}`);
  return warnings;
}
