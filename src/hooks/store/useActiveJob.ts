import type { Job } from '../../models/job';
import { getSizedEdges, type SizedEdge } from '../../models/sizing/sizedEdges';
import { getActiveJob } from '../../models/storage/appData';
import { useAppData } from './useAppStore';

export function useActiveJob(): Job {
  return useAppData(getActiveJob);
}

export function useSizingMethod() {
  return useAppData((data) => getActiveJob(data).sizingMethod);
}

export function useSizedEdges(): SizedEdge[] {
  const edges = useAppData((data) => data.edges);
  const sizingMethod = useSizingMethod();
  return getSizedEdges(edges, sizingMethod);
}
