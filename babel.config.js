module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Metro has no tree shaking; this plugin limits the bundle to the imported Paper components.
    production: {plugins: ['react-native-paper/babel']},
    test: {
      // Like Metro's inline requires, this loads a module on first use.
      presets: [['module:@react-native/babel-preset', {lazyImportExportTransform: () => true}]],
      plugins: [
        'react-native-paper/babel',
        // Jest's CommonJS runtime does not support `import()`.
        '@babel/plugin-transform-dynamic-import',
      ],
    },
  },
};
