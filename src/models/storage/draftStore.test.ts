import { createEdge } from '../../../test/factories';
import { flushWrites, launchStore, launchWithEdges, launchWithJobs } from '../../../test/testStore';

function getForm(store) {
  return store.draft.state.getState().form;
}

test('a half-typed form is there on the next launch', async () => {
  const { storage, store } = await launchWithEdges([]);
  store.draft.updateForm({ area: '1,2' });
  await flushWrites();
  expect(getForm(await launchStore(storage)).area).toBe('1,2');
});

test('a discarded draft is removed from storage', async () => {
  const { storage, store } = await launchWithEdges([]);
  store.draft.updateForm({ area: '12' });
  await flushWrites();
  store.draft.discardChanges();
  await flushWrites();
  expect(storage.entries.has('edgeDraft')).toBe(false);
});

test('a burst of typing is stored in one write', async () => {
  const { storage, store } = await launchWithEdges([]);
  ['6', '65', '650'].forEach((area) => store.draft.updateForm({ area }));
  await flushWrites();
  expect(storage.writtenKeys).toEqual(['edgeDraft']);
});

test('a stored draft of another job is not opened', async () => {
  const { storage, store } = await launchWithJobs([{}, {}]);
  store.draft.updateForm({ area: '12' });
  await flushWrites();
  storage.entries.set('edgeDraft', storage.entries.get('edgeDraft').replace('job-1', 'job-2'));
  expect(getForm(await launchStore(storage)).area).toBe('');
});

test('switching jobs closes the open edge', async () => {
  const edge = createEdge();
  const { store } = await launchWithJobs([{ edges: [edge] }, {}]);
  store.draft.openEdge(edge);
  await store.switchJob('job-2');
  expect(store.draft.state.getState()).toMatchObject({
    jobId: 'job-2',
    isNew: true,
    form: { name: '' },
  });
});

test('a blank form takes rain and snow from the settings while the job has only samples', async () => {
  const { store } = await launchWithEdges([createEdge({ isSample: true, rainInHr: 2 })]);
  await store.updateSettings({ defaultRainInHr: 7, defaultSnowIce: true });
  expect(getForm(store).choices).toMatchObject({ rainInHr: 7, snowIce: true });
});

test('a blank form takes the shared choices of the edge saved last', async () => {
  const shared = {
    pitchBand: 'low',
    rainInHr: 8,
    snowIce: true,
    finish: 'copper',
    roofCover: 'slate',
    gutterChoice: 'hr6',
  };
  const lastEdge = createEdge({
    ...shared,
    eaveHeightFt: 18,
    downspoutCountChoice: 3,
    updatedAt: '2027-02-01T00:00:00.000Z',
  });
  const { store } = await launchWithEdges([lastEdge, createEdge()]);
  expect(getForm(store)).toMatchObject({
    eaveHeight: { feet: '18' },
    choices: { ...shared, downspoutCountChoice: 'auto' },
  });
});

test('a blank form of a flow-based job starts from its storm rate', async () => {
  const { store } = await launchWithEdges([]);
  await store.changeSizingMethod({
    sizingMethod: 'flowBased',
    stormRainInHr: 7.5,
    appliesToEdges: true,
  });
  expect(getForm(store).choices.rainInHr).toBe(7.5);
});

test('an open edge without changes follows a change made elsewhere', async () => {
  const edge = createEdge();
  const { store } = await launchWithEdges([edge]);
  store.draft.openEdge(edge);
  await store.applyGutterSizeFix({ gutter: 'k6', edgeIds: [edge.id] });
  expect(getForm(store).choices.gutterChoice).toBe('k6');
});
