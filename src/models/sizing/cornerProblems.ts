import { GUTTER_CAPACITY_SQ_FT } from '../../constants/capacities';
import { FINISH_INLINE_LABELS, GUTTER_LABELS } from '../../constants/labels';
import type { EndType, GutterSize } from '../../constants/options';
import { sumBy } from '../arithmetic';
import type { Edge } from '../edge';
import { formatList } from '../format';
import type { SizedEdge } from './sizedEdges';

export interface GutterSizeFix {
  gutter: GutterSize;
  edgeIds: string[];
}

export interface CornerProblem {
  message: string;
  sizeFix?: GutterSizeFix;
}

const CORNER_NAMES = { insideCorner: 'inside', outsideCorner: 'outside' } as const;

export function countEnds(edge: Pick<Edge, 'leftEnd' | 'rightEnd'>, endType: EndType): number {
  return Number(edge.leftEnd === endType) + Number(edge.rightEnd === endType);
}

function findSizeProblem(cornerEdges: readonly SizedEdge[]): CornerProblem | undefined {
  // Both methods rank the four sizes in the same order.
  const capacities = GUTTER_CAPACITY_SQ_FT.capacityTable;
  const gutters = [...new Set(cornerEdges.map(({ result }) => result.gutter))].sort(
    (first, second) => capacities[first] - capacities[second],
  );
  const largest = gutters.at(-1);
  if (!largest || gutters.length === 1) return undefined;

  const sizes = formatList(gutters.map((gutter) => GUTTER_LABELS[gutter]));
  const edgeIds = cornerEdges
    .filter(({ result }) => result.gutter !== largest)
    .map(({ edge }) => edge.id);
  return {
    message: `Edges that meet at corners differ in size: ${sizes}.`,
    sizeFix: { gutter: largest, edgeIds },
  };
}

function findFinishProblem(cornerEdges: readonly SizedEdge[]): CornerProblem | undefined {
  const finishes = [...new Set(cornerEdges.map(({ edge }) => FINISH_INLINE_LABELS[edge.finish]))];
  if (finishes.length < 2) return undefined;
  return { message: `Edges that meet at corners differ in finish: ${formatList(finishes)}.` };
}

/** Ends pair up when their number is even and they are not all on one edge. */
function findPartnerProblem(
  cornerEdges: readonly SizedEdge[],
  endType: keyof typeof CORNER_NAMES,
): CornerProblem | undefined {
  const edges = cornerEdges.filter(({ edge }) => countEnds(edge, endType) > 0);
  const endCount = sumBy(edges, ({ edge }) => countEnds(edge, endType));
  if (endCount % 2 === 0 && edges.length !== 1) return undefined;
  return {
    message: `An ${CORNER_NAMES[endType]} corner has no partner. Mark the same corner on the edge that it turns onto.`,
  };
}

export function findCornerProblems(sizedEdges: readonly SizedEdge[]): CornerProblem[] {
  const cornerEdges = sizedEdges.filter(({ edge }) => countEnds(edge, 'cap') < 2);
  return [
    findSizeProblem(cornerEdges),
    findFinishProblem(cornerEdges),
    findPartnerProblem(cornerEdges, 'outsideCorner'),
    findPartnerProblem(cornerEdges, 'insideCorner'),
  ].filter((problem) => problem !== undefined);
}
