import { mdiCheck, mdiDownloadOutline, mdiLinkVariantOff } from '@mdi/js';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatDate } from '@soleboard/core/rules/calendar';
import { getCancelUntil } from '@soleboard/core/signing/cancellation';
import type { ReactElement } from 'react';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { tokenParamsSchema, type ClientLink } from '../../links/ClientLinks';
import { signerFormSchema } from '../../links/evidence';
import { createSignedCopyUrl } from '../../links/routes';
import type { LinkState } from '../../links/tables';
import { OutcomePage } from '../../pages/OutcomePage';
import { PageIcon } from '../../pages/PageIcon';
import { createPageBrand } from '../../pages/PageLayout';
import { sendPage } from '../../pages/sendPage';
import type { CompanyRecords } from '../../records/CompanyRecords';
import { termsLinks } from './links';
import { signOnline } from './signing';
import { TermsPage, type RefusedForm } from './TermsPage';

interface PageResponse {
  status: number;
  page: ReactElement;
}

const closedLinkOutcomes = {
  spent: {
    title: 'These terms have been signed',
    message: 'This link has now closed. Ask us if you need another copy.',
    tone: 'good',
    icon: mdiCheck,
  },
  replaced: {
    title: 'These terms have changed',
    message: 'This link no longer works. Ask us for the new one.',
    tone: 'warning',
    icon: mdiLinkVariantOff,
  },
  revoked: {
    title: 'These terms have been withdrawn',
    message: 'This link no longer works. Get in touch if you were expecting to sign.',
    tone: 'warning',
    icon: mdiLinkVariantOff,
  },
} as const;

async function buildClosedPage(records: CompanyRecords, state: Exclude<LinkState, 'open'>): Promise<PageResponse> {
  const brand = createPageBrand(records, await records.getCompany());
  return { status: 410, page: <OutcomePage {...closedLinkOutcomes[state]} brand={brand} /> };
}

async function buildLinkPage(
  records: CompanyRecords,
  link: ClientLink,
  token: string,
  refusedForm?: RefusedForm,
): Promise<PageResponse> {
  if (link.state !== 'open') return buildClosedPage(records, link.state);
  const terms = await records.get('hireTerms', link.recordId);
  const parties = terms.parties ?? (await records.getParties(terms.jobId));
  const page = (
    <TermsPage
      terms={terms}
      parties={parties}
      brand={createPageBrand(records, parties.company)}
      signPath={`${termsLinks.getPath(token)}/accept`}
      cancelUntil={getCancelUntil(records.now)}
      refusedForm={refusedForm}
    />
  );
  return { status: refusedForm ? 400 : 200, page };
}

async function buildSignedPage(records: CompanyRecords, terms: RecordOf<'hireTerms'>): Promise<PageResponse> {
  const message = terms.cancelUntil
    ? `Keep your signed copy. You can cancel until the end of ${formatDate(terms.cancelUntil)}.`
    : 'Keep your signed copy for your records.';
  const brand = createPageBrand(records, await records.getCompany());
  const page = (
    <OutcomePage title="Thank you, the terms are signed" message={message} tone="good" icon={mdiCheck} brand={brand}>
      <a className="button primary" href={createSignedCopyUrl(records, { collection: 'hireTerms', id: terms.id })}>
        <PageIcon path={mdiDownloadOutline} />
        Download signed copy
      </a>
    </OutcomePage>
  );
  return { status: 200, page };
}

export function registerTermsPages(api: Api): void {
  const config = { access: 'link' } as const;
  const schema = { hide: true, params: tokenParamsSchema };

  api.get(termsLinks.getPath(), { config, schema }, async (request, reply) => {
    const { token } = request.params;
    const { link, records } = await termsLinks.resolve(api.services, token);
    const { status, page } = await buildLinkPage(records, link, token);
    return sendPage(reply.status(status), page);
  });

  api.post(
    `${termsLinks.getPath()}/accept`,
    { config, schema: { ...schema, body: z.looseObject({}) } },
    async ({ params: { token }, body, ip: ipAddress }, reply) => {
      const form = signerFormSchema.safeParse(body);
      const { status, page } = await termsLinks.runTransaction(api.services, token, async (transaction, link) => {
        if (link.state !== 'open') return buildClosedPage(transaction, link.state);
        if (!form.success) {
          const name = typeof body.name === 'string' ? body.name : '';
          const error = form.error.issues[0].message;
          return buildLinkPage(transaction, link, token, { name, earlyStart: Boolean(body.earlyStart), error });
        }
        const terms = await transaction.get('hireTerms', link.recordId);
        return buildSignedPage(transaction, await signOnline(transaction, terms, { form: form.data, ipAddress }));
      });
      return sendPage(reply.status(status), page);
    },
  );
}
