import type { DraftForm } from '@/hooks/useDraftForm';
import type { ScaffoldRow } from '@/hooks/useScaffoldRows';
import { createId } from '@/services/ids';
import { findRecord, signRecord } from '@/services/recordService';
import type { InputOf, RecordOf } from '@soleboard/core/records/registry';
import { handoverDefinition } from '@soleboard/core/records/site/handover';
import { handoverChecklist } from '@soleboard/core/site/checklists';
import { canSignInspections } from '@soleboard/core/site/inspectors';
import { copyHandoverDetails, findHandoverError } from '@soleboard/core/site/reports';
import * as z from 'zod';
import { readDrawingDetails } from '../common/drawingDetails';

const baseSchema = handoverDefinition.input.extend({
  signature: z.string().min(1, 'Sign the certificate.'),
  isClientAbsent: z.boolean(),
});
type HandoverFormValues = z.output<typeof baseSchema>;
export type HandoverForm = DraftForm<HandoverFormValues>;

function toHandoverInput({ isClientAbsent, ...input }: HandoverFormValues): InputOf<'handovers'> {
  return isClientAbsent ? { ...input, clientName: '', clientSignature: null } : input;
}

export const handoverFormSchema = baseSchema.superRefine((values, context) => {
  const error =
    values.isClientAbsent || values.clientSignature
      ? findHandoverError(toHandoverInput(values))
      : { field: 'clientSignature', message: 'Ask the client to sign, or say that nobody is here.' };
  if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
});

export function hasSignature({ signature, clientSignature }: HandoverFormValues): boolean {
  return Boolean(signature || clientSignature);
}

/** Starts from the scaffold's drawing and previous certificate, with the stricter limits and the newer wording. */
export function getHandoverFormValues(
  { scaffold, job, tag, inspector }: ScaffoldRow,
  user: RecordOf<'users'>,
): HandoverFormValues {
  const client = findRecord('clients', job.clientId);
  const drawing = findRecord('drawings', scaffold.drawingId);
  const details = (drawing && readDrawingDetails(drawing, job)) ?? tag.certificate;
  const isDrawingNewer = drawing !== undefined && drawing.updatedAt > (tag.certificate?.signedAt ?? '');
  const wording = isDrawingNewer ? details : tag.certificate;
  const defaultInspector = findRecord('users', findRecord('companies', user.companyId)?.defaultInspectorId);
  return {
    scaffoldId: scaffold.id,
    items: handoverChecklist.map(({ label }) => ({ label, ok: false, note: '' })),
    loadClass: Math.min(scaffold.loadClass, details?.loadClass ?? Infinity),
    loadedLiftCount: tag.certificate?.loadedLiftCount ?? 1,
    designBasis: wording?.designBasis ?? '',
    ties: wording?.ties ?? '',
    allowsSheeting: details?.allowsSheeting === true && tag.certificate?.allowsSheeting !== false,
    restrictions: tag.certificate?.restrictions ?? '',
    inspectorId: [inspector, defaultInspector, user].find(canSignInspections)?.id ?? null,
    photoKeys: [],
    signature: '',
    isClientAbsent: false,
    clientName: job.siteContactName || (client?.isPrivate ? client.name : ''),
    clientSignature: null,
    tagFitted: scaffold.tagFitted,
  };
}

/** Queues the signed certificate and returns its id. */
export async function signHandover(
  scaffold: RecordOf<'scaffolds'>,
  signer: RecordOf<'users'>,
  values: HandoverFormValues,
): Promise<string> {
  const id = createId();
  const certificate = { ...toHandoverInput(values), scaffoldDescription: scaffold.description };
  const preview = {
    ...copyHandoverDetails(scaffold, signer, findRecord('users', values.inspectorId)),
    clientSignedAt: values.isClientAbsent ? null : new Date().toISOString(),
  };
  // The server does the same on receipt. Until then, the tag must already show the certificate's loading.
  const patch = { loadClass: values.loadClass, tagFitted: values.tagFitted };
  await signRecord('handovers', id, certificate, preview, [{ collection: 'scaffolds', id: scaffold.id, patch }]);
  return id;
}
