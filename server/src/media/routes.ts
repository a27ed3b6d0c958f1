import * as fields from '@soleboard/core/records/fields';
import { ALL_ROLES } from '@soleboard/core/records/roles';
import * as z from 'zod';
import { getUser } from '../auth/authentication';
import type { Api } from '../http/api';
import { ApiError, createInvalidError, createNotFoundError } from '../http/errors';
import { CompanyRecords } from '../records/CompanyRecords';
import { canReadMedia } from './access';
import { normalizeUpload } from './normalizeUpload';
import { createMediaUrl, isValidMediaUrl, readMedia, storeMedia } from './storage';

export function registerMediaRoutes(api: Api): void {
  const { services } = api;

  api.post(
    '/media',
    {
      config: { access: ALL_ROLES, acceptsLateWork: true },
      schema: {
        summary: 'Upload a picture or PDF as the multipart field `file`; a device working offline supplies the key',
        consumes: ['multipart/form-data'],
        querystring: z.object({ key: fields.mediaKey.optional() }),
      },
    },
    async (request) => {
      const user = getUser(request);
      const part = request.isMultipart() ? await request.file() : undefined;
      if (!part) throw createInvalidError({ file: 'Attach a picture or PDF.' });
      const bytes = await part.toBuffer();
      // `toBuffer` returns a truncated file without throwing when the limit falls between two chunks.
      if (part.file.truncated) throw new api.multipartErrors.RequestFileTooLargeError();
      const file = await normalizeUpload(bytes);
      return {
        key: await storeMedia(new CompanyRecords(services, user.companyId), file, {
          key: request.query.key,
          uploadedBy: user.id,
        }),
      };
    },
  );

  api.get(
    '/media/:key',
    {
      config: { access: ALL_ROLES },
      schema: { summary: 'Get a short-lived URL for a file', params: z.object({ key: fields.shortText }) },
    },
    async (request) => {
      const user = getUser(request);
      const records = new CompanyRecords(services, user.companyId);
      if (!(await canReadMedia(records, { user }, request.params.key))) throw createNotFoundError('file');
      return { url: createMediaUrl(records, request.params.key) };
    },
  );

  api.get(
    '/files/:companyId/:key',
    {
      config: { access: 'open' },
      schema: {
        hide: true,
        params: z.object({ companyId: fields.id, key: fields.mediaKey }),
        querystring: z.object({ expires: z.coerce.number(), signature: z.string() }),
      },
    },
    async (request, reply) => {
      const records = new CompanyRecords(services, request.params.companyId);
      if (!isValidMediaUrl(records, request.params.key, request.query)) {
        throw new ApiError(403, 'linkExpired', 'This link has expired. Go back and open the file again.');
      }
      const file = await readMedia(records, request.params.key);
      return reply.type(file.contentType).header('cache-control', 'private, max-age=900').send(file.bytes);
    },
  );
}
