import { useEffect, useState } from 'react';

import { ANIMATION_DURATION_MS } from '../../constants/theme';
import type { Edge } from '../../models/edge';

const NO_IDS: readonly string[] = [];

/** The ids that have just joined `edges`, for as long as their rows take to slide in. */
export function useAddedEdgeIds(edges: readonly Edge[]): readonly string[] {
  const [previousEdges, setPreviousEdges] = useState(edges);
  const [addedIds, setAddedIds] = useState(NO_IDS);

  if (edges !== previousEdges) {
    const previousIds = new Set(previousEdges.map((edge) => edge.id));
    const newIds = edges.map((edge) => edge.id).filter((id) => !previousIds.has(id));
    setPreviousEdges(edges);
    if (newIds.length > 0) setAddedIds(newIds);
  }

  useEffect(() => {
    if (addedIds === NO_IDS) return undefined;
    const timeoutId = setTimeout(() => setAddedIds(NO_IDS), 2 * ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [addedIds]);

  return addedIds;
}
