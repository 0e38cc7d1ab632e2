import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.TILLWELL_API_URL ?? 'http://localhost:3000';

// Libraries ship their browser code as .web.* files, and some ship JSX in .js files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: '../../build/vite-cache',
    plugins: [react()],
    define: { ...define, TILLWELL_API_URL: JSON.stringify(apiUrl) },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { moduleTypes, resolve: { extensions }, transform: { define } },
    },
    build: {
      outDir: `../../build/preview-${port}`,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // One file, as on a phone, so that a screen's first visit works offline.
      rolldownOptions: { moduleTypes, output: { codeSplitting: false } },
    },
    server: { port, strictPort: true },
    preview: { port, strictPort: true },
  };
});
