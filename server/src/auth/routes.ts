import * as fields from '@soleboard/core/records/fields';
import type { SessionBody } from '@soleboard/core/records/protocol';
import * as z from 'zod';
import type { Api } from '../http/api';
import { createRateLimiter } from '../http/rateLimit';
import { resolveAccount } from './accounts';
import { getSession } from './authentication';
import { createSession, revokeSessions } from './sessions';
import { consumeSignInLink, signInMailTask } from './signInLinks';

export function registerAuthRoutes(api: Api): void {
  const { services } = api;
  const mailLimit = {
    windowSeconds: 15 * 60,
    message: 'Too many sign-in links have been asked for. Use the last one, or try again in 15 minutes.',
  };
  const limitByEmail = createRateLimiter(services.database, { ...mailLimit, name: 'sign-in-email', requestCount: 10 });
  const limitByAddress = createRateLimiter(services.database, { ...mailLimit, name: 'sign-in-ip', requestCount: 300 });

  api.post(
    '/auth/link',
    {
      config: { access: 'link' },
      schema: { summary: 'E-mail a one-time sign-in link', security: [], body: z.object({ email: fields.email }) },
    },
    async (request) => {
      await limitByAddress(request.ip);
      await limitByEmail(request.body.email);
      await services.tasks.enqueue(signInMailTask, { email: request.body.email });
      services.tasks.notifyWorker(signInMailTask.name);
      return { sent: true };
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'link' },
      schema: {
        summary: 'Exchange a link token for a session',
        security: [],
        body: z.object({ token: fields.shortText }),
      },
    },
    async (request): Promise<SessionBody & { email: string }> => {
      const email = await consumeSignInLink(services, request.body.token);
      const user = await resolveAccount(services, email);
      return { token: await createSession(services, email, user), user, email };
    },
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Revoke this session, or every session of this address',
        body: z.object({ everywhere: z.boolean().default(false) }),
      },
    },
    async (request) => {
      await revokeSessions(services.database, getSession(request), request.body.everywhere ? 'all' : 'current');
      return { signedOut: true };
    },
  );
}
