import type { DraftForm } from '@/hooks/useDraftForm';
import type { ScaffoldRow } from '@/hooks/useScaffoldRows';
import { createId } from '@/services/ids';
import { signRecord } from '@/services/recordService';
import * as fields from '@soleboard/core/records/fields';
import type { RecordOf } from '@soleboard/core/records/registry';
import { checklistItemSchema } from '@soleboard/core/records/site/checklistItem';
import { inspectionDefinition, type InspectionReason } from '@soleboard/core/records/site/inspection';
import { limits } from '@soleboard/core/rules/limits';
import { inspectionChecklist } from '@soleboard/core/site/checklists';
import {
  copyInspectionDetails,
  findInspectionError,
  isOpenDefect,
  needsSafeExplanation,
} from '@soleboard/core/site/reports';
import type { Tag } from '@soleboard/core/site/tagState';
import * as z from 'zod';
import { getWarningTime } from '../common/eventTime';

const itemSchema = checklistItemSchema.required().extend({ ok: z.boolean().nullable() });
export type FormItem = z.output<typeof itemSchema>;

export function findItemError({ ok, note }: FormItem): string | undefined {
  if (ok === null) return 'Mark this OK or as a defect.';
  return !ok && note.trim() === '' ? 'Say what is wrong.' : undefined;
}

export const inspectionFormSchema = inspectionDefinition.input
  .pick({ reason: true, photoKeys: true, actionTaken: true, actionNeeded: true, safeExplanation: true })
  .extend({
    items: z.array(itemSchema),
    /** When the checklist was last changed. */
    checkedAt: fields.allowBlank(fields.instant),
    result: inspectionDefinition.input.shape.result.nullable(),
    inspectorPosition: fields.requireText('Enter your position. The report must show it.'),
  })
  .superRefine((values, context) => {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const error = findInspectionError(values);
    if (error) addIssue(error.field, error.message);
    if (values.result === null) addIssue('result', 'Choose whether the scaffold is safe to use.');
    if (values.result === 'unsafe' && !values.items.some(isOpenDefect) && !values.actionNeeded) {
      addIssue('actionNeeded', 'Say what must be done before the scaffold can be used.');
    }
  });

export type InspectionFormValues = z.output<typeof inspectionFormSchema>;
export type InspectionForm = DraftForm<InspectionFormValues>;

function getDefaultReason({ state, trigger, latestInspection }: Tag): InspectionReason {
  if (state === 'building') return 'firstUse';
  if (trigger?.isVoid && latestInspection?.result !== 'unsafe') return 'weekly';
  if (state === 'unsafe' || trigger?.kind === 'unsafe') return 'repair';
  return trigger?.kind ?? 'weekly';
}

/** Nothing is answered in advance: the inspector marks every item and chooses the result. */
export function getInspectionFormValues(tag: Tag, inspectorPosition: string): InspectionFormValues {
  return {
    reason: getDefaultReason(tag),
    items: inspectionChecklist.map(({ label }) => ({ label, ok: null, note: '', isFixed: false, photoKeys: [] })),
    checkedAt: null,
    photoKeys: [],
    actionTaken: '',
    actionNeeded: '',
    result: null,
    safeExplanation: '',
    inspectorPosition,
  };
}

function listPhotoKeys({ items, photoKeys }: InspectionFormValues): string[] {
  return [...items.flatMap((item) => (item.ok ? [] : item.photoKeys)), ...photoKeys];
}

/** How many more photos the report can take. */
export function countFreePhotoSlots(values: InspectionFormValues): number {
  return limits.photosPerRecord - listPhotoKeys(values).length;
}

/** Queues the signed report and returns its id. A safe one is dated by its checklist, so it clears no later warning. */
export async function signInspection(
  { scaffold, tag }: ScaffoldRow,
  inspector: RecordOf<'users'>,
  values: InspectionFormValues,
  signature: string,
): Promise<string> {
  const id = createId();
  const isSafe = values.result === 'safe';
  const report = {
    ...values,
    scaffoldId: scaffold.id,
    scaffoldDescription: scaffold.description,
    date: isSafe ? (values.checkedAt ?? new Date().toISOString()) : getWarningTime(tag),
    result: isSafe ? ('safe' as const) : ('unsafe' as const),
    items: values.items.map((item) => (item.ok ? { label: item.label, ok: true, note: '' } : { ...item, ok: false })),
    photoKeys: listPhotoKeys(values),
    safeExplanation: needsSafeExplanation(values) ? values.safeExplanation : '',
    signature,
  };
  await signRecord('inspections', id, report, copyInspectionDetails(scaffold, inspector));
  return id;
}
