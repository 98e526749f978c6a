import type { SizingMethod } from '../../constants/options';
import type { Edge } from '../edge';
import type { EdgeResult } from './calculateEdgeResult';
import { isOverflowing } from './fill';
import { calculateTotals, getSizedEdges, sizeEdge } from './sizedEdges';

export interface EdgeComparison {
  edge: Edge;
  before: EdgeResult;
  after: EdgeResult;
}

export interface MethodComparison {
  changedEdges: EdgeComparison[];
  downspoutCountBefore: number;
  downspoutCountAfter: number;
}

function hasChanged({ before, after }: EdgeComparison): boolean {
  return (
    before.gutter !== after.gutter ||
    before.downspout !== after.downspout ||
    before.downspoutCount !== after.downspoutCount ||
    isOverflowing(before) !== isOverflowing(after)
  );
}

/** What changes when `edges` move to `nextMethod`, and to `nextRainInHr` where it is given. */
export function compareMethods(
  edges: readonly Edge[],
  currentMethod: SizingMethod,
  nextMethod: SizingMethod,
  nextRainInHr?: number,
): MethodComparison {
  const sizedEdges = getSizedEdges(edges, currentMethod);
  const comparisons = sizedEdges.map(({ edge, result }) => ({
    edge,
    before: result,
    after: sizeEdge({ ...edge, rainInHr: nextRainInHr ?? edge.rainInHr }, nextMethod).result,
  }));
  const nextEdges = comparisons.map(({ edge, after }) => ({ edge, result: after }));
  return {
    changedEdges: comparisons.filter(hasChanged),
    downspoutCountBefore: calculateTotals(sizedEdges).downspoutCount,
    downspoutCountAfter: calculateTotals(nextEdges).downspoutCount,
  };
}
