import type { Role } from '@soleboard/core/records/roles';
import { limits } from '@soleboard/core/rules/limits';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Session } from '../auth/sessions';
import type { Dependencies, Services } from '../services';
import { handleError } from './errorHandler';
import { createNotFoundError } from './errors';

/**
 * Who may call a route. `open`: anyone. `link`: anyone, rate-limited by address. `session`: anyone signed in, with or
 * without a company. A role list: active members with one of those roles. A route that declares none is refused.
 */
export type Access = 'open' | 'link' | 'session' | readonly Role[];

export interface RouteEntry {
  method: string;
  url: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
    routeTable: RouteEntry[];
  }
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyContextConfig {
    access?: Access;
    /** Lets a deactivated member's device deliver signed work and warnings dated before deactivation. */
    acceptsLateWork?: boolean;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export function createApi({ settings, logLevel }: Dependencies): Api {
  const api = Fastify({
    logger: { level: logLevel },
    // URLs hold link tokens, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: settings.trustProxy,
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  // Response schemas document the API. Records are validated when written, so they are not parsed again when read.
  api.setSerializerCompiler(() => (data) => JSON.stringify(data));
  api.setErrorHandler(handleError);
  api.setNotFoundHandler((request, reply) => handleError(createNotFoundError('page'), request, reply));

  // An action whose fields are all optional may be sent without a body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
  api.addHook('preValidation', async (request) => {
    request.body ??= {};
  });

  api.decorate('routeTable', []);
  api.addHook('onRoute', ({ method, url }) => {
    api.routeTable.push(...[method].flat().map((name) => ({ method: name, url })));
  });
  return api;
}
