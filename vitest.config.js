import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    include: ['{core,documents,viewer,server,app/src,dev,test}/**/*.test.{js,ts,tsx}'],
    exclude: ['**/node_modules/**', 'test/phone/**', 'test/release/**'],
    // Server tests mostly wait on PostgreSQL, so no core is held back.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
