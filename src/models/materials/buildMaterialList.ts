import { DOWNSPOUT_SIZES, FINISHES, GUTTER_SIZES } from '../../constants/options';
import type { Edge } from '../edge';
import type { Job } from '../job';
import { sizeEdge, type SizedEdge } from '../sizing/sizedEdges';
import { buildDownspoutLines } from './downspoutLines';
import { buildGutterLines } from './gutterLines';
import type { MaterialLine } from './materialLine';
import { buildSupplyLines } from './supplyLines';

type JobChoices = Pick<Job, 'sizingMethod' | 'stockLengths'>;

function buildPartLines(sizedEdges: readonly SizedEdge[], job: JobChoices): MaterialLine[] {
  return FINISHES.flatMap((finish) => {
    const finishEdges = sizedEdges.filter(({ edge }) => edge.finish === finish);
    if (finishEdges.length === 0) return [];
    const gutterLines = GUTTER_SIZES.flatMap((gutter) => {
      const groupEdges = finishEdges.filter(({ result }) => result.gutter === gutter);
      return buildGutterLines(groupEdges, finish, gutter, job.stockLengths[finish]);
    });
    const downspoutLines = DOWNSPOUT_SIZES.flatMap((downspout) => {
      const groupEdges = finishEdges.filter(({ result }) => result.downspout === downspout);
      return buildDownspoutLines(groupEdges, finish, downspout);
    });
    return [...gutterLines, ...downspoutLines];
  });
}

/**
 * Everything to order for the included `edges`, without lines of quantity 0. Lines are ordered by
 * finish, then gutter sizes, then downspout sizes, with supplies last.
 */
export function buildMaterialList(edges: readonly Edge[], job: JobChoices): MaterialLine[] {
  const sizedEdges = edges
    .filter((edge) => edge.includeInOrder)
    .map((edge) => sizeEdge(edge, job.sizingMethod));
  const partLines = buildPartLines(sizedEdges, job);
  return [...partLines, ...buildSupplyLines(sizedEdges, partLines)].filter(
    (line) => line.quantity > 0,
  );
}
