import {
  assertJobEdgeLimit,
  assertTotalLimits,
  getCountedJobs,
  getJob,
  type StoreContext,
} from './appData';
import { getEdgesDocument, getTicksDocument, writeDocument } from './documents';
import { commitJobIndex, loadJobContents } from './jobContents';
import { pruneTicks } from './tickOperations';
import { revertEdges, revertTicks, type UndoRecord } from './undoRecord';

/** Reverts `record` in its own job, which need not be the active one. */
export async function undoChange(context: StoreContext, record: UndoRecord): Promise<void> {
  const data = context.getData();
  const { id: jobId } = getJob(data, record.jobId);
  const isActive = jobId === data.activeJobId;
  const contents = isActive ? data : await loadJobContents(context, jobId);

  const edges = revertEdges(contents.edges, record);
  const jobs = getCountedJobs(data).map((job) =>
    job.id === jobId ? { ...job, edgeCount: edges.length } : job,
  );
  assertJobEdgeLimit(edges.length);
  assertTotalLimits(jobs);

  await writeDocument(context.storage, getEdgesDocument(jobId), edges);
  if (isActive) context.commit({ edges });
  else await commitJobIndex(context, { activeJobId: data.activeJobId, jobs });

  if (record.removedTicks.length > 0) {
    const ticks = revertTicks(contents.ticks, record);
    await writeDocument(context.storage, getTicksDocument(jobId), ticks);
    if (isActive) context.commit({ ticks });
  }
  if (isActive) await pruneTicks(context);
}
