import { sql } from 'drizzle-orm';
import type { Api } from './api';
import { ApiError } from './errors';

export function registerSystemRoutes(api: Api): void {
  const config = { access: 'open' } as const;

  api.get('/', { config, schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  api.get('/app', { config, schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  api.get('/openapi.json', { config, schema: { hide: true } }, async () => api.swagger());

  api.get('/health', { config, schema: { summary: 'Check the server and its database', security: [] } }, async () => {
    await api.services.database.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, 'databaseUnreachable', 'The database cannot be reached.');
    });
    return { status: 'ok' };
  });
}
