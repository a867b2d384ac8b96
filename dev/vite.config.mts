import path from 'node:path';
import { defineConfig } from 'vite';

// The `.web` extensions select the libraries' own browser files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.resolve(import.meta.dirname, '../node_modules/.vite'),
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions, tsconfigPaths: true },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 2000 },
}));
