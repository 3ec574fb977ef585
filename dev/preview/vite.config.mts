import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const { PREVIEW_PORT, API_PORT, INBOX_PORT } = process.env;
const root = import.meta.dirname;

// Libraries ship their own `.web` files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const rolldownOptions = {
  // React Native libraries publish JSX in `.js` files.
  moduleTypes: { '.js': 'jsx' as const },
  // gifted-charts looks for these, and works without them when it draws solid fills.
  external: ['react-native-linear-gradient', 'expo-linear-gradient'],
};

function createProxy(prefix: string, port: string | undefined) {
  return {
    target: `http://127.0.0.1:${port}`,
    ws: true,
    rewrite: (url: string) => url.slice(prefix.length),
  };
}

export default defineConfig(({ mode }) => ({
  root,
  plugins: [
    react(),
    babel({
      include: /\/src\/(components|screens|navigation)\//,
      exclude: /node_modules/,
      plugins: ['react-native-worklets/plugin'],
    }),
  ],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: { ...rolldownOptions, resolve: { extensions } },
  },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api': createProxy('/api', API_PORT),
      '/maildev': createProxy('/maildev', INBOX_PORT),
    },
  },
  preview: { port: Number(PREVIEW_PORT) },
  build: {
    outDir: path.join(root, '../../.local/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      ...rolldownOptions,
      input: [path.join(root, 'index.html'), path.join(root, 'phone.html')],
    },
  },
}));
