/** Rules of inspection reports and handover certificates that the forms and the server share. */
import type { InputOf, RecordOf } from '../records/registry';
import { roleLabels } from '../records/roles';
import type { InspectionReason } from '../records/site/inspection';
import { scaffoldSnapshotSchema } from '../records/site/scaffold';

type User = RecordOf<'users'>;
type Scaffold = RecordOf<'scaffolds'>;
type AnsweredItem = { ok: boolean | null; isFixed?: boolean };

export interface FieldError {
  field: string;
  message: string;
}

export const inspectionTitles: Record<InspectionReason, string> = {
  weekly: 'Weekly inspection',
  firstUse: 'Inspection before first use',
  alteration: 'Inspection after alteration',
  weather: 'Inspection after bad weather',
  incident: 'Inspection after an incident',
  repair: 'Inspection after repair',
};

export function isOpenDefect(item: AnsweredItem): boolean {
  return item.ok === false && !item.isFixed;
}

export function needsSafeExplanation(inspection: { result: string | null; items: readonly AnsweredItem[] }): boolean {
  return inspection.result === 'safe' && inspection.items.some(isOpenDefect);
}

export function findInspectionError(inspection: {
  result: string | null;
  items: readonly AnsweredItem[];
  safeExplanation: string;
}): FieldError | null {
  if (!needsSafeExplanation(inspection) || inspection.safeExplanation) return null;
  return { field: 'safeExplanation', message: 'A defect is still open. Say why the scaffold is safe to use.' };
}

export function findHandoverError(
  handover: Pick<InputOf<'handovers'>, 'clientName' | 'clientSignature' | 'photoKeys'>,
): FieldError | null {
  if (handover.clientSignature && !handover.clientName) {
    return { field: 'clientName', message: 'Enter the name of the person signing for the client.' };
  }
  if (!handover.clientSignature && handover.photoKeys.length === 0) {
    return {
      field: 'photoKeys',
      message: 'Nobody is signing for the client, so add a photo of the finished scaffold.',
    };
  }
  return null;
}

/** Returns the details that an inspection copies from other records when it is signed. */
export function copyInspectionDetails(scaffold: Scaffold, inspector: User): Partial<RecordOf<'inspections'>> {
  return {
    jobId: scaffold.jobId,
    scaffold: scaffoldSnapshotSchema.parse(scaffold),
    inspectorId: inspector.id,
    inspectorName: inspector.name,
  };
}

/** Returns the details that a handover copies from other records when it is signed. */
export function copyHandoverDetails(
  scaffold: Scaffold,
  signer: User,
  inspector: User | null | undefined,
): Partial<RecordOf<'handovers'>> {
  return {
    jobId: scaffold.jobId,
    scaffold: scaffoldSnapshotSchema.parse(scaffold),
    signerName: signer.name,
    signerPosition: roleLabels[signer.role],
    inspectorName: inspector?.name ?? '',
  };
}
