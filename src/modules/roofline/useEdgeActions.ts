import { useAppStore } from '../../hooks/store/useAppStore';
import { useEdgeEditor } from '../../hooks/store/useEdgeEditor';
import { useUndoableChange } from '../../hooks/store/useUndoableChange';
import { useAttempt } from '../../hooks/useAttempt';
import type { Edge } from '../../models/edge';

export interface EdgeActions {
  openEdge(edge: Edge): void;
  copyEdge(edge: Edge): void;
  /** Resolves to whether the edge was deleted. */
  deleteEdge(edge: Edge): Promise<boolean>;
}

export function useEdgeActions(): EdgeActions {
  const store = useAppStore();
  const attemptAction = useAttempt();
  const runUndoableChange = useUndoableChange();
  const { openEdge } = useEdgeEditor();
  return {
    openEdge,
    copyEdge: (edge) => attemptAction(() => store.copyEdge(edge.id)),
    deleteEdge: (edge) =>
      runUndoableChange(() => store.deleteEdge(edge.id), `Deleted “${edge.name}”`),
  };
}
