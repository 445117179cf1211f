import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {createPdfPlugin} from './pdfPlugin.mts';

// `.web.js` selects the libraries' own web implementations. src/ has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-toast-message publishes JSX in .js files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  publicDir: '../../assets/icon',
  plugins: [createPdfPlugin()],
  define: {global: 'globalThis', __DEV__: 'true'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: MODULE_TYPES},
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    // Stack traces and profiles need the function names.
    minify: false,
    rolldownOptions: {moduleTypes: MODULE_TYPES},
  },
  server: {host: '127.0.0.1'},
});
