import type { SyncPage } from '@soleboard/core/records/protocol';
import { ALL_ROLES } from '@soleboard/core/records/roles';
import * as z from 'zod';
import { createDeactivatedError, getUser } from '../auth/authentication';
import type { Api } from '../http/api';
import { readFeed } from './feed';

const querySchema = z.object({
  since: z.coerce.number().int().min(0).default(0),
  /** Seconds to hold the request open when nothing has changed. */
  wait: z.coerce.number().int().min(0).max(25).default(0),
});

export function registerSyncRoutes(api: Api): void {
  const { services } = api;
  api.get(
    '/sync',
    {
      config: { access: ALL_ROLES },
      schema: { summary: 'Page through changes and deletions', querystring: querySchema },
    },
    async (request, reply): Promise<SyncPage> => {
      const user = getUser(request);
      const { since, wait } = request.query;
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), wait * 1000);
      reply.raw.once('close', () => {
        clearTimeout(timer);
        controller.abort();
      });

      // Subscribing before the first read leaves no gap in which a commit goes unnoticed.
      const nextChange = services.changes.waitForChange(user.companyId, controller.signal);
      let page = await readFeed(services, user, since);
      if (page.cursor === since && wait > 0) {
        await nextChange;
        if (!reply.raw.destroyed) page = await readFeed(services, user, since);
      }
      if (!page.user.active) throw createDeactivatedError();
      return page;
    },
  );
}
