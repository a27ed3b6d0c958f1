import * as fields from '@soleboard/core/records/fields';
import { collections } from '@soleboard/core/records/registry';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import * as z from 'zod';
import { signMessage, verifyMessage } from '../auth/tokens';
import type { Api } from '../http/api';
import { ApiError } from '../http/errors';
import { PAGE_SCRIPTS_DIRECTORY } from '../paths';
import { getRecordPdf } from '../pdf/recordPdf';
import { sendPdf } from '../pdf/routes';
import { CompanyRecords } from '../records/CompanyRecords';
import type { RecordAddress } from '../records/references';

export const SIGNER_SCRIPT_PATH = '/assets/signer.js';
const SIGNED_COPY_LIFETIME_SECONDS = 60 * 60;

function getSignedCopyPath(companyId: string, { collection, id }: RecordAddress, expires: number): string {
  return `/signed-copies/${companyId}/${collection}/${id}?expires=${expires}`;
}

/** Returns an hour-long URL of a record's PDF, for the page that a client sees straight after signing. */
export function createSignedCopyUrl({ services, companyId, now }: CompanyRecords, address: RecordAddress): string {
  const { publicUrl, appSecret } = services.settings;
  const path = getSignedCopyPath(companyId, address, Math.floor(Date.parse(now) / 1000) + SIGNED_COPY_LIFETIME_SECONDS);
  return `${publicUrl}${path}&signature=${signMessage(appSecret, path)}`;
}

function registerScript(api: Api, path: string, filePath: string): void {
  api.get(path, { config: { access: 'open' }, schema: { hide: true } }, async (_request, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'public, max-age=3600')
      .send(await readFile(filePath)),
  );
}

export function registerLinkRoutes(api: Api): void {
  registerScript(api, SIGNER_SCRIPT_PATH, join(PAGE_SCRIPTS_DIRECTORY, 'signer.js'));
  registerScript(api, '/assets/signature-pad.js', createRequire(import.meta.url).resolve('signature_pad'));

  api.get(
    '/signed-copies/:companyId/:collection/:id',
    {
      config: { access: 'link' },
      schema: {
        hide: true,
        params: z.object({ companyId: fields.id, collection: z.enum(collections), id: fields.id }),
        querystring: z.object({ expires: z.coerce.number(), signature: z.string() }),
      },
    },
    async (request, reply) => {
      const { companyId, ...address } = request.params;
      const { expires, signature } = request.query;
      const records = new CompanyRecords(api.services, companyId);
      const path = getSignedCopyPath(companyId, address, expires);
      if (
        expires * 1000 < Date.parse(records.now) ||
        !verifyMessage(api.services.settings.appSecret, path, signature)
      ) {
        throw new ApiError(410, 'linkExpired', 'This download has expired. Ask us to send your signed copy again.');
      }
      return sendPdf(reply, await getRecordPdf(records, address));
    },
  );
}
