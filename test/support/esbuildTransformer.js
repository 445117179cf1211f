const {createHash} = require('node:crypto');
const {transformSync, version} = require('esbuild');

const OPTIONS = {format: 'cjs', loader: 'jsx', jsx: 'automatic', target: 'node20'};

/** A Jest transformer that converts a package's ES modules and JSX to CommonJS. */
module.exports = {
  process: sourceText => transformSync(sourceText, OPTIONS),
  getCacheKey: sourceText =>
    createHash('sha1')
      .update(JSON.stringify([version, OPTIONS, sourceText]))
      .digest('hex'),
};
