import { emailDocumentSchema } from '@soleboard/core/records/company/message';
import { getJobId, isSigned } from '@soleboard/core/records/definition';
import { collections, getDefinition, getRecordPath, type Collection } from '@soleboard/core/records/registry';
import { formatDocumentTitle } from '@soleboard/core/rules/text';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { getUser } from '../auth/authentication';
import type { Api } from '../http/api';
import { queueRequestedMail } from '../mail/requestedMail';
import { idParamsSchema, registerRecordAction } from '../records/actions';
import { listBehaviours } from '../records/behaviour';
import { CompanyRecords } from '../records/CompanyRecords';
import { getVisibleRecord } from '../records/visibility';
import { buildDocumentSource, getRecordPdf, hasDocument, type Pdf } from './recordPdf';

const documentQuerySchema = z.object({}).catchall(z.string());

export function sendPdf(reply: FastifyReply, pdf: Pdf): FastifyReply {
  const filename = pdf.filename.replace(/[^\w.-]+/g, '-');
  return reply.type('application/pdf').header('content-disposition', `inline; filename="${filename}"`).send(pdf.bytes);
}

function registerCollectionRoutes(api: Api, collection: Collection): void {
  const { label, readers } = getDefinition(collection);

  api.get(
    `${getRecordPath(collection, ':id')}/pdf`,
    {
      config: { access: readers },
      schema: {
        summary: `Get the PDF of one ${label}`,
        tags: [collection],
        params: idParamsSchema,
        querystring: documentQuerySchema,
      },
    },
    async (request, reply) => {
      const user = getUser(request);
      const records = new CompanyRecords(api.services, user.companyId);
      const record = await getVisibleRecord(records, { user }, collection, request.params.id);
      for (const behaviour of listBehaviours(api.services, collection)) {
        await behaviour.prepareDocument?.(records, record, { viewer: { user }, query: request.query });
      }
      return sendPdf(reply, await getRecordPdf(records, { collection, id: record.id }, request.query, { user }));
    },
  );

  registerRecordAction(api, {
    collection,
    action: 'email',
    summary: `E-mail the PDF of one ${label}`,
    roles: readers,
    body: emailDocumentSchema.extend({ query: documentQuerySchema.default({}) }),
    async run(transaction, record, { to, message, query }) {
      const viewer = transaction.user ? { user: transaction.user } : undefined;
      const source = await buildDocumentSource(transaction, collection, record, query, viewer);
      const company = await transaction.getCompany();
      const title = formatDocumentTitle(source.filename);
      return queueRequestedMail(transaction, {
        to,
        recordId: record.id,
        jobId: getJobId(record),
        subject: `${title} from ${company.name}`,
        paragraphs: [message || `Please find attached: ${title}.`],
        // An unsigned record is attached as it is now, in case it is edited before the mail goes.
        attachment: isSigned(record) ? { collection, id: record.id, query } : source,
      });
    },
  });
}

export function registerDocumentRoutes(api: Api): void {
  for (const collection of collections) {
    if (hasDocument(api.services, collection)) registerCollectionRoutes(api, collection);
  }
}
