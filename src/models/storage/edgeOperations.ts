import * as v from 'valibot';

import { MAX_EDGE_NAME_LENGTH } from '../../constants/limits';
import { buildEdge, buildSampleEdges, edgeSchema, type Edge, type EdgeInput } from '../edge';
import { appendNameSuffix } from '../names';
import type { GutterSizeFix } from '../sizing/cornerProblems';
import { splitEdge } from '../sizing/splitEdge';
import { UserFacingError } from '../UserFacingError';
import {
  assertJobEdgeLimit,
  assertTotalLimits,
  getCountedJobs,
  type StoreContext,
} from './appData';
import { getEdgesDocument, writeDocument } from './documents';
import { pruneTicks } from './tickOperations';
import { createUndoRecord, type UndoRecord } from './undoRecord';

/** Identifies the edge that a form is saved as. */
export interface EdgeTarget {
  jobId: string;
  edgeId: string;
}

/** Replaces the edges of the active job. */
async function commitEdges(context: StoreContext, edges: Edge[]): Promise<UndoRecord> {
  const data = context.getData();
  const addedCount = edges.length - data.edges.length;
  if (addedCount > 0) {
    assertJobEdgeLimit(edges.length);
    assertTotalLimits(getCountedJobs(data), addedCount);
  }
  await writeDocument(context.storage, getEdgesDocument(data.activeJobId), edges);
  context.commit({ edges });
  return createUndoRecord(data.activeJobId, data.edges, edges, await pruneTicks(context));
}

/** Stores `newEdges` at the index of the target edge, or at the end when it does not exist. */
function replaceEdge(context: StoreContext, target: EdgeTarget, newEdges: Edge[]) {
  const { activeJobId, edges } = context.getData();
  if (target.jobId !== activeJobId) {
    throw new UserFacingError('This edge belongs to another job. Open that job to save it.');
  }
  const existingEdge = edges.find((edge) => edge.id === target.edgeId);
  const replacements = newEdges.map((edge) =>
    v.parse(edgeSchema, {
      ...edge,
      createdAt: existingEdge?.createdAt ?? edge.createdAt,
      includeInOrder: existingEdge?.includeInOrder ?? edge.includeInOrder,
    }),
  );
  return commitEdges(
    context,
    existingEdge
      ? edges.flatMap((edge) => (edge === existingEdge ? replacements : [edge]))
      : [...edges, ...replacements],
  );
}

export function saveEdge(context: StoreContext, target: EdgeTarget, input: EdgeInput) {
  return replaceEdge(context, target, [buildEdge(input, target.edgeId, context.getTimestamp())]);
}

/** The first run keeps the id of the target, so that a stored draft cannot add the edge again. */
export function saveEdgeAsRuns(
  context: StoreContext,
  target: EdgeTarget,
  input: EdgeInput,
  runCount: number,
) {
  const timestamp = context.getTimestamp();
  const runs = splitEdge(input, runCount).map((run, index) =>
    buildEdge(run, index === 0 ? target.edgeId : context.createId(), timestamp),
  );
  return replaceEdge(context, target, runs);
}

export function copyEdge(context: StoreContext, edgeId: string) {
  const timestamp = context.getTimestamp();
  const edges = context.getData().edges.flatMap((edge) => {
    if (edge.id !== edgeId) return [edge];
    const name = appendNameSuffix(edge.name, 'copy', MAX_EDGE_NAME_LENGTH);
    return [edge, buildEdge({ ...edge, name }, context.createId(), timestamp)];
  });
  return commitEdges(context, edges);
}

export function deleteEdge(context: StoreContext, edgeId: string) {
  const edges = context.getData().edges.filter((edge) => edge.id !== edgeId);
  return commitEdges(context, edges);
}

export function toggleEdgeIncluded(context: StoreContext, edgeId: string) {
  const edges = context
    .getData()
    .edges.map((edge) =>
      edge.id === edgeId ? { ...edge, includeInOrder: !edge.includeInOrder } : edge,
    );
  return commitEdges(context, edges);
}

export function setAllEdgesIncluded(context: StoreContext, includeInOrder: boolean) {
  const edges = context.getData().edges.map((edge) => ({ ...edge, includeInOrder }));
  return commitEdges(context, edges);
}

export function addSampleEdges(context: StoreContext) {
  const samples = buildSampleEdges(context.createId, context.getTimestamp());
  return commitEdges(context, [...context.getData().edges, ...samples]);
}

export function removeSampleEdges(context: StoreContext) {
  const edges = context.getData().edges.filter((edge) => !edge.isSample);
  return commitEdges(context, edges);
}

export function applyGutterSizeFix(context: StoreContext, { gutter, edgeIds }: GutterSizeFix) {
  const edges = context
    .getData()
    .edges.map((edge) => (edgeIds.includes(edge.id) ? { ...edge, gutterChoice: gutter } : edge));
  return commitEdges(context, edges);
}
