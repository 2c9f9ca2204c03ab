import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';

// The navigation and safe-area libraries ship their own files for browsers.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [jsxInJs, react()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    exclude: ['@journeyapps/wa-sqlite'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions } },
  },
  server: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
  },
}));
