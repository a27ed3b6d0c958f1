import react from '@vitejs/plugin-react';
import { defineConfig, type Rolldown } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// Libraries written for React Native ship their browser builds as `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** A chunk takes the matching modules and their imports, except those that an earlier chunk took. */
const chunkGroups: Rolldown.CodeSplittingGroup[] = [
  // These two throw and catch errors as they load, which makes V8 parse their whole chunk again.
  { name: 'lodash', test: 'lodash-es' },
  { name: 'stylesheet', test: /react-native[\\/]dist[\\/]exports[\\/]StyleSheet/ },
  // The start-up chunks are parsed in parallel.
  { name: 'react', test: 'react-dom', tags: ['$initial'] },
  { name: 'react-native-web', test: /node_modules[\\/]react-native[\\/]/, tags: ['$initial'] },
  { name: 'libraries', test: 'node_modules', tags: ['$initial'] },
  { name: 'app', tags: ['$initial'] },
  { name: 'scaffold', test: 'PicturePainter' },
  // One request instead of about two hundred. PDF rendering stays separate.
  { name: 'screens', test: /app[\\/]src[\\/]screens/ },
];

export default defineConfig(({ mode }) => ({
  base: '/app/',
  plugins: [
    react(),
    VitePWA({
      injectRegister: 'script-defer',
      manifest: false,
      workbox: {
        globPatterns: ['**/*.{html,js,mjs,css,svg,woff2,ttf}'],
        globIgnores: ['**/MaterialDesignIcons*.ttf'],
        maximumFileSizeToCacheInBytes: 4_000_000,
        clientsClaim: true,
      },
    }),
  ],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode !== 'production') },
  // This workspace's `react-native` dependency is react-native-web; `dedupe` makes hoisted libraries use it too.
  resolve: { dedupe: ['react-native'], extensions, tsconfigPaths: true },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    chunkSizeWarningLimit: 1500,
    reportCompressedSize: false,
    rolldownOptions: {
      output: { codeSplitting: { groups: chunkGroups } },
    },
  },
}));
