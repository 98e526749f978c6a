import { useActiveJob } from '../../hooks/store/useActiveJob';
import { useAppData } from '../../hooks/store/useAppStore';
import { buildMaterialList } from '../../models/materials/buildMaterialList';
import { buildOrderLines, type OrderLine } from '../../models/materials/orderLines';

const NO_LINES: OrderLine[] = [];

/** The lines of the active job's order. There are none while no edge is included. */
export function useOrderLines(): OrderLine[] {
  const job = useActiveJob();
  const edges = useAppData((data) => data.edges);
  const customLines = useAppData((data) => data.customLines);
  const unitPrices = useAppData((data) => data.unitPrices);
  const materialLines = buildMaterialList(edges, job);
  return materialLines.length === 0
    ? NO_LINES
    : buildOrderLines(materialLines, customLines, unitPrices);
}
