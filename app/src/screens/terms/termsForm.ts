import { getToday } from '@/hooks/useToday';
import { signRecord } from '@/services/recordService';
import type { Evidence } from '@soleboard/core/records/evidence';
import type { InputOf } from '@soleboard/core/records/registry';
import { hireTermsDefinition, TERMS_DECLARATION, termsSignerSchema } from '@soleboard/core/records/terms/hireTerms';
import { getLondonInstant } from '@soleboard/core/rules/calendar';
import { getCancelUntil } from '@soleboard/core/signing/cancellation';
import type { ShownParties } from '@soleboard/core/signing/shownParties';
import * as z from 'zod';

export const termsFormSchema = hireTermsDefinition.input
  .omit({ jobId: true, charges: true })
  .extend({
    ...termsSignerSchema.shape,
    /** The hash of the content that was on screen when `signatureKey` was drawn. */
    signedContentHash: z.string(),
  })
  .superRefine((values, context) => {
    const addIssue = (field: keyof typeof values, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.method === 'online') return;
    if (values.signerName === '') addIssue('signerName', 'Enter the name of the person signing.');
    if (values.method === 'device') {
      if (!values.signatureKey) addIssue('signatureKey', 'Ask the client to sign.');
      return;
    }
    if (values.scanKeys.length === 0 && !values.scanPdfKey) {
      addIssue('scanKeys', 'Add a photo or scan of the signed paper.');
    }
    if (!values.signedOn) addIssue('signedOn', 'Choose the date written on the paper.');
    else if (values.signedOn > getToday()) addIssue('signedOn', 'The date on the paper cannot be in the future.');
  });

export type TermsFormValues = z.output<typeof termsFormSchema>;
export type TermsContent = Pick<InputOf<'hireTerms'>, 'jobId' | 'method' | 'templateName' | 'termsText' | 'charges'>;

/** Locks the terms on this device, showing the cancellation date at once. The server completes the evidence. */
export async function signTerms(
  termsId: string,
  content: TermsContent,
  values: TermsFormValues,
  shownParties: ShownParties,
): Promise<void> {
  const { client } = shownParties;
  const { signerName, signatureKey, scanKeys, scanPdfKey, signedOn } = values;
  const earlyStart = values.earlyStart && client.isPrivate;
  const proof =
    content.method === 'paper'
      ? { scanKeys, scanPdfKey, signedOn, signatureKey: null }
      : { scanKeys: [], scanPdfKey: null, signedOn: null, signatureKey };
  const signedAt = (proof.signedOn ? getLondonInstant(proof.signedOn, '12:00') : new Date()).toISOString();
  const evidence: Evidence = {
    method: content.method,
    signerName,
    signatureKey: proof.signatureKey,
    signedAt,
    earlyStart,
    receivedAt: signedAt,
    ipAddress: '',
    contentHash: '',
    declaration: content.method === 'device' ? TERMS_DECLARATION : '',
    recordedBy: null,
    note: '',
  };
  const preview = { signedAt, evidence, cancelUntil: client.isPrivate ? getCancelUntil(signedAt) : null };
  await signRecord('hireTerms', termsId, { ...content, ...proof, signerName, earlyStart, shownParties }, preview);
}
