import { declineSchema } from '@soleboard/core/quotes/decline';
import { getFieldMessages } from '@soleboard/core/records/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ReactElement } from 'react';
import type { Api } from '../../http/api';
import { tokenParamsSchema, type ClientLink } from '../../links/ClientLinks';
import { createSignedCopyUrl } from '../../links/routes';
import { createPageBrand } from '../../pages/PageLayout';
import { sendPage } from '../../pages/sendPage';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { acceptFormSchema, acceptOnline, readLink, recordOpening, type OpenQuote } from './clientAnswer';
import { declineOnline } from './decline';
import type { RefusedForm } from './pages/AcceptForm';
import { DeclinePage } from './pages/DeclinePage';
import { AcceptedPage, ClosedLinkPage, DeclinedPage } from './pages/OutcomePages';
import { QuotePage, type QuotePageProps } from './pages/QuotePage';
import { registerPictureRoutes } from './pictureRoutes';
import { findClientEmail, quoteLinks } from './quoteRecord';

/** Chat apps fetch a link to preview it as soon as it is pasted. */
const PREVIEW_AGENT_PATTERN = /^WhatsApp|facebookexternalhit|bot[/ ;-]|bot$|preview/i;

interface PageResponse {
  status: number;
  page: ReactElement;
}

function isClientVisit(request: FastifyRequest): boolean {
  const isPreview = request.url.endsWith('?preview') || PREVIEW_AGENT_PATTERN.test(request.headers['user-agent'] ?? '');
  return request.method === 'GET' && !isPreview;
}

/** Calls `render` if the link is open, and otherwise returns the 410 page that says why it is not. */
async function renderLink(
  records: CompanyRecords,
  link: ClientLink,
  render: (open: OpenQuote, props: QuotePageProps) => Promise<ReactElement>,
): Promise<PageResponse> {
  const open = await readLink(records, link);
  if (typeof open === 'string') {
    const brand = createPageBrand(records, await records.getCompany());
    return { status: 410, page: <ClosedLinkPage reason={open} brand={brand} /> };
  }
  const { quote, content } = open;
  const props = {
    content,
    brand: createPageBrand(records, content.parties.company),
    path: quoteLinks.getPath(quote.acceptToken ?? ''),
    asksForEmail: !(await findClientEmail(records, quote)),
  };
  return { status: 200, page: await render(open, props) };
}

function sendResponse(reply: FastifyReply, { status, page }: PageResponse): FastifyReply {
  return sendPage(reply.status(status), page);
}

export function registerClientRoutes(api: Api): void {
  const path = quoteLinks.getPath();
  const config = { access: 'link' } as const;
  const schema = { tags: ['client pages'], security: [], params: tokenParamsSchema };

  const readPage = async (token: string, render: Parameters<typeof renderLink>[2]): Promise<PageResponse> => {
    const { records, link } = await quoteLinks.resolve(api.services, token);
    return renderLink(records, link, render);
  };

  const writePage = (
    token: string,
    write: (transaction: RecordTransaction, open: OpenQuote, props: QuotePageProps) => Promise<ReactElement>,
  ): Promise<PageResponse> =>
    quoteLinks.runTransaction(api.services, token, (transaction, link) =>
      renderLink(transaction, link, (open, props) => write(transaction, open, props)),
    );

  api.get(path, { config, schema: { ...schema, summary: 'Show a quote to its client' } }, async (request, reply) => {
    const { token } = request.params;
    const response = await readPage(token, async ({ quote }, props) => {
      if (!quote.openedAt && isClientVisit(request)) {
        await quoteLinks.runTransaction(api.services, token, recordOpening);
      }
      return <QuotePage {...props} />;
    });
    return sendResponse(reply, response);
  });

  api.post(`${path}/accept`, { config, schema: { ...schema, summary: 'Accept a quote' } }, async (request, reply) => {
    const { token } = request.params;
    const form = acceptFormSchema.safeParse(request.body);
    if (!form.success) {
      const refused = { values: request.body as RefusedForm['values'], messages: getFieldMessages(form.error) };
      const { status, page } = await readPage(token, async (_open, props) => (
        <QuotePage {...props} refused={refused} />
      ));
      return sendResponse(reply, { status: status === 200 ? 400 : status, page });
    }
    const response = await writePage(token, async (transaction, open, props) => {
      const quote = await acceptOnline(transaction, open, form.data, request.ip);
      const copyUrl = createSignedCopyUrl(transaction, { collection: 'quotes', id: quote.id });
      return <AcceptedPage quote={quote} brand={props.brand} copyUrl={copyUrl} />;
    });
    return sendResponse(reply, response);
  });

  api.get(`${path}/decline`, { config, schema: { ...schema, hide: true } }, async (request, reply) =>
    sendResponse(reply, await readPage(request.params.token, async (_open, props) => <DeclinePage {...props} />)),
  );

  api.post(
    `${path}/decline`,
    { config, schema: { ...schema, summary: 'Decline a quote', body: declineSchema } },
    async (request, reply) => {
      const response = await writePage(request.params.token, async (transaction, open, { brand }) => {
        await declineOnline(transaction, open, request.body);
        return <DeclinedPage brand={brand} />;
      });
      return sendResponse(reply, response);
    },
  );

  registerPictureRoutes(api);
}
