import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// Libraries written for React Native ship their browser builds as `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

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
  build: { chunkSizeWarningLimit: 1500, reportCompressedSize: false },
}));
