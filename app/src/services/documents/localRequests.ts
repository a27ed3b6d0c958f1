/** The documents that a device can build from its own records. */
import { getDevice } from '@/device/current';
import { isVoided } from '@soleboard/core/records/definition';
import type { Collection, RecordOf } from '@soleboard/core/records/registry';
import { getLondonDate } from '@soleboard/core/rules/calendar';
import { createDrawingRequest, createLoadListRequest } from '@soleboard/documents/drawings/requests';
import type { DocumentRequest } from '@soleboard/documents/registry';
import {
  createHandoverRequest,
  createInspectionRequest,
  createRegisterRequest,
  createTagRequest,
} from '@soleboard/documents/site/requests';
import { createHireTermsRequest } from '@soleboard/documents/terms/requests';
import { findRecord } from '../recordService';
import { buildEquipmentRegisterRequest, buildSafetyDocRequest, buildTrainingMatrixRequest } from './safetyRequests';
import { getParties, listRecords } from './storedRecords';
import { buildTimesheetRequest } from './timesheetRequest';

type Query = Record<string, string>;
type RequestBuilder<Name extends Collection> = (record: RecordOf<Name>, query: Query) => DocumentRequest | null;

/** A closed job's inspections may not all be on the device, and a partial register would mislead. */
function buildRegisterRequest(job: RecordOf<'jobs'>): DocumentRequest | null {
  if (job.status === 'closed') return null;
  const inspections = listRecords('inspections').filter(({ jobId }) => jobId === job.id);
  return createRegisterRequest(inspections, getParties(job.id));
}

/**
 * Only the server issues a final. The device can reprint one from the content stored with it. An outdated one would
 * come out differently, so it is reprinted as a draft.
 */
function buildDrawingRequest(drawing: RecordOf<'drawings'>, query: Query): DocumentRequest | null {
  const drawnBy = findRecord('users', drawing.createdBy)?.name ?? '';
  const partOverrides = findRecord('companies', drawing.companyId)?.partOverrides ?? [];
  const source = {
    drawing,
    drawnBy,
    partOverrides,
    parties: getParties(drawing.jobId),
    date: getLondonDate(new Date()),
  };
  if (query.document === 'load-list') return createLoadListRequest(source);
  const revision = query.revision ?? (query.final === 'true' ? drawing.revision : null);
  if (!revision) return createDrawingRequest({ ...source, isFinal: false });
  const final = drawing.finals.find((candidate) => candidate.revision === revision);
  if (!final) return null;
  const issued = { ...drawing, ...final.content, revision };
  return createDrawingRequest({
    ...source,
    drawing: issued,
    date: getLondonDate(final.issuedAt),
    isFinal: !final.isOutdated,
  });
}

const requestBuilders: { [Name in Collection]?: RequestBuilder<Name> } = {
  safetyDocs: buildSafetyDocRequest,
  equipmentItems: buildEquipmentRegisterRequest,
  trainingRecords: buildTrainingMatrixRequest,
  drawings: buildDrawingRequest,
  jobs: buildRegisterRequest,
  timesheets: buildTimesheetRequest,
  hireTerms: (terms, query) => (query.scan ? null : createHireTermsRequest(terms, getParties(terms.jobId))),
  scaffolds: (scaffold) => createTagRequest(scaffold, getParties(scaffold.jobId), getDevice().serverUrl),
  handovers: (handover) => createHandoverRequest(handover, getParties(handover.jobId)),
  inspections: (inspection) => createInspectionRequest(inspection, getParties(inspection.jobId)),
};

/** Returns null if only the server can make this document. */
export function findLocalRequest<Name extends Collection>(
  collection: Name,
  id: string,
  query: Query,
): DocumentRequest | null {
  const record = findRecord(collection, id);
  const buildRequest: RequestBuilder<Name> | undefined = requestBuilders[collection];
  const request = record && buildRequest?.(record, query);
  if (!record || !request) return null;
  return isVoided(record) ? { ...request, watermark: 'VOID' } : request;
}
