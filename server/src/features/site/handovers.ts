import type { RecordOf } from '@soleboard/core/records/registry';
import { canSignInspections } from '@soleboard/core/site/inspectors';
import { copyHandoverDetails, findHandoverError } from '@soleboard/core/site/reports';
import { createHandoverRequest } from '@soleboard/documents/site/requests';
import { maxBy } from 'lodash-es';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { assertNoFieldError, getWriter } from './assertions';
import { getScaffoldAsSigned, refreshScaffold } from './tags';

async function findCertificateInForce(
  transaction: RecordTransaction,
  scaffoldId: string,
): Promise<RecordOf<'handovers'> | undefined> {
  return maxBy(await transaction.list('handovers', { scaffoldId, voidedAt: null }), 'signedAt');
}

/** If `voided` was in force, the scaffold returns to the load class of the certificate before it. */
async function restoreLoadClass(transaction: RecordTransaction, voided: RecordOf<'handovers'>): Promise<void> {
  const certificate = await findCertificateInForce(transaction, voided.scaffoldId);
  if (certificate && maxBy([certificate, voided], 'signedAt') === voided) {
    await transaction.update('scaffolds', voided.scaffoldId, { loadClass: certificate.loadClass });
  }
}

/** Copies a new certificate's load class and inspector to its scaffold and job, unless a later one has already synced. */
async function applyHandover(transaction: RecordTransaction, handover: RecordOf<'handovers'>): Promise<void> {
  const { scaffoldId, loadClass, tagFitted, inspectorId } = handover;
  if ((await findCertificateInForce(transaction, scaffoldId))?.signedAt !== handover.signedAt) return;
  const { jobId } = await transaction.update('scaffolds', scaffoldId, { loadClass, tagFitted });
  if (inspectorId && canSignInspections(await transaction.find('users', inspectorId))) {
    await transaction.update('jobs', jobId, { inspectorId });
  }
}

export const handoverBehaviour: RecordBehaviour<'handovers'> = {
  async prepareWrite(transaction, { input, body }) {
    assertNoFieldError('incomplete', findHandoverError(input));
    const inspector = input.inspectorId ? await transaction.find('users', input.inspectorId) : null;
    const scaffold = await getScaffoldAsSigned(transaction, input.scaffoldId, body);
    return copyHandoverDetails(scaffold, getWriter(transaction), inspector);
  },

  async prepareSigning(_transaction, handover, { signedAt }) {
    return { clientSignedAt: handover.clientSignature ? signedAt : null };
  },

  async buildDocument(records, handover) {
    return createHandoverRequest(handover, await records.getParties(handover.jobId));
  },

  async handleChange(transaction, { previous, current }) {
    if (!current?.signedAt) return;
    if (!previous?.signedAt) await applyHandover(transaction, current);
    if (current.voidedAt && !previous?.voidedAt) await restoreLoadClass(transaction, current);
    await refreshScaffold(transaction, current.scaffoldId);
  },
};
