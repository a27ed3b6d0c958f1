import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Api } from '../http/api';

export const PAGE_FONT_PATH = '/assets/inter.woff2';

export function registerPageAssets(api: Api): void {
  const fontFile = createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  );
  api.get(PAGE_FONT_PATH, { config: { access: 'open' }, schema: { hide: true } }, async (_request, reply) =>
    reply
      .type('font/woff2')
      .header('cache-control', 'public, max-age=2592000')
      .send(await readFile(fontFile)),
  );
}
