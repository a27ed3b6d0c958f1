import { createMediaKey } from '@soleboard/core/records/mediaKeys';
import { randomUUID } from 'node:crypto';

/** Lists the server's routes. HEAD is left out, because Fastify derives it from GET with the same config. */
export function listRoutes(server) {
  return server.api.routeTable
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url }) => ({
      method,
      url,
      name: `${method} ${url.replace(/-[0-9a-f]{12}\./, '.')}`,
      collectionPath: /^\/([\w-]+)\/:id/.exec(url)?.[1],
    }));
}

/** Calls `route` with well-formed values that name nothing, except those in `params`. */
export function callRoute(client, { method, url }, params = {}, body = {}) {
  const values = { key: createMediaKey(randomUUID()), collection: 'quotes', index: 0, postcode: 'LS62QF', ...params };
  const path = url.replace(/:(\w+)/g, (_match, name) => values[name] ?? randomUUID());
  const query = url.includes(':companyId') ? '?expires=9999999999&signature=guess' : '';
  return client.request(method, path + query, method === 'GET' ? undefined : body);
}
