import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {createPdfPlugin} from './pdfPlugin.mts';

// `.web.js` selects the libraries' own web implementations. src/ has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Packages that use CommonJS or JSX, or that consist of many modules. Discovery is disabled because
// Vite reloads the page when a lazily loaded screen imports a package that is not yet bundled.
const PREBUNDLED_PACKAGES = [
  '@hookform/resolvers/zod',
  '@react-native-community/slider',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/flash-list',
  '@tanstack/react-table',
  'date-fns/format',
  'papaparse',
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-dom/client',
  'react-native',
  'react-native-paper',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-toast-message',
  'sql.js',
  'zod',
];

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  publicDir: '../../assets/icon',
  // Vite allows one server per cache directory, so each test port has its own.
  cacheDir: `../../node_modules/.vite/${process.env.E2E_PORT ?? mode}`,
  plugins: [createPdfPlugin()],
  define: {global: 'globalThis', __DEV__: 'true'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    include: PREBUNDLED_PACKAGES,
    noDiscovery: true,
    // react-native-toast-message publishes JSX in .js files.
    rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: {'.js': 'jsx'}},
  },
  server: {
    host: '127.0.0.1',
    // Without a watcher, saving a file cannot reload the page during a test.
    watch: mode === 'e2e' ? null : {},
  },
}));
