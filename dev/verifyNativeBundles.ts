import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist/native');
const HERMES_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE =
  /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$|node_modules\/react-native-web\//;

function readJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = fileMetadata[platform].bundle;
  const bundle = readFileSync(path.join(EXPORT_DIRECTORY, bundlePath));
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

  assert.equal(
    bundle.subarray(0, 8).toString('hex'),
    HERMES_MAGIC,
    `${bundlePath} is not Hermes bytecode.`,
  );
  assert.ok(
    sources.includes('/src/modules/app/App.tsx'),
    `${bundlePath}.map does not list App.tsx.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode, no development code`,
  );
}
