import { createEdge } from '../../../test/factories';
import {
  getEdgeNames,
  launchStore,
  launchWithEdges,
  launchWithJobs,
} from '../../../test/testStore';
import { createIndexes } from '../arithmetic';

const TARGET = { jobId: 'job-1', edgeId: 'new-edge' };

function createNamedEdges(...names) {
  return names.map((name) => createEdge({ id: name, name }));
}

function createEdges(edgeCount) {
  return createIndexes(edgeCount).map(() => createEdge());
}

test('two quick changes are both kept', async () => {
  const { storage, store } = await launchWithEdges(createNamedEdges('A', 'B'));
  await Promise.all([store.copyEdge('A'), store.deleteEdge('B')]);
  expect(getEdgeNames(await launchStore(storage))).toEqual(['A', 'A copy']);
});

test('a failed write leaves memory as it was', async () => {
  const { storage, store } = await launchWithEdges(createNamedEdges('A'));
  storage.failNextWrite();
  await expect(store.deleteEdge('A')).rejects.toThrow('write failure');
  expect(getEdgeNames(store)).toEqual(['A']);
});

test('a write queued behind a failed one still runs', async () => {
  const { storage, store } = await launchWithEdges(createNamedEdges('A', 'B'));
  storage.failNextWrite();
  await Promise.allSettled([store.deleteEdge('A'), store.deleteEdge('B')]);
  expect(getEdgeNames(store)).toEqual(['A']);
});

test('saving twice gives one edge', async () => {
  const { store } = await launchWithEdges([]);
  await Promise.all([store.saveEdge(TARGET, createEdge()), store.saveEdge(TARGET, createEdge())]);
  expect(getEdgeNames(store)).toEqual(['Front']);
});

test('saving an edge keeps its index and its exclusion from the order', async () => {
  const { store } = await launchWithEdges([
    createEdge({ id: 'A', includeInOrder: false }),
    createEdge(),
  ]);
  await store.saveEdge({ ...TARGET, edgeId: 'A' }, createEdge({ name: 'Renamed' }));
  expect(store.data.getState().edges[0]).toMatchObject({ name: 'Renamed', includeInOrder: false });
});

test('a saved sample is the user’s own', async () => {
  const { store } = await launchWithEdges([createEdge({ id: 'A', isSample: true })]);
  await store.saveEdge({ ...TARGET, edgeId: 'A' }, createEdge());
  expect(store.data.getState().edges[0].isSample).toBe(false);
});

test('an edge of another job is refused', async () => {
  const { store } = await launchWithJobs([{}, {}]);
  await expect(store.saveEdge({ ...TARGET, jobId: 'job-2' }, createEdge())).rejects.toThrow(
    'another job',
  );
});

describe('limits', () => {
  test('the 201st edge of a job is refused', async () => {
    const { store } = await launchWithEdges(createEdges(200));
    await expect(store.saveEdge(TARGET, createEdge())).rejects.toThrow(
      'A job holds up to 200 edges.',
    );
  });

  test('the 20,001st edge in all is refused', async () => {
    const fullJob = { edges: createEdges(200) };
    const { store } = await launchWithJobs([{}, ...createIndexes(100).map(() => fullJob)]);
    await expect(store.saveEdge(TARGET, createEdge())).rejects.toThrow('up to 20,000 edges in all');
  });
});

describe('undo', () => {
  test('puts the edge back at its index and keeps later changes', async () => {
    const { store } = await launchWithEdges(createNamedEdges('A', 'B', 'C'));
    const record = await store.deleteEdge('B');
    await store.copyEdge('C');
    await store.undoChange(record);
    expect(getEdgeNames(store)).toEqual(['A', 'B', 'C', 'C copy']);
  });

  test('does not double an edge that was saved again meanwhile', async () => {
    const { store } = await launchWithEdges(createNamedEdges('A'));
    const record = await store.deleteEdge('A');
    await store.saveEdge({ ...TARGET, edgeId: 'A' }, createEdge({ name: 'Newer' }));
    await store.undoChange(record);
    expect(getEdgeNames(store)).toEqual(['Newer']);
  });

  test('goes to the job that the edge came from', async () => {
    const { store } = await launchWithJobs([{ edges: createNamedEdges('A') }, {}]);
    const record = await store.deleteEdge('A');
    await store.switchJob('job-2');
    await store.undoChange(record);
    expect(getEdgeNames(store)).toEqual([]);
    await store.switchJob('job-1');
    expect(getEdgeNames(store)).toEqual(['A']);
  });

  test('brings back the ticks that the delete pruned', async () => {
    const ticks = [{ itemKey: 'solder', quantity: 1 }];
    const { store } = await launchWithJobs([
      { edges: [createEdge(), createEdge({ id: 'A', finish: 'copper' })], ticks },
    ]);
    const record = await store.deleteEdge('A');
    expect(store.data.getState().ticks).toEqual([]);
    await store.undoChange(record);
    expect(store.data.getState().ticks).toEqual(ticks);
  });

  test('of a split restores the original edge', async () => {
    const edges = createNamedEdges('A', 'B');
    const { store } = await launchWithEdges(edges);
    await store.undoChange(await store.saveEdgeAsRuns({ ...TARGET, edgeId: 'A' }, edges[0], 3));
    expect(store.data.getState().edges).toEqual(edges);
  });
});
