import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** These replace a module or the time zone, so each needs a process of its own. */
const ISOLATED_FILES = ['test/siteSync.test.js', 'core/money/hireWeeks.test.js'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    // Server tests mostly wait on PostgreSQL, so no core is held back.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    restoreMocks: true,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          // Importing the server again for every file would take as long as the tests.
          isolate: false,
          include: ['{core,documents,viewer,server,app/src,dev,test}/**/*.test.{js,ts,tsx}'],
          exclude: ['**/node_modules/**', 'test/{faults,phone,release}/**', ...ISOLATED_FILES],
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED_FILES } },
      { extends: true, test: { name: 'faults', isolate: false, include: ['test/faults/*.test.js'] } },
    ],
  },
});
