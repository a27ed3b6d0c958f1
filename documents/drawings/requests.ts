/** Maps a drawing record to its documents' input, for the server and for a device without signal. */
import type { PartOverride } from '@soleboard/core/records/company/partOverride';
import { formatDrawingReference, getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import { findIssuableRevision, getDrawingContent } from '@soleboard/core/records/drawings/revisions';
import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import type { DocumentRequest } from '../registry';
import type { DrawingDocumentData } from './data';

export interface DrawingSource {
  drawing: RecordOf<'drawings'>;
  parties: Parties;
  partOverrides: PartOverride[];
  date: CalendarDate;
  drawnBy: string;
}

function createDocumentData(
  { drawing, parties, partOverrides, date, drawnBy }: DrawingSource,
  isFinal: boolean,
): DrawingDocumentData {
  const { revision, sparesPercent, extraLines } = drawing;
  return {
    ...getDrawingContent(drawing),
    name: getDrawingTitle(drawing),
    reference: formatDrawingReference(parties.job?.number ?? null, drawing.number),
    parties,
    revision,
    isFinal,
    date,
    drawnBy,
    sparesPercent,
    extraLines,
    partOverrides,
  };
}

export function formatDrawingFilename(reference: string, revision: string, isFinal: boolean): string {
  return `Drawing-${reference}-Rev-${revision}${isFinal ? '' : '-draft'}.pdf`;
}

export function createDrawingRequest(source: DrawingSource & { isFinal: boolean }): DocumentRequest {
  const data = createDocumentData(source, source.isFinal);
  return { kind: 'drawing', data, filename: formatDrawingFilename(data.reference, data.revision, data.isFinal) };
}

export function createLoadListRequest(source: DrawingSource): DocumentRequest {
  const isAsIssued = findIssuableRevision(source.drawing) === null;
  const data = { ...createDocumentData(source, isAsIssued), loadTicks: source.drawing.loadTicks };
  return { kind: 'loadList', data, filename: `Load-list-${data.reference}.pdf` };
}
