import * as fields from '@soleboard/core/records/fields';
import { OWNER_ROLES } from '@soleboard/core/records/roles';
import { formatDate } from '@soleboard/core/rules/calendar';
import * as z from 'zod';
import { getUser } from '../../auth/authentication';
import { signMessage, verifyMessage } from '../../auth/tokens';
import type { Api } from '../../http/api';
import { ApiError, createForbiddenError } from '../../http/errors';
import { CompanyRecords } from '../../records/CompanyRecords';
import { streamCompanyArchive } from './companyArchive';

const LINK_LIFETIME_SECONDS = 10 * 60;

function getExportPath(companyId: string, userId: string, expires: number): string {
  return `/exports/${companyId}/${userId}?expires=${expires}`;
}

export function registerExportRoutes(api: Api): void {
  const { services } = api;
  const { publicUrl, appSecret } = services.settings;

  api.post(
    '/exports',
    { config: { access: OWNER_ROLES }, schema: { summary: 'Get a ten-minute URL for a zip of all records and files' } },
    async (request) => {
      const { companyId, id } = getUser(request);
      const path = getExportPath(
        companyId,
        id,
        Math.floor(services.clock.now().getTime() / 1000) + LINK_LIFETIME_SECONDS,
      );
      return { url: `${publicUrl}${path}&signature=${signMessage(appSecret, path)}` };
    },
  );

  api.get(
    '/exports/:companyId/:userId',
    {
      config: { access: 'link' },
      // Fastify answers HEAD by draining the GET stream, which would build the whole archive.
      exposeHeadRoute: false,
      schema: {
        hide: true,
        params: z.object({ companyId: fields.id, userId: fields.id }),
        querystring: z.object({ expires: z.coerce.number(), signature: z.string() }),
      },
    },
    async (request, reply) => {
      const { companyId, userId } = request.params;
      const { expires, signature } = request.query;
      const records = new CompanyRecords(services, companyId);
      const isExpired = expires * 1000 < Date.parse(records.now);
      if (isExpired || !verifyMessage(appSecret, getExportPath(companyId, userId, expires), signature)) {
        throw new ApiError(410, 'linkExpired', 'This download has expired. Start it again from Settings.');
      }
      const user = await records.find('users', userId);
      if (!user?.active || !OWNER_ROLES.includes(user.role)) throw createForbiddenError();
      return reply
        .type('application/zip')
        .header(
          'content-disposition',
          `attachment; filename="Soleboard-${formatDate(records.today, 'D-MMM-YYYY')}.zip"`,
        )
        .send(streamCompanyArchive(records));
    },
  );
}
