const {readdirSync} = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const FEATURE_NAMES = readdirSync(path.join(__dirname, 'src/features'));

const NATIVE_LIBRARY_PATTERN = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-clipboard/clipboard',
    '@react-native-documents/picker',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-share',
  ],
  message: 'Only src/services/native imports device libraries.',
};

const FRAMEWORK_PATTERN = {
  regex: '^(@?react|tinybase)|/app/routes$',
  message: 'This layer is pure TypeScript.',
};

/** Forbids relative imports of `directoryNames`, dev/ and test/ from `sourceDirectory`. */
function restrictImports(
  sourceDirectory,
  directoryNames,
  packagePatterns = [NATIVE_LIBRARY_PATTERN],
) {
  const forbiddenNames = [...directoryNames, 'services/native', 'dev', 'test'];
  const directoryPattern = {
    // Screens navigate by the route names in app/routes.
    regex: `^(\\.\\./)+(?!app/routes$)(${forbiddenNames.join('|')})/`,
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
    ['app', 'features', 'records', 'ui', 'store', 'services', ...directoryNames],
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
  {
    files: ['src/app/*Navigator.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="component"]',
          message:
            "Use getComponent, so that Metro's inline requires load the screen on first use.",
        },
      ],
    },
  },
  restrictImports('src', []),
  restrictPureLayer('src/tasks', [
    'importers',
    'exporters',
    'migrations',
    'presentation',
    'domain',
  ]),
  restrictPureLayer('src/domain', ['importers', 'exporters', 'migrations', 'presentation']),
  restrictPureLayer('src/presentation', ['importers', 'exporters', 'migrations']),
  restrictPureLayer('src/migrations', ['importers', 'exporters']),
  restrictPureLayer('src/importers', ['exporters']),
  restrictPureLayer('src/exporters', ['importers']),
  restrictImports('src/services/native', ['app', 'features', 'records', 'ui', 'store'], []),
  restrictImports('src/store', ['app', 'features', 'records', 'ui']),
  restrictImports('src/ui', ['app', 'features', 'records', 'store']),
  restrictImports('src/records', ['app', 'features']),
  ...FEATURE_NAMES.map(featureName =>
    restrictImports(`src/features/${featureName}`, [
      'app',
      'features',
      ...FEATURE_NAMES.filter(name => name !== featureName),
    ]),
  ),
];
