import { fileURLToPath } from 'node:url';

// `src/paths.ts` and the bundled `dist/main.js` are both one level below the server workspace.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEBSITE_DIRECTORY = fileURLToPath(new URL('../../web/dist', import.meta.url));
export const PAGE_SCRIPTS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
