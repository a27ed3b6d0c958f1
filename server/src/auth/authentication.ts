import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { ApiError, createForbiddenError } from '../http/errors';
import { createRateLimiter } from '../http/rateLimit';
import type { Services } from '../services';
import { createSessionFinder, type Session, type User } from './sessions';

export function createDeactivatedError(): ApiError {
  return new ApiError(401, 'deactivated', 'Your access to this company has ended.');
}

export function getSession(request: FastifyRequest): Session {
  if (!request.session) throw new ApiError(401, 'signedOut', 'Sign in to carry on.');
  return request.session;
}

export function getUser(request: FastifyRequest): User {
  const { user } = getSession(request);
  if (!user) throw createForbiddenError('Create or join a company first.');
  return user;
}

/** Returns a function that loads a request's session and throws unless it meets the route's `config.access`. */
export function createAuthenticator(services: Services): (request: FastifyRequest) => Promise<void> {
  const findSession = createSessionFinder(services);
  return async (request) => {
    const { access, acceptsLateWork } = request.routeOptions.config;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = token ? await findSession(token) : null;
    getSession(request);
    if (access === 'session') return;

    const user = getUser(request);
    if (!user.active && !acceptsLateWork) throw createDeactivatedError();
    if (!Array.isArray(access) || !access.includes(user.role)) throw createForbiddenError();
  };
}

/** Enforces each route's `config.access` before its body is read. */
export function registerAuthentication(api: Api): void {
  const authenticateRequest = createAuthenticator(api.services);
  const limitLinkRequests = createRateLimiter(api.services.database, {
    name: 'link',
    requestCount: 600,
    windowSeconds: 60,
    message: 'Too many requests. Wait a minute and try again.',
  });

  api.decorateRequest('session', null);
  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    reply.header('cache-control', 'no-store');
    if (access === 'link') return limitLinkRequests(request.ip);
    await authenticateRequest(request);
  });
}
