import { createEdge } from '../../../test/factories';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createStoredData, formatStoredValue } from '../../../test/storedData';
import { getEdgeNames, getJobNames, launchStore } from '../../../test/testStore';
import { ReadError } from './documentReader';
import { NewerVersionError } from './migrations';

const SAMPLE_NAMES = ['Front', 'Rear', 'Garage', 'Porch'];

/** Two jobs of one edge each, with `changes` laid over their entries; null removes one. */
function createStorage(changes = {}) {
  const storedJobs = [
    { edges: [createEdge({ name: 'First' })] },
    { job: { name: 'Barn' }, edges: [createEdge({ name: 'Second' })] },
  ];
  const entries = Object.entries({ ...createStoredData(storedJobs), ...changes });
  return createMemoryStorage(Object.fromEntries(entries.filter(([, text]) => text !== null)));
}

function getRecoveredTexts(storage) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('recovery:'))
    .map(([, text]) => text);
}

describe('the sample house', () => {
  test('is there on first launch, in "My house"', async () => {
    const store = await launchStore(createMemoryStorage());
    expect([getJobNames(store), getEdgeNames(store)]).toEqual([['My house'], SAMPLE_NAMES]);
  });

  test('does not return once it is removed', async () => {
    const storage = createMemoryStorage();
    await (await launchStore(storage)).removeSampleEdges();
    expect(getEdgeNames(await launchStore(storage))).toEqual([]);
  });

  test.each([
    ['damaged', '{"schema'],
    ['missing', null],
  ])('never joins stored edges when settings are %s', async (_title, settings) => {
    expect(getEdgeNames(await launchStore(createStorage({ settings })))).toEqual(['First']);
  });

  test('does not return after "Delete all data" and a damaged settings value', async () => {
    const storage = createMemoryStorage();
    await (await launchStore(storage)).deleteAllData();
    await launchStore(storage);
    storage.entries.set('settings', 'not json');
    expect(getEdgeNames(await launchStore(storage))).toEqual([]);
  });
});

test('a launch reads the edges of the active job only', async () => {
  const storage = createStorage();
  await launchStore(storage);
  expect(storage.readKeys.filter((key) => key.startsWith('edges:'))).toEqual(['edges:job-1']);
});

test('an ordinary launch writes nothing', async () => {
  const storage = createStorage();
  await launchStore(storage);
  expect(storage.writtenKeys).toEqual([]);
});

test('a read that throws fails the launch and writes nothing', async () => {
  const storage = createMemoryStorage();
  storage.isReadFailing = true;
  await expect(launchStore(storage)).rejects.toThrow(ReadError);
  expect(storage.writtenKeys).toEqual([]);
});

test.each(['settings', 'jobs', 'edgeDraft', 'unitPrices', 'edges:job-1', 'customLines:job-1'])(
  'a newer version of %s fails the launch and writes nothing, not even a repair',
  async (key) => {
    const storage = createStorage({
      'ticks:job-1': 'damaged',
      [key]: '{"schemaVersion":2,"other":[]}',
    });
    await expect(launchStore(storage)).rejects.toThrow(NewerVersionError);
    expect(storage.writtenKeys).toEqual([]);
  },
);

describe('a list with an invalid record', () => {
  const corruptText = formatStoredValue([
    createEdge({ name: 'Valid' }),
    createEdge({ lengthFt: -1 }),
    null,
  ]);

  test('keeps its valid records', async () => {
    expect(getEdgeNames(await launchStore(createStorage({ 'edges:job-1': corruptText })))).toEqual([
      'Valid',
    ]);
  });

  test('has its raw text copied to a recovery key', async () => {
    const storage = createStorage({ 'edges:job-1': corruptText });
    await launchStore(storage);
    expect(getRecoveredTexts(storage)).toEqual([corruptText]);
  });

  test('is not overwritten when that copy fails', async () => {
    const storage = createStorage({ 'edges:job-1': corruptText });
    storage.failNextWrite();
    await expect(launchStore(storage)).rejects.toThrow('write failure');
    expect(storage.entries.get('edges:job-1')).toBe(corruptText);
  });

  test('is reported once', async () => {
    const storage = createStorage({ 'edges:job-1': corruptText });
    expect((await launchStore(storage)).data.getState().hasRecoveryNotice).toBe(true);
    expect((await launchStore(storage)).data.getState().hasRecoveryNotice).toBe(false);
  });

  test('in another job is repaired when that job is opened', async () => {
    const storage = createStorage({ 'edges:job-2': corruptText });
    const store = await launchStore(storage);
    await store.switchJob('job-2');
    expect([getEdgeNames(store), getRecoveredTexts(storage)]).toEqual([['Valid'], [corruptText]]);
  });
});

test.each([
  ['missing', null],
  ['not JSON', '{"sch'],
  ['of another shape', '[]'],
  ['null', 'null'],
])('a jobs value that is %s is rebuilt from the edges keys', async (_title, jobs) => {
  const store = await launchStore(createStorage({ jobs }));
  expect([getJobNames(store), getEdgeNames(store)]).toEqual([
    ['Recovered job 1', 'Recovered job 2'],
    ['First'],
  ]);
});

test('one invalid job is recovered beside the valid ones', async () => {
  const storage = createStorage();
  storage.entries.set('jobs', storage.entries.get('jobs').replace('"Barn"', '7'));
  expect(getJobNames(await launchStore(storage))).toEqual(['My house', 'Recovered job 1']);
});
