const SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'sonner-native',
  'standard-navigation',
];

/** The whole app and the device adapters, compiled as for the phone. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.tsx', '<rootDir>/src/modules/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The sources, as Metro uses them: the CommonJS builds break their worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/jestUtils',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupAppTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'models',
      testMatch: ['<rootDir>/src/{models,constants}/**/*.test.ts', '<rootDir>/test/*.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { caller: { platform: 'ios' } }] },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ].map((project) => ({
    ...project,
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  })),
};
