import { spawnSync } from 'node:child_process';
import path from 'node:path';

function findViolatedRules(filePath, source) {
  const eslintPath = path.join(
    path.dirname(require.resolve('eslint/package.json')),
    'bin/eslint.js',
  );
  const { stdout } = spawnSync(
    process.execPath,
    [eslintPath, '--format', 'json', '--stdin', '--stdin-filename', filePath],
    {
      cwd: path.resolve(__dirname, '..'),
      input: source,
      encoding: 'utf8',
    },
  );
  return JSON.parse(stdout)[0].messages.map((message) => message.ruleId);
}

test.each([
  ['a network call', 'src/modules/device/example.ts', "fetch('/');", 'no-restricted-globals'],
  [
    'a device package outside modules/device',
    'src/hooks/example.ts',
    "import 'expo-haptics';",
    'no-restricted-imports',
  ],
  [
    'an import against the layers',
    'src/models/example.ts',
    "import '../hooks/useTheme';",
    'import/no-restricted-paths',
  ],
  [
    'an import between features',
    'src/modules/order/example.ts',
    "import '../sizer/useSizerForm';",
    'import/no-restricted-paths',
  ],
])('lint forbids %s', (_title, filePath, source, expectedRule) => {
  expect(findViolatedRules(filePath, source)).toContain(expectedRule);
});
