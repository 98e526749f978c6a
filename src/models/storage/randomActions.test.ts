import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createEdge } from '../../../test/factories';
import { flushWrites, launchStore, launchWithJobs } from '../../../test/testStore';
import { parseBackup } from './backupFile';

/**
 * The model holds, for each job, a list of `{ id, name }` and whether its sealant line is ticked.
 * An action returns the store call to make and the change to apply to the model if that succeeds.
 */
const ACTIONS = {
  saveNewEdge({ store, model, job }) {
    const id = `saved-${model.nextId++}`;
    return [
      () => store.saveEdge({ jobId: job.id, edgeId: id }, createEdge({ name: id })),
      () => job.edges.push({ id, name: id }),
    ];
  },
  renameEdge({ store, model, job, edge }) {
    const name = `renamed-${model.nextId++}`;
    return (
      edge && [
        () => store.saveEdge({ jobId: job.id, edgeId: edge.id }, createEdge({ name })),
        () => (edge.name = name),
      ]
    );
  },
  copyEdge({ store, job, edge, index }) {
    const addCopy = ({ addedIds }) =>
      job.edges.splice(index + 1, 0, {
        id: addedIds[0],
        name: `${edge.name.slice(0, 25).trimEnd()} copy`,
      });
    return edge && [() => store.copyEdge(edge.id), addCopy];
  },
  deleteEdge({ store, model, job, edge, index }) {
    const removeEdge = (record) => {
      job.edges.splice(index, 1);
      const isTickPruned = job.isTicked && job.edges.length === 0;
      if (isTickPruned) job.isTicked = false;
      model.deletions.push({ record, job, edge, index, isTickPruned });
    };
    return edge && [() => store.deleteEdge(edge.id), removeEdge];
  },
  undoDelete({ store, model }) {
    const deletion = model.deletions.at(-1);
    const restoreEdge = () => {
      const { job, edge, index, isTickPruned } = model.deletions.pop();
      job.edges.splice(index, 0, edge);
      job.isTicked ||= isTickPruned;
    };
    return deletion && [() => store.undoChange(deletion.record), restoreEdge];
  },
  toggleTick({ store, job, edge }) {
    return edge && [() => store.toggleTick('sealant', 1), () => (job.isTicked = !job.isTicked)];
  },
  switchJob({ store, model, choice }) {
    const { id } = model.jobs[choice % model.jobs.length];
    return [() => store.switchJob(id), () => (model.activeJobId = id)];
  },
  restoreBackup({ store, model, backup }) {
    const addJob = () => {
      if (model.jobs.some((job) => job.id === 'restored')) return;
      model.jobs.push({ id: 'restored', edges: [{ id: 'old', name: 'old' }], isTicked: false });
    };
    return [() => store.restoreBackup(backup), addJob];
  },
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  choice: fc.nat(20),
  event: fc.constantFrom('none', 'none', 'none', 'failedWrite', 'relaunch'),
});

function describeContents({ edges, ticks }) {
  return { edges: edges.map(({ id, name }) => ({ id, name })), isTicked: ticks.length > 0 };
}

async function expectAgreement(store, model) {
  const data = store.data.getState();
  const storedJobs = parseBackup(await store.createBackupText()).jobs;
  expect(storedJobs.map((stored) => ({ id: stored.job.id, ...describeContents(stored) }))).toEqual(
    model.jobs,
  );
  expect({ id: data.activeJobId, ...describeContents(data) }).toEqual(
    model.jobs.find((job) => job.id === model.activeJobId),
  );
}

test('the store agrees with a simple model after any actions, failed writes and relaunches', async () => {
  const source = await launchWithJobs([
    { job: { id: 'restored' }, edges: [createEdge({ id: 'old', name: 'old' })] },
  ]);
  const backup = parseBackup(await source.store.createBackupText());

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 60 }), async (steps) => {
      let { storage, store } = await launchWithJobs([{}, {}]);
      const jobs = ['job-1', 'job-2'].map((id) => ({ id, edges: [], isTicked: false }));
      const model = { jobs, activeJobId: 'job-1', deletions: [], nextId: 1 };

      for (const { actionName, choice, event } of steps) {
        const job = model.jobs.find(({ id }) => id === model.activeJobId);
        const index = choice % job.edges.length;
        const [callStore, changeModel] =
          ACTIONS[actionName]({
            store,
            model,
            backup,
            job,
            choice,
            index,
            edge: job.edges[index],
          }) ?? [];
        if (event === 'failedWrite') storage.failNextWrite();
        await callStore?.().then(changeModel, () => expect(event).toBe('failedWrite'));
        await flushWrites();
        storage.stopFailing();
        if (event === 'relaunch') store = await launchStore(storage);
        await expectAgreement(store, model);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});
