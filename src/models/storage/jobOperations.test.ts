import { createEdge } from '../../../test/factories';
import { getEdgeNames, getJobNames, launchStore, launchWithJobs } from '../../../test/testStore';
import { createIndexes } from '../arithmetic';

const DETAILS = { name: 'Barn', address: '', note: '' };
const TICKS = [{ itemKey: 'sealant', quantity: 1 }];

test('a new job is empty and active', async () => {
  const { store } = await launchWithJobs([{ edges: [createEdge()] }]);
  await store.saveJob('new-job', DETAILS);
  expect(store.data.getState()).toMatchObject({ activeJobId: 'new-job', edges: [] });
});

test('the 1,001st job is refused', async () => {
  const { store } = await launchWithJobs(createIndexes(1000).map(() => ({})));
  await expect(store.saveJob('new-job', DETAILS)).rejects.toThrow('up to 1,000 jobs');
});

test('a duplicate has the edges and method of its original, and no ticks', async () => {
  const edges = [createEdge()];
  const { store } = await launchWithJobs([
    { job: { sizingMethod: 'flowBased' }, edges, ticks: TICKS },
  ]);
  await store.duplicateJob('job-1');
  expect(store.data.getState()).toMatchObject({
    edges,
    ticks: [],
    jobs: [{ name: 'My house copy', sizingMethod: 'flowBased' }, { id: 'job-1' }],
  });
});

test('deleting a job removes its keys', async () => {
  const { storage, store } = await launchWithJobs([{}, { edges: [createEdge()], ticks: TICKS }]);
  await store.deleteJob('job-2');
  expect([...storage.entries.keys()].filter((key) => key.endsWith('job-2'))).toEqual([]);
});

test('deleting the active job opens another', async () => {
  const { store } = await launchWithJobs([{}, { edges: [createEdge({ name: 'Other' })] }]);
  await store.deleteJob('job-1');
  expect(getEdgeNames(store)).toEqual(['Other']);
});

test('deleting the last job leaves a blank one', async () => {
  const { store } = await launchWithJobs([{ job: { name: 'Barn' }, edges: [createEdge()] }]);
  await store.deleteJob('job-1');
  expect([getJobNames(store), getEdgeNames(store)]).toEqual([['My house'], []]);
});

test('a job saved by a newer version is not opened or overwritten', async () => {
  const { storage, store } = await launchWithJobs([{}, {}]);
  storage.entries.set('edges:job-2', '{"schemaVersion":2}');
  await expect(store.switchJob('job-2')).rejects.toThrow('Update the app');
  expect(storage.writtenKeys).toEqual([]);
});

test('"Delete all data" leaves no draft, recovery key or price', async () => {
  const { storage, store } = await launchWithJobs([{ edges: [createEdge()] }]);
  store.draft.updateForm({ area: '12' });
  storage.entries.set('recovery:jobs:1', 'damaged');
  await store.deleteAllData();
  const { activeJobId } = (await launchStore(storage)).data.getState();
  expect([...storage.entries.keys()].filter((key) => !key.endsWith(activeJobId)).sort()).toEqual([
    'jobs',
    'settings',
  ]);
});

test('a store writes nothing after "Delete all data"', async () => {
  const { store } = await launchWithJobs([{}]);
  await store.deleteAllData();
  await expect(store.addSampleEdges()).rejects.toThrow('closed queue');
});
