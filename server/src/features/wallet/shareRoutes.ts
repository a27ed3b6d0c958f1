import { emailDocumentSchema } from '@soleboard/core/records/company/message';
import type { RecordOf } from '@soleboard/core/records/registry';
import { OFFICE_ROLES } from '@soleboard/core/records/roles';
import { WALLET_SHARE_PATH } from '@soleboard/core/records/wallet/walletLink';
import { randomUUID } from 'node:crypto';
import type { Api } from '../../http/api';
import { ClientLinks } from '../../links/ClientLinks';
import { queueRequestedMail } from '../../mail/requestedMail';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { runUserWrite } from '../../records/userWrite';

export const walletPageLinks = new ClientLinks('w');

async function findOrCreateLink(transaction: RecordTransaction): Promise<RecordOf<'walletLinks'>> {
  const [existing] = await transaction.list('walletLinks');
  if (existing) return existing;
  const id = randomUUID();
  const { token, url } = await walletPageLinks.create(transaction, id);
  return transaction.insert('walletLinks', { id, shareToken: token, shareUrl: url });
}

async function emailLink(
  transaction: RecordTransaction,
  link: RecordOf<'walletLinks'>,
  to: string,
  message: string,
): Promise<void> {
  const company = await transaction.getCompany();
  await queueRequestedMail(transaction, {
    to,
    recordId: link.id,
    subject: `Insurance, accreditations and cards from ${company.name}`,
    paragraphs: [
      message.trim() || 'Here are our insurance, accreditations and team cards. The link always shows the latest.',
    ],
    action: { label: 'View our documents', url: link.shareUrl },
  });
}

export function registerShareRoutes(api: Api): void {
  const config = { access: OFFICE_ROLES };
  const tags = ['walletLinks'];

  api.post(
    WALLET_SHARE_PATH,
    {
      config,
      schema: {
        tags,
        summary: 'Get the public wallet link, creating it if needed; with `to`, also e-mail it',
        body: emailDocumentSchema.partial({ to: true }),
      },
    },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction) => {
        const { to, message } = request.body;
        const link = await findOrCreateLink(transaction);
        if (to) await emailLink(transaction, link, to, message);
        return { url: link.shareUrl };
      }),
  );

  api.delete(
    WALLET_SHARE_PATH,
    { config, schema: { tags, summary: 'Revoke the public wallet link' } },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction) => {
        const [link] = await transaction.list('walletLinks');
        if (!link) return { revoked: false };
        await walletPageLinks.close(transaction, link.id, 'revoked');
        await transaction.markDeleted('walletLinks', link.id);
        return { revoked: true };
      }),
  );
}
