import {
  AUTO_MAX_TROUGH_FILL_PCT,
  FULL_FILL_PCT,
  GUTTER_PROFILE,
  LARGER_DOWNSPOUT,
  LARGER_GUTTER,
  PAIRED_DOWNSPOUT,
  PERMITTED_GUTTERS,
} from '../../constants/capacities';
import { MIN_BUILDABLE_DOWNSPOUT_GAP_FT } from '../../constants/installation';
import { DOWNSPOUT_COUNT_RANGE } from '../../constants/limits';
import type { GutterSize, SizingMethod } from '../../constants/options';
import { sortAscending } from '../arithmetic';
import type { EdgeInput } from '../edge';
import { calculateEdgeResult, calculateSizing, type EdgeResult } from './calculateEdgeResult';
import { isOverflowing } from './fill';
import { findOpenPosition } from './placedOutlets';
import type { Sizing } from './sizingRequest';
import { buildEqualRun, getMaxRunCount } from './splitEdge';

const MAX_FIX_COUNT = 3;

/** A changed copy of the edge with its result. With a `runCount` above 1, it is one of the runs. */
export interface Fix {
  edge: EdgeInput;
  result: EdgeResult;
  runCount: number;
}

interface FixSearch {
  sizingMethod: SizingMethod;
  /** 100 for an overflow; 85 when the only problem is that Auto finds no gutter that fits. */
  maxTroughFillPct: number;
}

function evaluateFix(search: FixSearch, edge: EdgeInput, runCount = 1): Fix {
  return { edge, result: calculateEdgeResult(edge, search.sizingMethod), runCount };
}

function isWithinCapacity(search: FixSearch, { troughGauge, downspoutGauge }: Sizing): boolean {
  return troughGauge.fillPct <= search.maxTroughFillPct && downspoutGauge.fillPct <= FULL_FILL_PCT;
}

/** `edge` with one more than its `count` downspouts, or undefined when there is no room for one. */
function addDownspout(edge: EdgeInput, count: number): EdgeInput | undefined {
  if (count >= DOWNSPOUT_COUNT_RANGE.max) return undefined;
  if (!edge.outletPositionsFt) return { ...edge, downspoutCountChoice: count + 1 };

  const open = findOpenPosition(edge.outletPositionsFt, edge.lengthFt);
  if (!open || open.clearanceFt < MIN_BUILDABLE_DOWNSPOUT_GAP_FT) return undefined;
  return {
    ...edge,
    outletPositionsFt: sortAscending([...edge.outletPositionsFt, open.positionFt]),
  };
}

/** `edge` with the fewest added downspouts that work, which may be none. */
function findFewestDownspouts(search: FixSearch, edge: EdgeInput): Fix | undefined {
  let candidate = edge;
  let sizing = calculateSizing(edge, search.sizingMethod);
  const isTroughFixed = search.sizingMethod === 'capacityTable';
  if (isTroughFixed && sizing.troughGauge.fillPct > search.maxTroughFillPct) return undefined;

  while (!isWithinCapacity(search, sizing)) {
    const nextCandidate = addDownspout(candidate, sizing.downspoutCount);
    if (!nextCandidate) return undefined;
    candidate = nextCandidate;
    sizing = calculateSizing(candidate, search.sizingMethod);
  }

  const fix = evaluateFix(search, candidate);
  const isRespaced = candidate.downspoutCountChoice !== edge.downspoutCountChoice;
  const isTooClose = (fix.result.smallestOutletGapFt ?? Infinity) < MIN_BUILDABLE_DOWNSPOUT_GAP_FT;
  return fix.result.hasCrowdedDownspouts || (isRespaced && isTooClose) ? undefined : fix;
}

/** The working combinations of downspout size and count for the gutter of `edge`, least work first. */
function findDownspoutFixes(search: FixSearch, edge: EdgeInput, currentCount: number): Fix[] {
  const sameSizeFix = findFewestDownspouts(search, edge);
  const sameSizeCount = sameSizeFix?.result.downspoutCount ?? Infinity;
  if (sameSizeFix && sameSizeCount <= currentCount) return [sameSizeFix];

  const largerSize =
    edge.downspoutChoice === 'auto' ? undefined : LARGER_DOWNSPOUT[edge.downspoutChoice];
  const largerFix =
    largerSize && findFewestDownspouts(search, { ...edge, downspoutChoice: largerSize });
  const largerCount = largerFix?.result.downspoutCount ?? Infinity;

  const fixes =
    largerCount <= currentCount
      ? [largerFix, sameSizeFix]
      : [sameSizeFix, largerCount < sameSizeCount ? largerFix : undefined];
  return fixes.filter((fix) => fix !== undefined);
}

