import { execFileSync } from 'node:child_process';
import path from 'node:path';

function introspectConfig(appVariant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.resolve(__dirname, '..'),
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

function getPermissions({ android }, toolsNode) {
  return android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] === toolsNode)
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('the release configuration', () => {
  let config;
  beforeAll(() => {
    config = introspectConfig('production');
  });

  test('requests no Android permission', () => {
    expect(getPermissions(config, undefined)).toEqual([]);
  });

  test('removes the permissions that libraries would merge in', () => {
    expect(getPermissions(config, 'remove')).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has cloud backup off on Android', () => {
    expect(config.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the size of the Android database', () => {
    expect(config.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});

test('a development build keeps only INTERNET', () => {
  expect(getPermissions(introspectConfig('development'), undefined)).toEqual(['INTERNET']);
});
