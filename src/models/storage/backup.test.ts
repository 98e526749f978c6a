import * as fc from 'fast-check';

import { edgeArbitrary, PROPERTY_OPTIONS, sizingMethodArbitrary } from '../../../test/arbitraries';
import { createEdge, createJob } from '../../../test/factories';
import { getJobNames, launchStore, launchWithJobs, readAllData } from '../../../test/testStore';
import * as limits from '../../constants/limits';
import { createIndexes } from '../arithmetic';
import { formatBackup, parseBackup, readBackupFile } from './backupFile';

const BARN = { job: { id: 'barn', name: 'Barn 🏠' }, edges: [createEdge()] };

async function createBackupText(storedJobs = [BARN]) {
  return (await launchWithJobs(storedJobs)).store.createBackupText();
}

function reverseKeys(_key, value) {
  const isRecord = value && typeof value === 'object' && !Array.isArray(value);
  return isRecord ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('backup, delete all data, restore gives the same data', async () => {
  const nameArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 6 });
  const customLineArbitrary = fc.record({
    id: fc.uuid(),
    name: nameArbitrary,
    quantity: fc.integer({ min: 1, max: 99 }),
    unit: nameArbitrary,
    unitPriceCents: fc.option(fc.nat(9999)),
  });
  const jobArbitrary = fc.record({
    job: fc.record({ name: nameArbitrary, note: fc.string(), sizingMethod: sizingMethodArbitrary }),
    edges: fc.array(edgeArbitrary, { maxLength: 4 }),
    ticks: fc.subarray([
      { itemKey: 'sealant', quantity: 1 },
      { itemKey: 'splashBlock', quantity: 3 },
    ]),
    customLines: fc.uniqueArray(customLineArbitrary, { maxLength: 2, selector: (line) => line.id }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(jobArbitrary, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 20 }),
      async (storedJobs, rainInHr) => {
        const { storage, store } = await launchWithJobs(storedJobs);
        await store.switchJob(`job-${storedJobs.length}`);
        await store.updateSettings({ defaultRainInHr: rainInHr });
        await store.setUnitPrices(new Map([['sealant', rainInHr]]));
        const [expectedData, text] = [await readAllData(store), await store.createBackupText()];
        await store.deleteAllData();
        await (await launchStore(storage)).restoreBackup(parseBackup(text));
        expect(await readAllData(await launchStore(storage))).toEqual(expectedData);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['CRLF', (text) => `${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`],
  ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['another key order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
])('a backup saved again with %s reads the same', async (_title, rewrite) => {
  const text = await createBackupText();
  expect(parseBackup(rewrite(text))).toEqual(parseBackup(text));
});

test.each([
  ['empty', () => ' ', 'This file is empty.'],
  ['truncated', (text) => text.slice(0, -20), 'cut short'],
  ['not JSON', () => 'name,length\nFront,42', 'isn’t an Eaveline backup'],
  ['other JSON', () => '{"schemaVersion":1,"data":{}}', 'isn’t an Eaveline backup'],
  [
    'from a newer version',
    (text) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
    'newer version',
  ],
  [
    'holding an invalid edge',
    (text) => text.replace('"lengthFt":30', '"lengthFt":900'),
    'edge 1 of job 1 isn’t valid',
  ],
  ['holding an unsafe job id', (text) => text.replaceAll('"barn"', '"../barn"'), 'damaged'],
])('a file that is %s is refused with its cause', async (_title, rewrite, expectedMessage) => {
  const text = rewrite(await createBackupText());
  expect(() => parseBackup(text)).toThrow(expectedMessage);
});

test('an oversized file is refused without being read', async () => {
  const readText = jest.fn();
  await expect(
    readBackupFile({ sizeBytes: limits.MAX_BACKUP_BYTES + 1, readText }),
  ).rejects.toThrow('at most 50 MB');
  expect(readText).not.toHaveBeenCalled();
});

describe('restoring', () => {
  test('adds jobs beside the current ones', async () => {
    const { store } = await launchWithJobs([{ edges: [createEdge()] }]);
    await store.restoreBackup(parseBackup(await createBackupText()));
    expect(getJobNames(store)).toEqual(['My house', 'Barn 🏠']);
  });

  test('skips a job that is already here unchanged', async () => {
    const { store } = await launchWithJobs([BARN]);
    await store.restoreBackup(parseBackup(await createBackupText()));
    expect(getJobNames(store)).toEqual(['Barn 🏠']);
  });

  test('adds a job that has changed since as a copy', async () => {
    const { store } = await launchWithJobs([{ ...BARN, edges: [] }]);
    await store.restoreBackup(parseBackup(await createBackupText()));
    expect(getJobNames(store)).toEqual(['Barn 🏠', 'Barn 🏠 (restored)']);
  });

  test.each([
    ['new', { edges: [createEdge()] }],
    ['changed', { ...BARN, edges: [] }],
  ])('the same file twice doubles no %s job', async (_title, storedJob) => {
    const { store } = await launchWithJobs([storedJob]);
    const backup = parseBackup(await createBackupText());
    await store.restoreBackup(backup);
    await store.restoreBackup(backup);
    expect(getJobNames(store)).toHaveLength(2);
  });

  test('keeps a current price and adds a missing one', async () => {
    const { store } = await launchWithJobs([BARN]);
    await store.setUnitPrices(new Map([['sealant', 700]]));
    const unitPrices = [
      { priceKey: 'sealant', cents: 1 },
      { priceKey: 'solder', cents: 2 },
    ];
    await store.restoreBackup({ ...parseBackup(await createBackupText()), unitPrices });
    expect(store.data.getState().unitPrices).toEqual([
      { priceKey: 'sealant', cents: 700 },
      { priceKey: 'solder', cents: 2 },
    ]);
  });

  test('past the job limit is refused and writes nothing', async () => {
    const { storage, store } = await launchWithJobs(createIndexes(1000).map(() => ({})));
    await expect(store.restoreBackup(parseBackup(await createBackupText()))).rejects.toThrow(
      'up to 1,000 jobs',
    );
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('at every limit, with the longest values', () => {
  const createText = (length) => '語'.repeat(length);
  const measureBytes = (value) => Buffer.byteLength(JSON.stringify(value)) + 1;
  const [id, lengthFt] = ['0'.repeat(36), 10 + 1 / 12];
  const job = createJob({
    id,
    name: createText(limits.MAX_JOB_NAME_LENGTH),
    address: createText(limits.MAX_JOB_ADDRESS_LENGTH),
    note: createText(limits.MAX_JOB_NOTE_LENGTH),
    stormRainInHr: 17.5,
  });
  const edge = createEdge({
    id,
    name: createText(limits.MAX_EDGE_NAME_LENGTH),
    lengthFt,
    eaveHeightFt: lengthFt,
    gutterChoice: 'autoHalfRound',
    leftEnd: 'outsideCorner',
    rightEnd: 'outsideCorner',
    outletPositionsFt: createIndexes(limits.DOWNSPOUT_COUNT_RANGE.max).map(() => lengthFt),
    roofSections: createIndexes(limits.MAX_ROOF_SECTIONS).map(() => ({
      shape: 'upperRoof',
      areaSqFt: 1000,
      sourceEdgeName: createText(limits.MAX_EDGE_NAME_LENGTH),
    })),
  });

  test('no stored value passes the 2 MB that Android can read', () => {
    const jobEntry = { ...job, edgeCount: 200, restoreKey: `${job.createdAt}/${id}` };
    expect(limits.MAX_JOBS * measureBytes(jobEntry)).toBeLessThan(2_000_000);
    expect(limits.MAX_EDGES_PER_JOB * measureBytes(edge)).toBeLessThan(2_000_000);
  });

  test('the jobs, edges and own lines fit in a backup', () => {
    const customLine = {
      id,
      name: createText(limits.MAX_CUSTOM_LINE_NAME_LENGTH),
      quantity: 99_998.99,
      unit: createText(limits.MAX_CUSTOM_LINE_UNIT_LENGTH),
      unitPriceCents: 9_999_999,
    };
    const jobBytes = measureBytes(job) + limits.MAX_CUSTOM_LINES_PER_JOB * measureBytes(customLine);
    expect(limits.MAX_JOBS * jobBytes + limits.MAX_TOTAL_EDGES * measureBytes(edge)).toBeLessThan(
      limits.MAX_BACKUP_BYTES,
    );
  });
});

test('a backup that would be too large to restore is not written', () => {
  const backup = { jobs: [{ job: createJob({ note: 'a'.repeat(limits.MAX_BACKUP_BYTES) }) }] };
  expect(() => void formatBackup(backup)).toThrow('too large');
});
