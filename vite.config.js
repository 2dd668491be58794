import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const inProject = (path) => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their own browser code as .web.js. The app has no such files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// The dropdown exports three type names by mistake, and the stack navigator has an optional import that the web lacks.
const libraryQuirks = { shimMissingExports: true, moduleTypes: { '.js': 'jsx' } };

export default defineConfig(({ mode }) => ({
  root: inProject('dev/preview'),
  cacheDir: inProject('.cache/vite'),
  appType: 'mpa',
  clearScreen: false,
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { ...libraryQuirks, resolve: { extensions } } },
  build: {
    outDir: inProject('.cache/preview'),
    emptyOutDir: true,
    minify: mode === 'production',
    reportCompressedSize: false,
    rolldownOptions: {
      ...libraryQuirks,
      input: ['index', 'phone', 'oauth'].map((page) => inProject(`dev/preview/${page}.html`)),
    },
  },
}));
