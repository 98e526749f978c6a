import { MAX_JOB_NAME_LENGTH } from '../../constants/limits';
import type { Finish, SizingMethod, StockLength } from '../../constants/options';
import { buildJob, type Job, type JobDetails } from '../job';
import { appendNameSuffix } from '../names';
import {
  assertTotalLimits,
  getActiveJob,
  getCountedJobs,
  getJob,
  type JobContents,
  type StoreContext,
} from './appData';
import { getEdgesDocument, writeDocument, type JobEntry } from './documents';
import {
  commitJobIndex,
  EMPTY_CONTENTS,
  loadJobContents,
  runWithKeyCleanup,
  writeNewJobContents,
} from './jobContents';
import { pruneTicks } from './tickOperations';

export interface SizingMethodChange {
  sizingMethod: SizingMethod;
  stormRainInHr?: number;
  /** Also sets the rain rate of every edge of the job to `stormRainInHr`. */
  appliesToEdges: boolean;
}

/** Puts `job` before `otherJobs` and makes it the active job. */
async function addJob(
  context: StoreContext,
  job: Job,
  contents: JobContents,
  otherJobs: JobEntry[],
) {
  const jobs = [{ ...job, edgeCount: contents.edges.length }, ...otherJobs];
  assertTotalLimits(jobs);
  await runWithKeyCleanup(context, async () => {
    await writeNewJobContents(context.storage, job.id, contents);
    await commitJobIndex(context, { activeJobId: job.id, jobs }, contents);
  });
}

async function updateJob(context: StoreContext, jobId: string, changes: Partial<Job>) {
  const data = context.getData();
  const jobs = getCountedJobs(data).map((job) => (job.id === jobId ? { ...job, ...changes } : job));
  await commitJobIndex(context, { activeJobId: data.activeJobId, jobs });
}

/** Updates the job with `jobId`, or creates it and makes it active. Repeating the call adds nothing. */
export async function saveJob(context: StoreContext, jobId: string, details: JobDetails) {
  const jobs = getCountedJobs(context.getData());
  if (jobs.some((job) => job.id === jobId)) await updateJob(context, jobId, details);
  else
    await addJob(context, buildJob(jobId, context.getTimestamp(), details), EMPTY_CONTENTS, jobs);
}

export async function switchJob(context: StoreContext, jobId: string) {
  const data = context.getData();
  if (getJob(data, jobId).id === data.activeJobId) return;
  const contents = await loadJobContents(context, jobId);
  await commitJobIndex(context, { activeJobId: jobId, jobs: getCountedJobs(data) }, contents);
}

/** The copy starts without ticks, and becomes the active job. */
export async function duplicateJob(context: StoreContext, jobId: string) {
  const data = context.getData();
  const { restoreKey: _restoreKey, ...original } = getJob(data, jobId);
  const contents = await loadJobContents(context, jobId);
  const copy = {
    ...original,
    id: context.createId(),
    name: appendNameSuffix(original.name, 'copy', MAX_JOB_NAME_LENGTH),
    createdAt: context.getTimestamp(),
  };
  await addJob(context, copy, { ...contents, ticks: [] }, getCountedJobs(data));
}

/** Deleting the active job opens the first of the others; deleting the last leaves a blank one. */
export async function deleteJob(context: StoreContext, jobId: string) {
  const data = context.getData();
  const jobs = getCountedJobs(data).filter((job) => job.id !== jobId);
  const [firstJob] = jobs;
  if (!firstJob) {
    await addJob(context, buildJob(context.createId(), context.getTimestamp()), EMPTY_CONTENTS, []);
    return;
  }
  const isActive = jobId === data.activeJobId;
  const activeJobId = isActive ? firstJob.id : data.activeJobId;
  const contents = isActive ? await loadJobContents(context, firstJob.id) : undefined;
  await runWithKeyCleanup(context, () => commitJobIndex(context, { activeJobId, jobs }, contents));
}

export async function setStockLength(context: StoreContext, finish: Finish, length: StockLength) {
  const job = getActiveJob(context.getData());
  await updateJob(context, job.id, { stockLengths: { ...job.stockLengths, [finish]: length } });
  await pruneTicks(context);
}

/** The rain is written first: the method without a margin must never run on the old rates. */
export async function changeSizingMethod(context: StoreContext, change: SizingMethodChange) {
  const { sizingMethod, stormRainInHr } = change;
  const { activeJobId, edges } = context.getData();
  if (change.appliesToEdges && stormRainInHr !== undefined) {
    const changedEdges = edges.map((edge) => ({ ...edge, rainInHr: stormRainInHr }));
    await writeDocument(context.storage, getEdgesDocument(activeJobId), changedEdges);
    context.commit({ edges: changedEdges });
  }
  await updateJob(context, activeJobId, { sizingMethod, stormRainInHr });
  await pruneTicks(context);
}
