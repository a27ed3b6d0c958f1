import * as fields from '@soleboard/core/records/fields';
import { listWalletEntries, type WalletEntry } from '@soleboard/core/wallet/entries';
import type { Api } from '../../http/api';
import { ApiError, createNotFoundError } from '../../http/errors';
import { tokenParamsSchema } from '../../links/ClientLinks';
import { readMedia } from '../../media/storage';
import { createPageBrand } from '../../pages/PageLayout';
import { sendPage } from '../../pages/sendPage';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { Services } from '../../services';
import { walletPageLinks } from './shareRoutes';
import { WalletPage } from './WalletPage';

/** Throws 404 for an unknown `token` and 410 for a revoked one. */
async function loadSharedEntries(
  services: Services,
  token: string,
): Promise<{ records: CompanyRecords; entries: WalletEntry[] }> {
  const { link, records } = await walletPageLinks.resolve(services, token);
  if (link.state !== 'open') {
    const { name } = await records.getCompany();
    throw new ApiError(410, 'linkRevoked', `This link has been switched off. Ask ${name} for a new one.`);
  }
  const walletRecords = {
    walletItems: await records.list('walletItems', { isShared: true }),
    trainingRecords: await records.list('trainingRecords', { showInWallet: true }),
    users: await records.list('users'),
  };
  return { records, entries: listWalletEntries(walletRecords, records.today) };
}

export function registerWalletPageRoutes(api: Api): void {
  const config = { access: 'link' } as const;
  const tags = ['client pages'];

  api.get(
    walletPageLinks.getPath(),
    { config, schema: { tags, summary: 'The public page of a company wallet', params: tokenParamsSchema } },
    async (request, reply) => {
      const { records, entries } = await loadSharedEntries(api.services, request.params.token);
      const brand = createPageBrand(records, await records.getCompany());
      const pagePath = walletPageLinks.getPath(request.params.token);
      return sendPage(reply, <WalletPage brand={brand} entries={entries} today={records.today} pagePath={pagePath} />);
    },
  );

  // Files are served through the token, so revoking the link or hiding an entry closes them at once.
  api.get(
    `${walletPageLinks.getPath()}/files/:id`,
    {
      config,
      schema: {
        tags,
        summary: 'The photo or PDF of a shared wallet entry',
        params: tokenParamsSchema.extend({ id: fields.id }),
      },
    },
    async (request, reply) => {
      const { records, entries } = await loadSharedEntries(api.services, request.params.token);
      const fileKey = entries.find(({ id }) => id === request.params.id)?.fileKey;
      if (!fileKey) throw createNotFoundError('document');
      const file = await readMedia(records, fileKey);
      return reply.type(file.contentType).send(file.bytes);
    },
  );
}
