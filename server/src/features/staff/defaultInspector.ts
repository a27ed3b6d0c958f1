import { canInspect } from '@soleboard/core/records/staff/user';
import { createInvalidError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';

/** Hands the jobs of `userId`, who can no longer inspect, to the default inspector, if there is another. */
export async function releaseInspector(transaction: RecordTransaction, userId: string): Promise<void> {
  let company = await transaction.getCompany();
  if (company.defaultInspectorId === userId) {
    company = await transaction.update('companies', company.id, { defaultInspectorId: null });
  }
  for (const job of await transaction.list('jobs', { inspectorId: userId })) {
    const isFinished = job.status === 'struck' || job.status === 'closed';
    await transaction.update('jobs', job.id, { inspectorId: isFinished ? null : company.defaultInspectorId });
  }
}

export const defaultInspectorBehaviour: RecordBehaviour<'companies'> = {
  async prepareWrite(transaction, { input: { defaultInspectorId }, previous }) {
    if (!defaultInspectorId || defaultInspectorId === previous?.defaultInspectorId) return;
    const user = await transaction.find('users', defaultInspectorId);
    if (!user || !canInspect(user)) {
      throw createInvalidError({ defaultInspectorId: 'Choose an inspector, a manager or an owner.' });
    }
  },

  /** A new default inspector takes over the live jobs that have none. */
  async handleChange(transaction, { previous, current }) {
    const inspectorId = current?.defaultInspectorId;
    if (!previous || !inspectorId || inspectorId === previous.defaultInspectorId) return;
    for (const job of await transaction.list('jobs', { status: 'live', inspectorId: null })) {
      await transaction.update('jobs', job.id, { inspectorId });
    }
  },
};
