import { DEFAULT_SETTINGS } from '../src/constants/defaults';
import type { Job } from '../src/models/job';
import type { UnitPrice } from '../src/models/materials/orderLines';
import type { JobContents } from '../src/models/storage/appData';
import { createEnvelope } from '../src/models/storage/envelope';
import { createJob } from './factories';

export interface StoredJob extends Partial<JobContents> {
  job?: Partial<Job>;
}

export function formatStoredValue(data: unknown): string {
  return JSON.stringify(createEnvelope(data));
}

/** The storage entries of an app past its first launch. Ids run from `job-1`, the active job. */
export function createStoredData(
  storedJobs: StoredJob[],
  unitPrices: UnitPrice[] = [],
): Record<string, string> {
  const entries: Record<string, string> = {};
  const jobs = storedJobs.map(({ job, edges = [], ticks = [], customLines = [] }, index) => {
    const entry = { ...createJob({ id: `job-${index + 1}`, ...job }), edgeCount: edges.length };
    entries[`edges:${entry.id}`] = formatStoredValue(edges);
    entries[`ticks:${entry.id}`] = formatStoredValue(ticks);
    entries[`customLines:${entry.id}`] = formatStoredValue(customLines);
    return entry;
  });
  return {
    ...entries,
    jobs: formatStoredValue({ activeJobId: jobs[0]?.id, jobs }),
    settings: formatStoredValue({ ...DEFAULT_SETTINGS, sampleLoaded: true }),
    unitPrices: formatStoredValue(unitPrices),
  };
}
