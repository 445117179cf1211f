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
  'js-yaml',
];

const transformOptions = {
  transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
};

function createPlatformProject(platform, testMatch) {
  return {
    ...transformOptions,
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
  projects: [
    {
      ...transformOptions,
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
