import type { PartOverride } from '@soleboard/core/records/company/partOverride';
import type { LoadTick } from '@soleboard/core/records/drawings/drawing';
import type { Parties } from '@soleboard/core/records/parties';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import { extendLoadList } from '@soleboard/core/scaffold/loadList';
import type { DrawingInput, LoadList, ScaffoldModel } from '@soleboard/core/scaffold/model';
import type { ExtraLine } from '@soleboard/core/scaffold/extraLine';

/** The input of both the A3 drawing and the A4 load list. */
export interface DrawingDocumentData extends DrawingInput {
  parties: Parties;
  name: string;
  /** For example `J-0012-01`. */
  reference: string;
  /** For example `A`. */
  revision: string;
  isFinal: boolean;
  date: CalendarDate;
  drawnBy: string;
  sparesPercent: number;
  extraLines: ExtraLine[];
  partOverrides?: PartOverride[];
  /** Omitted on the A3 drawing, whose tick boxes stay empty. */
  loadTicks?: LoadTick[];
}

export interface BuiltDrawing {
  data: DrawingDocumentData;
  model: ScaffoldModel;
  /** With spares and hand-added lines. */
  loadList: LoadList;
  /** True if `data.isFinal` is false or any check fails. */
  isDraft: boolean;
  /** For example `J-0012-01 · Rev A`. */
  fullReference: string;
}

export function buildDrawing(data: DrawingDocumentData): BuiltDrawing {
  const result = buildScaffold(data);
  if (!result.ok) throw new Error(`Drawing "${data.reference}" has invalid params: ${result.message}`);
  const { model } = result;
  return {
    data,
    model,
    loadList: extendLoadList(model.loadList, data, data.partOverrides ?? []),
    isDraft: !data.isFinal || model.summary.failCount > 0,
    fullReference: joinParts([data.reference, `Rev ${data.revision}`]),
  };
}
