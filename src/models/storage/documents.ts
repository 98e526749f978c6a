import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '../../constants/defaults';
import { edgeSchema } from '../edge';
import { edgeDraftSchema, type EdgeDraft } from '../form/edgeDraft';
import { jobSchema } from '../job';
import { customLineSchema } from '../materials/customLine';
import { unitPriceSchema } from '../materials/orderLines';
import { tickSchema } from '../materials/ticks';
import type { KeyValueStorage } from '../services';
import { settingsSchema } from '../settings';
import { createEnvelope } from './envelope';
import type { DocumentKind } from './migrations';

export interface Decoded<T> {
  /** Everything in the stored data that is valid. */
  value: T;
  isCorrupt: boolean;
}

/** One storage key and the way to read its value. */
export interface StorageDocument<T> {
  key: string;
  kind: DocumentKind;
  decode(data: unknown): Decoded<T>;
}

const storedSettingsSchema = v.object({
  ...settingsSchema.entries,
  sampleLoaded: v.boolean(),
  /** Set first by "Delete all data", so that an interrupted deletion finishes at the next launch. */
  isErasePending: v.optional(v.boolean()),
});

const jobEntrySchema = v.object({
  ...jobSchema.entries,
  /** As of the last write of `jobs`. For the active job, count its edges instead. */
  edgeCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** Identifies the backup and job that this one was restored from. */
  restoreKey: v.optional(v.string()),
});

export type StoredSettings = v.InferOutput<typeof storedSettingsSchema>;
export type JobEntry = v.InferOutput<typeof jobEntrySchema>;

export interface JobIndex {
  activeJobId: string;
  jobs: JobEntry[];
}

function decodeValue<T>(
  schema: v.GenericSchema<unknown, T>,
  data: unknown,
  fallback: T,
): Decoded<T> {
  const parsed = v.safeParse(schema, data);
  return { value: parsed.success ? parsed.output : fallback, isCorrupt: !parsed.success };
}

/** Keeps each valid record, and the first of any that share an id. */
function decodeRecords<T>(
  schema: v.GenericSchema<unknown, T>,
  data: unknown,
  getId: (record: T) => string,
): Decoded<T[]> {
  if (!Array.isArray(data)) return { value: [], isCorrupt: true };
  const recordsById = new Map<string, T>();
  for (const item of data) {
    const parsed = v.safeParse(schema, item);
    if (parsed.success && !recordsById.has(getId(parsed.output))) {
      recordsById.set(getId(parsed.output), parsed.output);
    }
  }
  return { value: [...recordsById.values()], isCorrupt: recordsById.size < data.length };
}

function createListDocument<T>(
  kind: DocumentKind,
  key: string,
  schema: v.GenericSchema<unknown, T>,
  getId: (record: T) => string,
): StorageDocument<T[]> {
  return { key, kind, decode: (data) => decodeRecords(schema, data, getId) };
}

export const SETTINGS_DOCUMENT: StorageDocument<StoredSettings> = {
  key: 'settings',
  kind: 'settings',
  decode: (data) =>
    decodeValue(storedSettingsSchema, data, { ...DEFAULT_SETTINGS, sampleLoaded: true }),
};

const jobIndexShapeSchema = v.object({
  activeJobId: v.fallback(v.string(), ''),
  jobs: v.unknown(),
});

export const JOBS_DOCUMENT: StorageDocument<JobIndex> = {
  key: 'jobs',
  kind: 'jobs',
  decode(data) {
    const shape = decodeValue(jobIndexShapeSchema, data, { activeJobId: '', jobs: null }).value;
    const { value: jobs, isCorrupt } = decodeRecords(jobEntrySchema, shape.jobs, (job) => job.id);
    const hasActiveJob = jobs.some((job) => job.id === shape.activeJobId);
    return {
      value: { activeJobId: shape.activeJobId, jobs },
      isCorrupt: isCorrupt || !hasActiveJob,
    };
  },
};

export const DRAFT_DOCUMENT: StorageDocument<EdgeDraft | null> = {
  key: 'edgeDraft',
  kind: 'edgeDraft',
  decode: (data) => decodeValue(v.nullable(edgeDraftSchema), data, null),
};

export const UNIT_PRICES_DOCUMENT = createListDocument(
  'unitPrices',
  'unitPrices',
  unitPriceSchema,
  (price) => price.priceKey,
);

export function getEdgesDocument(jobId: string) {
  return createListDocument('edges', `edges:${jobId}`, edgeSchema, (edge) => edge.id);
}

export function getTicksDocument(jobId: string) {
  return createListDocument('ticks', `ticks:${jobId}`, tickSchema, (tick) => tick.itemKey);
}

export function getCustomLinesDocument(jobId: string) {
  return createListDocument(
    'customLines',
    `customLines:${jobId}`,
    customLineSchema,
    (line) => line.id,
  );
}

/** The kind and job of a per-job storage key, or undefined for any other key. */
export function parseJobKey(key: string): { kind: string; jobId: string } | undefined {
  const [, kind, jobId] = /^(edges|ticks|customLines):([\w-]{1,64})$/.exec(key) ?? [];
  return kind && jobId ? { kind, jobId } : undefined;
}

export function writeDocument<T>(
  storage: KeyValueStorage,
  document: Pick<StorageDocument<T>, 'key' | 'decode'>,
  value: T,
): Promise<void> {
  return storage.set(document.key, JSON.stringify(createEnvelope(value)));
}
