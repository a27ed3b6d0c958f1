/** The server and a device without signal build their requests here, so both print the same document. */
import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { buildTagUrl } from '@soleboard/core/site/tagCode';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { sortBy } from 'lodash-es';
import type { DocumentRequest } from '../registry';
import { toRegisterEntry } from './register';

function buildFilename(parts: (string | null | undefined)[]): string {
  return `${joinParts(parts, '-').replace(/ /g, '-')}.pdf`;
}

export function createTagRequest(
  scaffold: RecordOf<'scaffolds'>,
  parties: Parties,
  serverUrl: string,
): DocumentRequest {
  return {
    kind: 'scaffoldTag',
    data: { scaffold, parties, url: buildTagUrl(serverUrl, scaffold.tagCode) },
    filename: buildFilename(['Scaffold tag', scaffold.tagCode]),
  };
}

/** `currentParties` is used only until the server has copied the names into the record. */
export function createInspectionRequest(inspection: RecordOf<'inspections'>, currentParties: Parties): DocumentRequest {
  return {
    kind: 'inspection',
    data: { inspection: { ...inspection, pdfKey: null }, parties: inspection.parties ?? currentParties },
    filename: buildFilename([
      'Inspection report',
      inspection.scaffold?.tagCode,
      formatInstant(inspection.date, 'D MMM YYYY'),
    ]),
  };
}

/** `currentParties` is used only until the server has copied the names into the record. */
export function createHandoverRequest(handover: RecordOf<'handovers'>, currentParties: Parties): DocumentRequest {
  return {
    kind: 'handover',
    data: {
      handover: { ...handover, pdfKey: null, originalPdfKey: null },
      parties: handover.parties ?? currentParties,
    },
    filename: buildFilename(['Handover certificate', handover.scaffold?.tagCode]),
  };
}

export function createRegisterRequest(
  inspections: readonly RecordOf<'inspections'>[],
  parties: Parties,
): DocumentRequest {
  return {
    kind: 'inspectionRegister',
    data: { entries: sortBy(inspections, 'date').map(toRegisterEntry), parties },
    filename: buildFilename(['Inspection register', formatJobReference(parties.job?.number ?? null)]),
  };
}
