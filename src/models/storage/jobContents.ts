import type { KeyValueStorage } from '../services';
import type { JobContents, StoreContext } from './appData';
import { createDocumentReader, type DocumentReader } from './documentReader';
import {
  getCustomLinesDocument,
  getEdgesDocument,
  getTicksDocument,
  JOBS_DOCUMENT,
  parseJobKey,
  writeDocument,
  type JobIndex,
} from './documents';

export const EMPTY_CONTENTS: JobContents = { edges: [], ticks: [], customLines: [] };

export async function readJobContents(reader: DocumentReader, jobId: string): Promise<JobContents> {
  const [edges, ticks, customLines] = await Promise.all([
    reader.readList(getEdgesDocument(jobId)),
    reader.readList(getTicksDocument(jobId)),
    reader.readList(getCustomLinesDocument(jobId)),
  ]);
  return { edges, ticks, customLines };
}

/** Runs `read` against storage, then repairs whatever it found corrupt. */
export async function readWithRepairs<T>(
  context: StoreContext,
  read: (reader: DocumentReader) => Promise<T>,
): Promise<T> {
  const reader = createDocumentReader(context);
  const value = await read(reader);
  if (await reader.writeRepairs()) context.commit({ hasRecoveryNotice: true });
  return value;
}

export function loadJobContents(context: StoreContext, jobId: string): Promise<JobContents> {
  return readWithRepairs(context, (reader) => readJobContents(reader, jobId));
}

/**
 * Writes the contents of a job that `jobs` does not list yet. All three keys are written, so that
 * nothing left under the same id by an interrupted deletion becomes part of the job.
 */
export async function writeNewJobContents(
  storage: KeyValueStorage,
  jobId: string,
  { edges, ticks, customLines }: JobContents,
): Promise<void> {
  await writeDocument(storage, getEdgesDocument(jobId), edges);
  await writeDocument(storage, getTicksDocument(jobId), ticks);
  await writeDocument(storage, getCustomLinesDocument(jobId), customLines);
}

/**
 * The one write that makes a change to the set of jobs take effect. `activeContents` is given when
 * the active job changes.
 */
export async function commitJobIndex(
  context: StoreContext,
  jobIndex: JobIndex,
  activeContents?: JobContents,
): Promise<void> {
  await writeDocument(context.storage, JOBS_DOCUMENT, jobIndex);
  context.commit({ ...jobIndex, ...activeContents });
}

async function removeUnlistedKeys({ storage, getData }: StoreContext): Promise<void> {
  const jobIds = new Set(getData().jobs.map((job) => job.id));
  for (const key of await storage.listKeys()) {
    const jobId = parseJobKey(key)?.jobId;
    if (jobId !== undefined && !jobIds.has(jobId)) await storage.remove(key);
  }
}

/**
 * Runs `changeJobs`, then removes the keys of every job that is not listed: one that was deleted, or
 * one that a failure left half written. Such keys are never read, so a failed removal is not an
 * error, and the next change tries again.
 */
export async function runWithKeyCleanup(
  context: StoreContext,
  changeJobs: () => Promise<void>,
): Promise<void> {
  try {
    await changeJobs();
  } finally {
    await removeUnlistedKeys(context).catch(() => undefined);
  }
}
