import { formatDrawingReference } from '@soleboard/core/records/drawings/labels';
import { deriveRevision, findIssuableRevision, getDrawingContent } from '@soleboard/core/records/drawings/revisions';
import type { RecordOf } from '@soleboard/core/records/registry';
import { isOfficeRole } from '@soleboard/core/records/roles';
import {
  createDrawingRequest,
  createLoadListRequest,
  formatDrawingFilename,
  type DrawingSource,
} from '@soleboard/documents/drawings/requests';
import { isEqual } from 'lodash-es';
import * as z from 'zod';
import type { User } from '../../auth/sessions';
import { ApiError, createForbiddenError, createNotFoundError, createRuleError, parseOrRefuse } from '../../http/errors';
import { storeMedia } from '../../media/storage';
import { loadDocument } from '../../pdf/recordPdf';
import type { DocumentSource, RecordBehaviour } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';
import { runRecordTransaction } from '../../records/RecordTransaction';
import { buildModelOrRefuse } from './drawingModel';

type Drawing = RecordOf<'drawings'>;

/** With none of these, the PDF is the current draft. */
const querySchema = z
  .object({
    /** The current revision's final, which an office user's first request issues. */
    final: z.stringbool({ error: 'Set final to true or false.' }).default(false),
    /** An issued final, by its letter. With `final`, the next letter issues an outdated final again. */
    revision: z.string().toUpperCase().optional(),
    document: z.literal('load-list', 'Set document to load-list, or leave it out.').optional(),
  })
  .refine(
    ({ final, revision, document }) => !(document && (final || revision)),
    'Ask for the load list or a final, not both.',
  );

async function loadDrawingSource(records: CompanyRecords, drawing: Drawing): Promise<DrawingSource> {
  const author = drawing.createdBy ? await records.find('users', drawing.createdBy) : null;
  return {
    drawing,
    parties: await records.getParties(drawing.jobId),
    partOverrides: (await records.getCompany()).partOverrides,
    date: records.today,
    drawnBy: author?.name ?? '',
  };
}

/** Runs the checks again instead of reading `checkResults`, which may predate a change to the rules. */
function assertChecksPass(drawing: Drawing): void {
  const failures = buildModelOrRefuse(drawing).checks.filter((check) => !check.pass);
  if (failures.length === 0) return;
  throw createRuleError('checksFail', `Only a draft can be made while a check fails. ${failures[0].message}`, {
    failedRules: failures.map((check) => check.rule),
  });
}

/** Renders and stores `drawing.revision`. Of simultaneous requests, the first to commit is kept. */
async function issueFinal(records: CompanyRecords, drawing: Drawing, user: User): Promise<void> {
  const request = createDrawingRequest({ ...(await loadDrawingSource(records, drawing)), isFinal: true });
  const { bytes } = await loadDocument(records, request);
  const pdfKey = await storeMedia(records, { bytes, contentType: 'application/pdf' });
  const content = getDrawingContent(drawing);
  await runRecordTransaction(records.services, { companyId: records.companyId, user }, async (transaction) => {
    const latest = await transaction.get('drawings', drawing.id);
    if (
      ![latest.revision, findIssuableRevision(latest)].includes(drawing.revision) ||
      !isEqual(getDrawingContent(latest), content)
    ) {
      throw new ApiError(
        409,
        'changed',
        'The drawing was changed while its PDF was being made. Check it and try again.',
      );
    }
    if (latest.finals.some((final) => final.revision === drawing.revision)) return;
    const finals = [
      ...latest.finals,
      { revision: drawing.revision, pdfKey, issuedAt: records.now, issuedByName: user.name, content },
    ];
    await transaction.update('drawings', drawing.id, { finals, ...deriveRevision(content, finals) });
  });
}

async function getIssuedSource(records: CompanyRecords, drawing: Drawing, revision: string): Promise<DocumentSource> {
  const final = drawing.finals.find((candidate) => candidate.revision === revision);
  if (!final) throw createNotFoundError('revision');
  const reference = formatDrawingReference((await records.get('jobs', drawing.jobId)).number, drawing.number);
  return { filename: formatDrawingFilename(reference, revision, true), mediaKey: final.pdfKey };
}

export const drawingDocumentHooks: RecordBehaviour<'drawings'> = {
  async prepareDocument(records, drawing, { viewer: { user }, query }) {
    const { final, revision = drawing.revision } = parseOrRefuse(querySchema, query);
    if (!final || revision !== findIssuableRevision(drawing)) return;
    assertChecksPass(drawing);
    if (!isOfficeRole(user.role)) throw createForbiddenError('The office has not issued this revision yet.');
    await issueFinal(records, { ...drawing, revision }, user);
  },

  async buildDocument(records, drawing, query) {
    const { final, revision, document } = parseOrRefuse(querySchema, query);
    if (document) return createLoadListRequest(await loadDrawingSource(records, drawing));
    if (final) assertChecksPass(drawing);
    if (revision) return getIssuedSource(records, drawing, revision);
    if (final) {
      if (!drawing.pdfKey) {
        throw createRuleError('notIssued', 'This revision has not been issued. Issue its final PDF first.');
      }
      return getIssuedSource(records, drawing, drawing.revision);
    }
    return createDrawingRequest({ ...(await loadDrawingSource(records, drawing)), isFinal: false });
  },
};
