import { dequal } from 'dequal/lite';

import type { Edge } from '../edge';
import type { Tick } from '../materials/ticks';

/** What one change did to a job, so that it alone can be reverted whatever has happened since. */
export interface UndoRecord {
  jobId: string;
  addedIds: string[];
  removed: { edge: Edge; index: number }[];
  changed: { before: Edge; after: Edge }[];
  removedTicks: Tick[];
}

export function createUndoRecord(
  jobId: string,
  edgesBefore: readonly Edge[],
  edgesAfter: readonly Edge[],
  removedTicks: Tick[],
): UndoRecord {
  const idsBefore = new Set(edgesBefore.map((edge) => edge.id));
  const afterById = new Map(edgesAfter.map((edge) => [edge.id, edge]));
  return {
    jobId,
    addedIds: edgesAfter.map((edge) => edge.id).filter((id) => !idsBefore.has(id)),
    removed: edgesBefore.flatMap((edge, index) =>
      afterById.has(edge.id) ? [] : [{ edge, index }],
    ),
    changed: edgesBefore.flatMap((before) => {
      const after = afterById.get(before.id);
      return after && after !== before ? [{ before, after }] : [];
    }),
    removedTicks,
  };
}

/** An edge that has been saved again since the change keeps its newer values. */
export function revertEdges(currentEdges: readonly Edge[], record: UndoRecord): Edge[] {
  const edges = currentEdges
    .filter((edge) => !record.addedIds.includes(edge.id))
    .map((edge) => record.changed.find(({ after }) => dequal(after, edge))?.before ?? edge);
  for (const { edge, index } of record.removed) {
    if (!edges.some(({ id }) => id === edge.id)) edges.splice(index, 0, edge);
  }
  return edges;
}

export function revertTicks(currentTicks: Tick[], record: UndoRecord): Tick[] {
  const itemKeys = new Set(currentTicks.map((tick) => tick.itemKey));
  return [...currentTicks, ...record.removedTicks.filter((tick) => !itemKeys.has(tick.itemKey))];
}
