import { DEFAULT_SETTINGS } from '../../constants/defaults';
import { buildSampleEdges, type Edge } from '../edge';
import type { EdgeDraft } from '../form/edgeDraft';
import { buildJob } from '../job';
import type { AppData } from './appData';
import { createDocumentReader, type DocumentReader, type StorageServices } from './documentReader';
import {
  DRAFT_DOCUMENT,
  getEdgesDocument,
  JOBS_DOCUMENT,
  parseJobKey,
  SETTINGS_DOCUMENT,
  UNIT_PRICES_DOCUMENT,
  writeDocument,
  type JobIndex,
} from './documents';
import { EMPTY_CONTENTS, readJobContents, writeNewJobContents } from './jobContents';

export interface LoadedData {
  data: AppData;
  draft: EdgeDraft | null;
}

function buildFirstJobIndex({ createId, getTimestamp }: StorageServices): JobIndex {
  const job = { ...buildJob(createId(), getTimestamp()), edgeCount: 0 };
  return { activeJobId: job.id, jobs: [job] };
}

async function listJobIdsWithEdges({ storage }: StorageServices): Promise<string[]> {
  const jobKeys = (await storage.listKeys()).map(parseJobKey);
  return jobKeys.flatMap((jobKey) => (jobKey?.kind === 'edges' ? [jobKey.jobId] : [])).sort();
}

/** Completes "Delete all data". The flag is cleared last, so every step can be repeated. */
async function finishErase(services: StorageServices): Promise<void> {
  const { storage } = services;
  for (const key of await storage.listKeys()) {
    if (key !== SETTINGS_DOCUMENT.key) await storage.remove(key);
  }
  const jobIndex = buildFirstJobIndex(services);
  await writeNewJobContents(storage, jobIndex.activeJobId, EMPTY_CONTENTS);
  await writeDocument(storage, JOBS_DOCUMENT, jobIndex);
  await writeDocument(storage, SETTINGS_DOCUMENT, { ...DEFAULT_SETTINGS, sampleLoaded: true });
}

/** Adds a job for each `edges:` key that `partialIndex` does not list. */
async function rebuildJobIndex(
  services: StorageServices,
  reader: DocumentReader,
  partialIndex: JobIndex | undefined,
): Promise<{ jobIndex: JobIndex; recoveredCount: number }> {
  const jobs = [...(partialIndex?.jobs ?? [])];
  const listedIds = new Set(jobs.map((job) => job.id));
  const unlistedIds = (await listJobIdsWithEdges(services)).filter((id) => !listedIds.has(id));
  for (const [index, jobId] of unlistedIds.entries()) {
    const edges = await reader.readList(getEdgesDocument(jobId));
    const job = buildJob(jobId, services.getTimestamp(), { name: `Recovered job ${index + 1}` });
    jobs.push({ ...job, edgeCount: edges.length });
  }

  const activeJob = jobs.find((job) => job.id === partialIndex?.activeJobId) ?? jobs[0];
  const jobIndex = activeJob ? { activeJobId: activeJob.id, jobs } : buildFirstJobIndex(services);
  reader.scheduleRepair(JOBS_DOCUMENT, jobIndex);
  return { jobIndex, recoveredCount: unlistedIds.length };
}

/** Writes the sample house unless some job already has edges stored. Resolves to what it wrote. */
async function writeSampleHouse(services: StorageServices, jobId: string): Promise<Edge[]> {
  if ((await listJobIdsWithEdges(services)).length > 0) return [];
  const edges = buildSampleEdges(services.createId, services.getTimestamp());
  await writeDocument(services.storage, getEdgesDocument(jobId), edges);
  return edges;
}

/**
 * Reads the settings, the job list and the active job. Nothing is written until every read has
 * succeeded. On first launch the writes are `jobs`, the sample edges, then `settings`.
 */
export async function loadAppData(services: StorageServices): Promise<LoadedData> {
  const reader = createDocumentReader(services);
  const storedSettings = (await reader.readDocument(SETTINGS_DOCUMENT))?.value;
  if (storedSettings?.isErasePending) {
    await finishErase(services);
    return loadAppData(services);
  }

  const [storedIndex, storedDraft, unitPrices] = await Promise.all([
    reader.readDocument(JOBS_DOCUMENT),
    reader.readDocument(DRAFT_DOCUMENT),
    reader.readList(UNIT_PRICES_DOCUMENT),
  ]);
  const { jobIndex, recoveredCount } =
    storedIndex && !storedIndex.isCorrupt
      ? { jobIndex: storedIndex.value, recoveredCount: 0 }
      : await rebuildJobIndex(services, reader, storedIndex?.value);
  const contents = await readJobContents(reader, jobIndex.activeJobId);
  const hasCorruption = await reader.writeRepairs();

  const { defaultRainInHr, defaultSnowIce } = storedSettings ?? DEFAULT_SETTINGS;
  const settings = { defaultRainInHr, defaultSnowIce };
  if (!storedSettings?.sampleLoaded) {
    contents.edges.push(...(await writeSampleHouse(services, jobIndex.activeJobId)));
    await writeDocument(services.storage, SETTINGS_DOCUMENT, { ...settings, sampleLoaded: true });
  }

  const hasRecoveryNotice = hasCorruption || recoveredCount > 0;
  const draft = storedDraft?.value?.jobId === jobIndex.activeJobId ? storedDraft.value : null;
  return { data: { ...jobIndex, ...contents, settings, unitPrices, hasRecoveryNotice }, draft };
}