function findGutterFix(search: FixSearch, current: Fix, gutter: GutterSize): Fix | undefined {
  const { edge, result } = current;
  const isSameProfile = GUTTER_PROFILE[gutter] === GUTTER_PROFILE[result.gutter];
  const downspoutChoice = isSameProfile ? result.downspout : PAIRED_DOWNSPOUT[gutter];
  const changedEdge = { ...edge, gutterChoice: gutter, downspoutChoice };
  return findDownspoutFixes(search, changedEdge, result.downspoutCount)[0];
}

function findKStyleFix(search: FixSearch, current: Fix): Fix | undefined {
  return PERMITTED_GUTTERS.auto
    .map((gutter) => findGutterFix(search, current, gutter))
    .find((fix) => fix !== undefined);
}

function findSplitFix(search: FixSearch, edge: EdgeInput): Fix | undefined {
  for (let runCount = 2; runCount <= getMaxRunCount(edge); runCount++) {
    const run = buildEqualRun(edge, runCount);
    const sizing = calculateSizing(run, search.sizingMethod);
    const maxCount = run.lengthFt / MIN_BUILDABLE_DOWNSPOUT_GAP_FT;
    if (!isWithinCapacity(search, sizing) || sizing.downspoutCount > maxCount) continue;
    const fix = evaluateFix(search, run, runCount);
    if (!fix.result.hasCrowdedDownspouts) return fix;
  }
  return undefined;
}

/** Gives `fix` the gutter and downspout choices of `original` where they lead to the same result. */
function restoreChoices(search: FixSearch, fix: Fix, original: EdgeInput): Fix {
  let restoredFix = fix;
  for (const field of ['gutterChoice', 'downspoutChoice'] as const) {
    const edge = { ...restoredFix.edge, [field]: original[field] };
    const candidate = evaluateFix(search, edge);
    const isSame =
      candidate.result.gutter === fix.result.gutter &&
      candidate.result.downspout === fix.result.downspout &&
      candidate.result.downspoutCount === fix.result.downspoutCount &&
      !candidate.result.hasNoFittingGutter;
    if (isSame) restoredFix = candidate;
  }
  return restoredFix;
}

/** True for an edge that overflows, or for which Auto finds no gutter that fits. */
export function isFixNeeded(result: EdgeResult): boolean {
  return isOverflowing(result) || result.hasNoFittingGutter;
}

/**
 * Up to three changes that bring both gauges to 100% or under, least work first: larger downspouts,
 * added downspouts, both, a larger gutter, equal runs. The last two are offered when the gutter is
 * a limit or nothing simpler works, and K-style replaces half-round only when no half-round works.
 */
export function findFixes(edge: EdgeInput, sizingMethod: SizingMethod): Fix[] {
  const result = calculateEdgeResult(edge, sizingMethod);
  if (!isFixNeeded(result)) return [];

  const maxTroughFillPct = isOverflowing(result) ? FULL_FILL_PCT : AUTO_MAX_TROUGH_FILL_PCT;
  const search = { sizingMethod, maxTroughFillPct };
  // Sizes are pinned during the search, so that Auto cannot change a part that the fix leaves alone.
  const pinnedEdge = { ...edge, gutterChoice: result.gutter, downspoutChoice: result.downspout };
  const current = { edge: pinnedEdge, result, runCount: 1 };

  const fixes = findDownspoutFixes(search, pinnedEdge, result.downspoutCount);
  const needsGutterFixes = fixes.length === 0 || result.troughFillPct > maxTroughFillPct;
  if (needsGutterFixes) {
    const largerGutter = LARGER_GUTTER[result.gutter];
    const largerGutterFix = largerGutter && findGutterFix(search, current, largerGutter);
    if (largerGutterFix) fixes.push(largerGutterFix);

    const needsKStyle = fixes.length === 0 && GUTTER_PROFILE[result.gutter] === 'halfRound';
    const kStyleFix = needsKStyle && findKStyleFix(search, current);
    if (kStyleFix) fixes.push(kStyleFix);
  }

  const sameRunFixes = fixes.map((fix) => restoreChoices(search, fix, edge));
  const splitFix = needsGutterFixes && findSplitFix(search, edge);
  return (splitFix ? [...sameRunFixes, splitFix] : sameRunFixes).slice(0, MAX_FIX_COUNT);
}
