import type { Effect } from '@/stores/queueStore';
import type { DrawnSignature } from '@soleboard/core/records/safety/safetyDoc';
import type { Answers } from '@soleboard/core/safety/answers';
import { isDisposal } from '@soleboard/core/safety/forms/defect';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import type { SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { pickShownParties } from '@soleboard/core/signing/shownParties';
import { findRecord, queueAction, signRecord } from './recordService';

export type SafetyInput = Pick<SafetyDoc, 'kind' | 'jobId' | 'equipmentItemId' | 'data'>;

/** Locks the document with its first signature, or adds a later one. `input` is the text that the signer saw. */
export async function signSafetyDoc(
  id: string,
  { kind, jobId, equipmentItemId, data }: SafetyInput,
  signature: DrawnSignature,
): Promise<void> {
  const signatures = [
    ...(findRecord('safetyDocs', id)?.signatures ?? []),
    { ...signature, signedAt: new Date().toISOString() },
  ];
  const job = findRecord('jobs', jobId);
  const client = findRecord('clients', job?.clientId);
  const shownParties = job && client && pickShownParties({ client, job });
  const values = { kind, jobId, equipmentItemId, data, shownParties, signatures: [signature] };
  await signRecord('safetyDocs', id, values, { signatures });
}

export async function addFollowUp(
  { id, kind, equipmentItemId }: SafetyDoc,
  data: Answers,
  userName: string,
): Promise<void> {
  const effects: Effect[] =
    equipmentItemId && isDisposal(data.resolution)
      ? [{ collection: 'equipmentItems', id: equipmentItemId, patch: { retiredOn: data.date } }]
      : [];
  await queueAction('safetyDocs', id, {
    action: 'follow-up',
    label: `${safetyForms[kind].name} followed up`,
    body: { data },
    preview: { followUp: { data, name: userName, recordedAt: new Date().toISOString() } },
    effects,
  });
}
