import { createEdge } from '../../../test/factories';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createStoredData } from '../../../test/storedData';
import { launchStore, launchWithJobs, readAllData } from '../../../test/testStore';
import { parseBackup } from './backupFile';

const TICKS = [{ itemKey: 'sealant', quantity: 1 }];
const CUSTOM_LINES = [
  { id: 'labor', name: 'Labor', quantity: 1, unit: 'hr', unitPriceCents: null },
];

function createStoredJob(name) {
  return {
    job: { id: name, name },
    edges: [createEdge({ name: `${name}-edge` })],
    ticks: TICKS,
    customLines: CUSTOM_LINES,
  };
}

const TWO_JOBS = createStoredData([createStoredJob('house'), createStoredJob('barn')]);

async function restoreTwoJobs(storage) {
  const source = await launchWithJobs([createStoredJob('shed'), createStoredJob('cabin')]);
  await (
    await launchStore(storage)
  ).restoreBackup(parseBackup(await source.store.createBackupText()));
}

async function deleteAllData(storage) {
  await (await launchStore(storage)).deleteAllData();
  await launchStore(storage);
}

const OPERATIONS = [
  ['first launch', {}, launchStore],
  ['rebuilding a damaged job list', { ...TWO_JOBS, jobs: 'damaged' }, launchStore],
  [
    'creating a job',
    TWO_JOBS,
    async (storage) =>
      (await launchStore(storage)).saveJob('new', { name: 'New', address: '', note: '' }),
  ],
  [
    'duplicating a job',
    TWO_JOBS,
    async (storage) => (await launchStore(storage)).duplicateJob('barn'),
  ],
  [
    'deleting the active job',
    TWO_JOBS,
    async (storage) => (await launchStore(storage)).deleteJob('house'),
  ],
  [
    'deleting the last job',
    createStoredData([createStoredJob('house')]),
    async (storage) => (await launchStore(storage)).deleteJob('house'),
  ],
  ['restoring', TWO_JOBS, restoreTwoJobs],
  ['deleting all data', TWO_JOBS, deleteAllData],
];

/** The data after a relaunch, without the ids and times that differ between runs. */
async function summarizeAfterRelaunch(storage) {
  storage.stopFailing();
  const { jobs } = await readAllData(await launchStore(storage));
  return jobs.map(({ job, edges, ticks, customLines }) => [
    job.name,
    edges.map((edge) => edge.name),
    ticks,
    customLines,
  ]);
}

describe.each(OPERATIONS)('%s', (_title, entries, runOperation) => {
  test.each([
    ['one write fails', 1],
    ['the app is killed', Infinity],
  ])(
    'happens wholly or not at all when %s, at each write in turn',
    async (_fault, failureCount) => {
      const completeStorage = createMemoryStorage(entries);
      await runOperation(completeStorage);
      const writeCount = completeStorage.writtenKeys.length;
      const allowedOutcomes = [
        await summarizeAfterRelaunch(createMemoryStorage(entries)),
        await summarizeAfterRelaunch(completeStorage),
      ];
      expect(writeCount).toBeGreaterThan(1);

      for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
        const storage = createMemoryStorage(entries);
        storage.failWritesAfter(writeIndex, failureCount);
        await runOperation(storage).catch((error) =>
          expect(error.message).toMatch('Simulated write failure'),
        );
        expect(allowedOutcomes).toContainEqual(await summarizeAfterRelaunch(storage));
      }
    },
  );
});
