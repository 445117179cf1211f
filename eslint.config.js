const {readdirSync} = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const FEATURE_NAMES = readdirSync(path.join(__dirname, 'src/features'));

const NATIVE_LIBRARY_PATTERN = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-documents/picker',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-share',
  ],
  message: 'Only src/services/native imports device libraries.',
};

const FRAMEWORK_PATTERN = {
  regex: '^(@?react|tinybase)',
  message: 'domain, importers and exporters are pure TypeScript.',
};

/** Forbids relative imports of `directoryNames`, dev/ and test/ from `sourceDirectory`. */
function restrictImports(
  sourceDirectory,
  directoryNames,
  packagePatterns = [NATIVE_LIBRARY_PATTERN],
) {
  const forbiddenNames = [...directoryNames, 'services/native', 'dev', 'test'];
  const directoryPattern = {
    regex: `^(\\.\\./)+(${forbiddenNames.join('|')})/`,
    message: `${sourceDirectory} must not import from: ${forbiddenNames.join(', ')}.`,
  };
  return {
    files: [`${sourceDirectory}/**`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [directoryPattern, ...packagePatterns]}]},
  };
}

function restrictPureLayer(sourceDirectory, directoryNames) {
  return restrictImports(
    sourceDirectory,
    ['app', 'features', 'navigation', 'ui', 'store', 'services', ...directoryNames],
    [NATIVE_LIBRARY_PATTERN, FRAMEWORK_PATTERN],
  );
}

module.exports = [
  {ignores: ['android', 'ios', 'build', 'vendor']},
  // React Native's configuration does not match the preview's .mts files.
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts') ? {...config, files: [...config.files, '**/*.mts']} : config,
  ),
  {
    files: ['{src,dev}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports('src', []),
  restrictPureLayer('src/domain', ['importers', 'exporters']),
  restrictPureLayer('src/importers', ['exporters']),
  restrictPureLayer('src/exporters', ['importers']),
  restrictImports('src/services/native', ['app', 'features', 'ui', 'store'], []),
  restrictImports('src/store', ['app', 'features', 'ui']),
  restrictImports('src/ui', ['app', 'features', 'store']),
  ...FEATURE_NAMES.map(featureName =>
    restrictImports(`src/features/${featureName}`, [
      'app',
      'features',
      ...FEATURE_NAMES.filter(name => name !== featureName),
    ]),
  ),
];
