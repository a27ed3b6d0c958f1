import { buildScaffold, RULES_VERSION } from '@soleboard/core/scaffold/build';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { runRecordTransaction, type RecordTransaction } from '../../records/RecordTransaction';
import type { Task } from '../../tasks/TaskQueue';
import { deriveStoredResults } from './storedResults';
import { drawings } from './tables';

interface DrawingKey {
  companyId: string;
  id: string;
}

const BATCH_SIZE = 50;

/** Leaves `updatedAt` as it is, because a later one would bring a closed job's drawings back onto every device. */
async function recheckDrawing(transaction: RecordTransaction, id: string): Promise<void> {
  const drawing = await transaction.find('drawings', id);
  if (!drawing) return;
  const result = buildScaffold(drawing);
  if (!result.ok) {
    transaction.services.logger.warn({ drawingId: id, fields: result.fields }, 'A stored drawing does not build');
    return;
  }
  const { partOverrides } = await transaction.getCompany();
  await transaction.executor
    .update(drawings)
    .set({ ...deriveStoredResults(result.model, partOverrides, drawing), syncRevision: transaction.takeRevision() })
    .where(and(eq(drawings.companyId, transaction.companyId), eq(drawings.id, id)));
}

/** Recomputes the results that were stored under an earlier `RULES_VERSION`. Each run queues the next batch. */
export const recheckDrawingsTask: Task<{ after?: DrawingKey }> = {
  name: 'recheck-drawings',
  retryLimit: 5,
  runsAtStartup: true,
  async run(services, { after }) {
    const keys = await services.database
      .select({ companyId: sql<string>`${drawings.companyId}`, id: sql<string>`${drawings.id}` })
      .from(drawings)
      .where(
        and(
          isNull(drawings.deletedAt),
          sql`coalesce((${drawings.checkResults} -> 0 ->> 'rulesVersion')::integer, 1) < ${RULES_VERSION}`,
          after && sql`(${drawings.companyId}, ${drawings.id}) > (${after.companyId}, ${after.id})`,
        ),
      )
      .orderBy(drawings.companyId, drawings.id)
      .limit(BATCH_SIZE);
    for (const { companyId, id } of keys) {
      await runRecordTransaction(services, { companyId }, (transaction) => recheckDrawing(transaction, id));
    }
    if (keys.length === BATCH_SIZE) await services.tasks.enqueue(recheckDrawingsTask, { after: keys[BATCH_SIZE - 1] });
  },
};
