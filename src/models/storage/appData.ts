import { MAX_EDGES_PER_JOB, MAX_JOBS, MAX_TOTAL_EDGES } from '../../constants/limits';
import { sumBy } from '../arithmetic';
import type { Edge } from '../edge';
import { formatNumber } from '../format';
import type { CustomLine } from '../materials/customLine';
import type { UnitPrice } from '../materials/orderLines';
import type { Tick } from '../materials/ticks';
import type { Settings } from '../settings';
import { UserFacingError } from '../UserFacingError';
import type { StorageServices } from './documentReader';
import type { JobEntry, JobIndex } from './documents';

export interface JobContents {
  edges: Edge[];
  ticks: Tick[];
  customLines: CustomLine[];
}

/** The committed state. Its `JobContents` are those of the active job. */
export interface AppData extends JobIndex, JobContents {
  settings: Settings;
  unitPrices: UnitPrice[];
  /** True from the repair of a corrupt value until the user has been told. */
  hasRecoveryNotice: boolean;
}

/** What an operation of the store works with. It calls `commit` only after a write has succeeded. */
export interface StoreContext extends StorageServices {
  getData(): AppData;
  commit(changes: Partial<AppData>): void;
}

export function getJob(data: JobIndex, jobId: string): JobEntry {
  const job = data.jobs.find(({ id }) => id === jobId);
  if (!job) throw new UserFacingError('That job has been deleted.');
  return job;
}

export function getActiveJob(data: JobIndex): JobEntry {
  return getJob(data, data.activeJobId);
}

/** The jobs with the live edge count of the active one. */
export function getCountedJobs(data: Pick<AppData, 'jobs' | 'activeJobId' | 'edges'>): JobEntry[] {
  return data.jobs.map((job) =>
    job.id === data.activeJobId ? { ...job, edgeCount: data.edges.length } : job,
  );
}

export function assertJobEdgeLimit(edgeCount: number): void {
  if (edgeCount > MAX_EDGES_PER_JOB) {
    throw new UserFacingError(
      `A job holds up to ${MAX_EDGES_PER_JOB} edges. Delete one or start another job.`,
    );
  }
}

/** Throws when `jobs`, with `addedEdgeCount` more edges, would pass the limits of the whole app. */
export function assertTotalLimits(jobs: readonly JobEntry[], addedEdgeCount = 0): void {
  if (jobs.length > MAX_JOBS) {
    throw new UserFacingError(
      `Eaveline holds up to ${formatNumber(MAX_JOBS)} jobs. Delete some to make room.`,
    );
  }
  if (sumBy(jobs, (job) => job.edgeCount) + addedEdgeCount > MAX_TOTAL_EDGES) {
    throw new UserFacingError(
      `Eaveline holds up to ${formatNumber(MAX_TOTAL_EDGES)} edges in all. Delete a job to make room.`,
    );
  }
}
