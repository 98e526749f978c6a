import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createMemoryStorage } from '../../../test/memoryStorage';
import { launchStore, readAllData } from '../../../test/testStore';
import { createIndexes } from '../arithmetic';
import { parseBackup } from './backupFile';
import { migrateData, MIGRATIONS, SCHEMA_VERSION } from './migrations';

function readFixture(version, fileName) {
  return readFileSync(
    path.join(__dirname, `../../../test/fixtures/version${version}`, fileName),
    'utf8',
  );
}

test('every version after the first has a migration', () => {
  expect(MIGRATIONS).toHaveLength(SCHEMA_VERSION - 1);
});

test('migrations run in order from the stored version', () => {
  const migrations = ['2', '3', '4'].map((step) => (_kind, data) => data + step);
  expect(migrateData('edges', 'from 2: ', 2, migrations)).toBe('from 2: 34');
});

describe.each(createIndexes(SCHEMA_VERSION).map((index) => index + 1))('version %d', (version) => {
  function launchFixture() {
    const values = Object.entries(JSON.parse(readFixture(version, 'storedData.json')));
    return launchStore(
      createMemoryStorage(
        Object.fromEntries(values.map(([key, value]) => [key, JSON.stringify(value)])),
      ),
    );
  }

  test('stored data opens without damage, with its draft', async () => {
    const store = await launchFixture();
    await store.createBackupText();
    expect(store.data.getState().hasRecoveryNotice).toBe(false);
    expect(store.draft.state.getState().form.area).toBe('1,2');
  });

  test('stored data and its backup hold the same', async () => {
    expect(parseBackup(readFixture(version, 'backup.json'))).toMatchObject(
      await readAllData(await launchFixture()),
    );
  });

  test('the backup keeps every field of the latest version’s', () => {
    expect(parseBackup(readFixture(version, 'backup.json'))).toEqual(
      JSON.parse(readFixture(SCHEMA_VERSION, 'backup.json')).data,
    );
  });
});
