import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { installable } from './build/installable.ts';
import { precompress } from './build/precompress.ts';

/** React Native libraries keep their browser code in `.web` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Left alone, the screens' common parts become dozens of files, and as many round trips. */
const chunkGroups = [
  { name: 'app', tags: ['$initial' as const] },
  { name: 'common', minShareCount: 3, test: (id: string) => !id.includes('flash-list') },
];

export default defineConfig(({ command, mode }) => {
  // React Native libraries expect both.
  const define = { __DEV__: String(command === 'serve'), global: 'globalThis' };
  return {
    plugins: [react(), installable(), precompress({ isQuick: mode === 'test' })],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      // It finds its wasm file by a relative address.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    worker: { format: 'es' },
    build: {
      outDir: '../../dist/web',
      emptyOutDir: true,
      // React, React Native and navigation make the first chunk. A warning means that it has grown.
      chunkSizeWarningLimit: 800,
      reportCompressedSize: false,
      rolldownOptions: { output: { codeSplitting: { groups: chunkGroups } } },
    },
  };
});
