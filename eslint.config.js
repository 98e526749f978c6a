const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A layer may import only the layers after it. */
const LAYERS = ['modules', 'components', 'hooks', 'models', 'constants'];
const FEATURE_MODULES = readdirSync(path.join(__dirname, 'src/modules')).filter(
  (name) => name !== 'app',
);
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  })),
  ...FEATURE_MODULES.map((name) => ({
    target: `./src/modules/${name}`,
    from: './src/modules',
    except: [`./${name}`],
  })),
  { target: './src', from: ['./dev', './test'] },
  { target: './src/components', from: ['./src/models/storage', './src/hooks/store'] },
];

const devicePackages = {
  regex:
    '^(@react-native-async-storage/|expo-(clipboard|crypto|document-picker|file-system|haptics|print|sharing|splash-screen)($|/))',
  message: 'Device packages belong in src/modules/device; use the injected services.',
};
const networkPackages = {
  regex: '^(expo/fetch|expo-network|expo-updates|expo-web-browser|axios|(node:)?(https?|net))$',
  message: 'The app makes no network calls.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  message: 'Import from lucide-react-native/icons/<name>; the barrel adds 2.7 MB.',
};
const uiPackages = {
  regex: '^(react|expo|@react|@expo|@gorhom|@shopify|lucide|sonner)',
  message: 'Models and constants are plain TypeScript.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expoConfig,
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: networkPackages.message })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: networkPackages.message,
        })),
      ],
      ...restrictImports(devicePackages, networkPackages, iconBarrel),
    },
  },
  {
    files: ['src/modules/device/**'],
    rules: restrictImports(networkPackages),
  },
  {
    files: ['src/{models,constants}/**'],
    rules: restrictImports(uiPackages, networkPackages),
  },
]);
