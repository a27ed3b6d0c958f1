import fastifyStatic from '@fastify/static';
import { WEBSITE_DIRECTORY } from '../paths';
import type { Api } from './api';

/** Serves the built website under `/app/`. A path without a file extension is a screen address and gets the shell. */
export async function registerWebsite(api: Api): Promise<void> {
  await api.register(fastifyStatic, {
    root: WEBSITE_DIRECTORY,
    serve: false,
    cacheControl: false,
    preCompressed: true,
  });

  api.get<{ Params: { '*': string } }>(
    '/app/*',
    { config: { access: 'open' }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      const isContentHashed = path.startsWith('assets/');
      reply.header('cache-control', isContentHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
    },
  );
}
