import { getToday } from '@/hooks/useToday';
import { UserError } from '@/services/errors';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import * as fields from '@soleboard/core/records/fields';
import type { RecordOf } from '@soleboard/core/records/registry';
import { scaffoldDefinition } from '@soleboard/core/records/site/scaffold';
import { getLondonDate, getLondonInstant } from '@soleboard/core/rules/calendar';
import { findScaffoldDateError } from '@soleboard/core/site/scaffoldDates';
import { createTagCode } from '@soleboard/core/site/tagCode';
import * as z from 'zod';
import { readDrawingDetails } from '../common/drawingDetails';

type Scaffold = RecordOf<'scaffolds'>;

const DEFAULT_LOAD_CLASS = 3;

export const scaffoldFormSchema = scaffoldDefinition.input
  .pick({ description: true, loadClass: true, drawingId: true, priorInspectionDate: true })
  .extend({ isAlreadyStanding: z.boolean(), handoverDate: fields.allowBlank(fields.date) })
  .refine((values) => !values.isAlreadyStanding || values.handoverDate !== null, {
    path: ['handoverDate'],
    error: 'Choose the day it was handed over.',
  });

type ScaffoldFormValues = z.output<typeof scaffoldFormSchema>;

export function getScaffoldFormValues(scaffold: Scaffold | null): ScaffoldFormValues {
  return {
    description: scaffold?.description ?? '',
    loadClass: scaffold?.loadClass ?? DEFAULT_LOAD_CLASS,
    drawingId: scaffold?.drawingId ?? null,
    isAlreadyStanding: Boolean(scaffold?.handedOverAt),
    handoverDate: scaffold?.handedOverAt ? getLondonDate(scaffold.handedOverAt) : null,
    priorInspectionDate: scaffold?.priorInspectionDate ?? null,
  };
}

/** Returns the values that a new scaffold takes from `drawing`. */
export function getDrawingFormValues(
  drawing: RecordOf<'drawings'>,
  job: RecordOf<'jobs'>,
): Pick<ScaffoldFormValues, 'drawingId' | 'description' | 'loadClass'> {
  return {
    drawingId: drawing.id,
    description: getDrawingTitle(drawing),
    loadClass: readDrawingDetails(drawing, job)?.loadClass ?? DEFAULT_LOAD_CLASS,
  };
}

/** Keeps the stored time of day while the date is unchanged. */
function getHandoverTime(
  { isAlreadyStanding, handoverDate }: ScaffoldFormValues,
  scaffold: Scaffold | null,
): string | null {
  if (!isAlreadyStanding || !handoverDate) return null;
  if (scaffold?.handedOverAt && getLondonDate(scaffold.handedOverAt) === handoverDate) return scaffold.handedOverAt;
  return getLondonInstant(handoverDate, '00:00').toISOString();
}

/** Returns the scaffold's id. A new scaffold gets its tag code here, so that it needs no signal. */
export async function saveScaffoldForm(
  jobId: string,
  scaffold: Scaffold | null,
  values: ScaffoldFormValues,
): Promise<string> {
  const { description, loadClass, drawingId, isAlreadyStanding } = values;
  const dates = {
    handedOverAt: getHandoverTime(values, scaffold),
    priorInspectionDate: isAlreadyStanding ? values.priorInspectionDate : null,
  };
  const error = findScaffoldDateError(dates, scaffold, getToday());
  if (error) {
    throw new UserError(error.message, {
      [error.field === 'handedOverAt' ? 'handoverDate' : error.field]: error.message,
    });
  }
  const id = scaffold?.id ?? createId();
  const tagCode = scaffold?.tagCode ?? createTagCode(createId());
  await saveRecord('scaffolds', id, { jobId, tagCode, description, loadClass, drawingId, ...dates });
  return id;
}
