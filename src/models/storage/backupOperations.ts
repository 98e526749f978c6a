import { dequal } from 'dequal/lite';
import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '../../constants/defaults';
import { MAX_JOB_NAME_LENGTH } from '../../constants/limits';
import { buildJob, jobSchema, type Job } from '../job';
import type { UnitPrice } from '../materials/orderLines';
import { appendNameSuffix } from '../names';
import { assertTotalLimits, getCountedJobs, type AppData, type StoreContext } from './appData';
import { formatBackup, type Backup, type BackupJob } from './backupFile';
import type { JobEntry } from './documents';
import { parseJson } from './envelope';
import {
  commitJobIndex,
  loadJobContents,
  readJobContents,
  readWithRepairs,
  runWithKeyCleanup,
  writeNewJobContents,
} from './jobContents';
import { setUnitPrices } from './priceOperations';
import { updateSettings } from './settingsOperations';

/** A job is added when `new`, added beside its current version when `different`, or else skipped. */
export type RestoreStatus = 'new' | 'different' | 'present';

export interface RestorePlan {
  jobs: (BackupJob & { status: RestoreStatus })[];
  /** The prices of the backup that have no price on this phone. */
  newPrices: UnitPrice[];
  /** The backup's settings replace the current ones only while those are the defaults. */
  hasNewSettings: boolean;
}

/** The job without the fields of its index entry, and without keys that hold undefined. */
function extractJob(entry: JobEntry): Job {
  return v.parse(jobSchema, parseJson(JSON.stringify(entry)));
}

function getRestoreKey(backup: Backup, job: Job): string {
  return `${backup.createdAt}/${job.id}`;
}

export async function createBackupText(context: StoreContext): Promise<string> {
  const { settings, unitPrices, activeJobId, jobs: entries } = context.getData();
  const jobs = await readWithRepairs(context, (reader) =>
    Promise.all(
      entries.map(async (entry) => ({
        job: extractJob(entry),
        ...(await readJobContents(reader, entry.id)),
      })),
    ),
  );
  return formatBackup({
    createdAt: context.getTimestamp(),
    settings,
    unitPrices,
    activeJobId,
    jobs,
  });
}

async function isSameJob(context: StoreContext, entry: JobEntry, backupJob: BackupJob) {
  const { edges, customLines } = await loadJobContents(context, entry.id);
  return dequal(
    [extractJob(entry), edges, customLines],
    [backupJob.job, backupJob.edges, backupJob.customLines],
  );
}

/** The jobs that stay. The blank job that "Delete all data" leaves gives way to restored ones. */
function getKeptJobs(data: AppData, backup: Backup): JobEntry[] {
  const [job, ...otherJobs] = data.jobs;
  const isBlank =
    job !== undefined &&
    otherJobs.length + data.edges.length + data.customLines.length === 0 &&
    dequal(extractJob(job), buildJob(job.id, job.createdAt)) &&
    job.restoreKey === undefined &&
    !backup.jobs.some((backupJob) => backupJob.job.id === job.id);
  return isBlank ? [] : getCountedJobs(data);
}

/** What restoring `backup` would add. Throws when that would pass a limit. */
export async function planRestore(context: StoreContext, backup: Backup): Promise<RestorePlan> {
  const data = context.getData();
  const entriesById = new Map(data.jobs.map((entry) => [entry.id, entry]));
  const restoreKeys = new Set(data.jobs.map((entry) => entry.restoreKey));

  async function getStatus(backupJob: BackupJob): Promise<RestoreStatus> {
    if (restoreKeys.has(getRestoreKey(backup, backupJob.job))) return 'present';
    const entry = entriesById.get(backupJob.job.id);
    if (!entry) return 'new';
    return (await isSameJob(context, entry, backupJob)) ? 'present' : 'different';
  }

  const jobs: RestorePlan['jobs'] = [];
  for (const backupJob of backup.jobs)
    jobs.push({ ...backupJob, status: await getStatus(backupJob) });
  assertTotalLimits([
    ...getKeptJobs(data, backup),
    ...jobs
      .filter(({ status }) => status !== 'present')
      .map(({ job, edges }) => ({ ...job, edgeCount: edges.length })),
  ]);

  const priceKeys = new Set(data.unitPrices.map((price) => price.priceKey));
  return {
    jobs,
    newPrices: backup.unitPrices.filter((price) => !priceKeys.has(price.priceKey)),
    hasNewSettings:
      dequal(data.settings, DEFAULT_SETTINGS) && !dequal(backup.settings, DEFAULT_SETTINGS),
  };
}

async function addJobs(context: StoreContext, backup: Backup, plan: RestorePlan): Promise<void> {
  const additions = plan.jobs
    .filter(({ status }) => status !== 'present')
    .map(({ job, status, ...contents }) => {
      const entry = {
        ...job,
        edgeCount: contents.edges.length,
        restoreKey: getRestoreKey(backup, job),
      };
      const name = appendNameSuffix(job.name, '(restored)', MAX_JOB_NAME_LENGTH);
      return {
        entry: status === 'new' ? entry : { ...entry, id: context.createId(), name },
        contents,
      };
    });
  const [firstAddition] = additions;
  if (!firstAddition) return;

  for (const { entry, contents } of additions) {
    await writeNewJobContents(context.storage, entry.id, contents);
  }
  const data = context.getData();
  const keptJobs = getKeptJobs(data, backup);
  const jobs = [...keptJobs, ...additions.map(({ entry }) => entry)];
  if (keptJobs.length > 0) return commitJobIndex(context, { activeJobId: data.activeJobId, jobs });

  const active = additions.find(({ entry }) => entry.id === backup.activeJobId) ?? firstAddition;
  return commitJobIndex(context, { activeJobId: active.entry.id, jobs }, active.contents);
}

/** Adds what the phone lacks and overwrites nothing, so an interrupted restore can be repeated. */
export async function restoreBackup(context: StoreContext, backup: Backup): Promise<void> {
  const plan = await planRestore(context, backup);
  await runWithKeyCleanup(context, () => addJobs(context, backup, plan));
  if (plan.newPrices.length > 0) {
    await setUnitPrices(
      context,
      new Map(plan.newPrices.map((price) => [price.priceKey, price.cents])),
    );
  }
  if (plan.hasNewSettings) await updateSettings(context, backup.settings);
}
