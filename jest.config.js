const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@tanstack',
  'lucide-react-native',
  'tinybase',
  '@exodus/bytes',
  'uuid',
];

// A global lookup in Jest's sandbox is slow, so each module receives these as parameters. Fake
// timers replace `Date`, and react-native-svg declares its own `Symbol`, so neither is listed.
const INJECTED_GLOBALS = [
  ...['Array', 'Boolean', 'Error', 'Infinity', 'JSON', 'Map', 'Math', 'Number', 'Object'],
  ...['Promise', 'Reflect', 'RegExp', 'Set', 'String', 'WeakMap'],
];

const sharedOptions = {
  sandboxInjectedGlobals: INJECTED_GLOBALS,
  transform: {
    // Among the packages, only React Native's own Flow sources need Babel, which is much slower.
    'node_modules/(?!@?react-native/).+\\.m?js$': '<rootDir>/test/support/esbuildTransformer.js',
    '\\.(js|ts|tsx)$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    // React Native's largest file is already CommonJS without Flow.
    'ReactFabric-dev\\.js$',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupReactNative.ts'],
  };
}

module.exports = {
  // The first test of a run fills the transform cache, which takes minutes on a busy machine.
  testTimeout: 300_000,
  // The default leaves one core unused, and a screen test is idle during each simulated press.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/(src|test|dev)/**/*.test.ts'],
    },
    createPlatformProject('ios', ['<rootDir>/(src|test)/**/*.test.tsx']),
    createPlatformProject('android', [
      '<rootDir>/test/acceptance/*.test.tsx',
      '<rootDir>/src/**/*.phone.test.tsx',
    ]),
  ],
};
