import { formatDrawingReference } from '@soleboard/core/records/drawings/labels';
import type { InputOf, RecordOf } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { OPTION_LABELS } from '@soleboard/core/scaffold/options';
import { paramsSchemas } from '@soleboard/core/scaffold/params';

type DrawingDetails = Pick<InputOf<'handovers'>, 'loadClass' | 'designBasis' | 'ties' | 'allowsSheeting'>;

/** Returns what a drawing says about the scaffold built from it, or null if its parameters are invalid. */
export function readDrawingDetails(drawing: RecordOf<'drawings'>, job: RecordOf<'jobs'>): DrawingDetails | null {
  const params = paramsSchemas[drawing.type].safeParse(drawing.params).data;
  if (!params) return null;
  const { compliance } = params;
  const drawingReference = `Drawing ${formatDrawingReference(job.number, drawing.number)}, revision ${drawing.revision}`;
  return {
    loadClass: params.dutyClass,
    designBasis: joinParts([
      drawing.pdfKey ? drawingReference : `${drawingReference} (draft)`,
      compliance && `${OPTION_LABELS.complianceKind[compliance.kind]} ${compliance.reference}`,
    ]),
    ties: OPTION_LABELS.tieType[params.tieType],
    // The certificate then allows sheeting and netting alike, so cover for netting alone is not enough.
    allowsSheeting: params.cladding === 'sheeting' && compliance?.cladding === 'sheeting',
  };
}

/** Returns a warning if a certificate's `terms` allow more than its drawing was checked for. */
export function describeExcess(terms: DrawingDetails, drawn: DrawingDetails | null): string | null {
  if (drawn && terms.loadClass > drawn.loadClass) return `The drawing was checked for class ${drawn.loadClass} only.`;
  return drawn && terms.allowsSheeting && !drawn.allowsSheeting ? 'The drawing was not checked for sheeting.' : null;
}
