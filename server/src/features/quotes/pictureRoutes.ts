/** What an open quote's page loads after its HTML. */
import type { QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import { renderPictureSvg } from '@soleboard/core/scaffold/views/picture';
import { buildScene } from '@soleboard/viewer/buildScene';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { ApiError, createNotFoundError } from '../../http/errors';
import { tokenParamsSchema } from '../../links/ClientLinks';
import { createMediaUrl } from '../../media/storage';
import { getRecordPdf } from '../../pdf/recordPdf';
import { sendPdf } from '../../pdf/routes';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { Services } from '../../services';
import { readLink } from './clientAnswer';
import { quoteLinks, type Quote } from './quoteRecord';

const indexParamsSchema = tokenParamsSchema.extend({ index: z.coerce.number().int().min(0) });

async function getOpenQuote(services: Services, token: string): Promise<{ records: CompanyRecords; quote: Quote }> {
  const { records, link } = await quoteLinks.resolve(services, token);
  const open = await readLink(records, link);
  if (typeof open === 'string') throw new ApiError(410, 'linkSpent', 'This quote’s link no longer works.');
  return { records, quote: open.quote };
}

async function getDrawing(
  services: Services,
  { token, index }: z.output<typeof indexParamsSchema>,
): Promise<QuotedDrawing> {
  const drawing = (await getOpenQuote(services, token)).quote.drawings[index];
  if (!drawing) throw createNotFoundError('drawing');
  return drawing;
}

export function registerPictureRoutes(api: Api): void {
  const path = quoteLinks.getPath();
  const config = { access: 'link' } as const;
  const indexed = { config, schema: { hide: true, params: indexParamsSchema } };

  api.get(`${path}/drawings/:index/scene.json`, indexed, async (request) => {
    const result = buildScaffold(await getDrawing(api.services, request.params));
    if (!result.ok) throw createNotFoundError('drawing');
    return buildScene(result.model);
  });

  api.get(`${path}/drawings/:index/picture.svg`, indexed, async (request, reply) => {
    const svg = renderPictureSvg(await getDrawing(api.services, request.params));
    if (!svg) throw createNotFoundError('drawing');
    return reply.type('image/svg+xml').send(svg);
  });

  // A media URL is short-lived, so a lazily loaded photo gets a fresh one.
  api.get(`${path}/photos/:index`, indexed, async (request, reply) => {
    const { records, quote } = await getOpenQuote(api.services, request.params.token);
    const key = quote.photoKeys[request.params.index];
    if (!key) throw createNotFoundError('picture');
    return reply.redirect(createMediaUrl(records, key));
  });

  api.get(`${path}/pdf`, { config, schema: { hide: true, params: tokenParamsSchema } }, async (request, reply) => {
    const { records, quote } = await getOpenQuote(api.services, request.params.token);
    return sendPdf(reply, await getRecordPdf(records, { collection: 'quotes', id: quote.id }));
  });
}
