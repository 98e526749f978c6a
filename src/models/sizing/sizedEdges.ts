import { GUTTER_CAPACITY_SQ_FT } from '../../constants/capacities';
import type { GutterSize, SizingMethod } from '../../constants/options';
import { convertToFeet, convertToInches, sumBy } from '../arithmetic';
import type { Edge } from '../edge';
import { calculateEdgeResult, type EdgeResult } from './calculateEdgeResult';

export interface SizedEdge {
  edge: Edge;
  result: EdgeResult;
}

export interface JobTotals {
  lengthFt: number;
  downspoutCount: number;
  hangerCount: number;
}

export function sizeEdge(edge: Edge, sizingMethod: SizingMethod): SizedEdge {
  return { edge, result: calculateEdgeResult(edge, sizingMethod) };
}

const sizedEdgeCaches: Record<SizingMethod, WeakMap<Edge, SizedEdge>> = {
  capacityTable: new WeakMap(),
  flowBased: new WeakMap(),
};

/** Sizes edges that are never mutated. An unchanged edge keeps its object, so its row keeps its render. */
export function getSizedEdges(edges: readonly Edge[], sizingMethod: SizingMethod): SizedEdge[] {
  const cache = sizedEdgeCaches[sizingMethod];
  return edges.map((edge) => {
    const sizedEdge = cache.get(edge) ?? sizeEdge(edge, sizingMethod);
    cache.set(edge, sizedEdge);
    return sizedEdge;
  });
}

export function calculateTotals(sizedEdges: readonly SizedEdge[]): JobTotals {
  return {
    lengthFt: convertToFeet(sumBy(sizedEdges, ({ edge }) => convertToInches(edge.lengthFt))),
    downspoutCount: sumBy(sizedEdges, ({ result }) => result.downspoutCount),
    hangerCount: sumBy(sizedEdges, ({ result }) => result.hangerCount),
  };
}

/** The effective area (sq ft, rounded down) that fills `gutter` at `rainInHr`. */
export function calculateMaxEffectiveArea(
  gutter: GutterSize,
  rainInHr: number,
  sizingMethod: SizingMethod,
): number {
  return Math.floor(GUTTER_CAPACITY_SQ_FT[sizingMethod][gutter] / rainInHr);
}
