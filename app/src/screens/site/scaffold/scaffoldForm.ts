import { getToday } from '@/hooks/useToday';
import { UserError } from '@/services/errors';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import * as fields from '@soleboard/core/records/fields';
import type { RecordOf } from '@soleboard/core/records/registry';
import { scaffoldDefinition } from '@soleboard/core/records/site/scaffold';
import { getLondonDate, getLondonInstant } from '@soleboard/core/rules/calendar';
import { findScaffoldDateError } from '@soleboard/core/rules/site/scaffoldDates';
import { createTagCode } from '@soleboard/core/rules/site/tagCode';
import * as z from 'zod';

type Scaffold = RecordOf<'scaffolds'>;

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
    loadClass: scaffold?.loadClass ?? 3,
    drawingId: scaffold?.drawingId ?? null,
    isAlreadyStanding: Boolean(scaffold?.handedOverAt),
    handoverDate: scaffold?.handedOverAt ? getLondonDate(scaffold.handedOverAt) : null,
    priorInspectionDate: scaffold?.priorInspectionDate ?? null,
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
  if (error)
    throw new UserError(error.message, {
      [error.field === 'handedOverAt' ? 'handoverDate' : error.field]: error.message,
    });
  const id = scaffold?.id ?? createId();
  const tagCode = scaffold?.tagCode ?? createTagCode(createId());
  await saveRecord('scaffolds', id, { jobId, tagCode, description, loadClass, drawingId, ...dates });
  return id;
}
