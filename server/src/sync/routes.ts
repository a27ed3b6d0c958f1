import type { SyncPage } from '@soleboard/core/records/protocol';
import { ALL_ROLES } from '@soleboard/core/records/roles';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { createAuthenticator, createDeactivatedError, getUser } from '../auth/authentication';
import type { Api } from '../http/api';
import { assertCommitsExist } from './commitLog';
import { readCounter, readFeed } from './feed';

const querySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  /** Seconds to hold the request open when nothing has changed. */
  wait: z.coerce.number().int().min(0).max(25).default(0),
});

export function registerSyncRoutes(api: Api): void {
  const { services } = api;
  const authenticateRequest = createAuthenticator(services);
  api.get(
    '/sync',
    {
      config: { access: ALL_ROLES },
      schema: { summary: 'Page through changes and deletions', querystring: querySchema },
    },
    async (request, reply): Promise<SyncPage | FastifyReply> => {
      const user = getUser(request);
      const { since, wait } = request.query;
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), wait * 1000);
      reply.raw.once('close', () => {
        clearTimeout(timer);
        controller.abort();
      });

      await assertCommitsExist(request, user.companyId);

      // Subscribing before the first read leaves no gap in which a commit goes unnoticed.
      const nextChange = services.changes.waitForChange(user.companyId, controller.signal);
      if (wait > 0 && (await readCounter(services.database, user.companyId)).revision === since) {
        await nextChange;
        if (reply.raw.destroyed) return reply.send();
        // The session may have been revoked during the wait.
        await authenticateRequest(request);
      }
      const page = await readFeed(services, user, since);
      if (!page.user.active) throw createDeactivatedError();
      return page;
    },
  );
}
