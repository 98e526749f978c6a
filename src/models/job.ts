import * as v from 'valibot';

import { DEFAULT_JOB_NAME, DEFAULT_STOCK_LENGTHS } from '../constants/defaults';
import {
  MAX_JOB_ADDRESS_LENGTH,
  MAX_JOB_NAME_LENGTH,
  MAX_JOB_NOTE_LENGTH,
} from '../constants/limits';
import { SIZING_METHODS, type Finish } from '../constants/options';
import { FINISH_PROFILES } from '../constants/profiles';
import {
  createNameSchema,
  createTextSchema,
  idSchema,
  rainSchema,
  timestampSchema,
} from './schemas';
import { matchesWords, splitSearchWords } from './searchWords';

function createStockLengthSchema(finish: Finish) {
  return v.picklist(FINISH_PROFILES[finish].stockLengths);
}

export const jobSchema = v.object({
  id: idSchema,
  name: createNameSchema(MAX_JOB_NAME_LENGTH),
  address: createTextSchema(MAX_JOB_ADDRESS_LENGTH),
  note: createTextSchema(MAX_JOB_NOTE_LENGTH),
  sizingMethod: v.picklist(SIZING_METHODS),
  /** The local storm rate given on switching to `flowBased`. New edges start from it. */
  stormRainInHr: v.optional(rainSchema),
  stockLengths: v.object({
    aluminum: createStockLengthSchema('aluminum'),
    copper: createStockLengthSchema('copper'),
    vinyl: createStockLengthSchema('vinyl'),
    galvalume: createStockLengthSchema('galvalume'),
  }),
  createdAt: timestampSchema,
});

export type Job = v.InferOutput<typeof jobSchema>;
export type JobDetails = Pick<Job, 'name' | 'address' | 'note'>;

export function buildJob(id: string, timestamp: string, details: Partial<JobDetails> = {}): Job {
  return {
    id,
    name: DEFAULT_JOB_NAME,
    address: '',
    note: '',
    ...details,
    sizingMethod: 'capacityTable',
    stockLengths: DEFAULT_STOCK_LENGTHS,
    createdAt: timestamp,
  };
}

/** The jobs in which every word of `query` starts a word of the name, address or note. */
export function searchJobs<T extends JobDetails>(jobs: readonly T[], query: string): readonly T[] {
  const queryWords = splitSearchWords(query);
  if (queryWords.length === 0) return jobs;
  return jobs.filter((job) => matchesWords(getJobWords(job), queryWords));
}

/** Jobs are immutable, so each is split into words once instead of on every keystroke. */
const wordsByJob = new WeakMap<JobDetails, string[]>();

function getJobWords(job: JobDetails): string[] {
  const words = wordsByJob.get(job) ?? splitSearchWords(`${job.name} ${job.address} ${job.note}`);
  wordsByJob.set(job, words);
  return words;
}
