import { getDefinition, type InputOf } from '@soleboard/core/records/registry';
import { DuplicateIndex } from '@soleboard/core/transfer/duplicates';
import {
  IMPORT_BATCH_SIZE,
  type ImportCollection,
  type Importer,
  type ImportResult,
} from '@soleboard/core/transfer/importer';
import { importers } from '@soleboard/core/transfer/importers';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { saveRecord } from '../../records/saveRecord';
import { runUserWrite } from '../../records/userWrite';

/** Duplicates are found again under the company's lock, so a retried or concurrent import adds nothing twice. */
export function registerImportRoute(api: Api, collection: ImportCollection): void {
  const { label, writers, input } = getDefinition(collection);
  const importer: Importer<ImportCollection> = importers[collection];
  const body = z.object({
    rows: z.array(input).max(IMPORT_BATCH_SIZE, `Send ${IMPORT_BATCH_SIZE} rows at most in one request.`),
  });

  api.post(
    `/imports/${collection}`,
    {
      config: { access: writers },
      schema: { summary: `Import ${label} records, skipping duplicates`, tags: [collection], body },
    },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user): Promise<ImportResult> => {
        const storedRecords = new DuplicateIndex(importer, await transaction.list(collection));
        const result = { addedCount: 0, updatedCount: 0 };
        for (const row of request.body.rows as InputOf<ImportCollection>[]) {
          const match = storedRecords.find(row);
          if (!match) {
            storedRecords.add(await saveRecord(transaction, { user }, { collection, id: randomUUID(), body: row }));
            result.addedCount += 1;
          } else if (match.changes) {
            await saveRecord(transaction, { user }, { collection, id: match.record.id, body: match.changes });
            result.updatedCount += 1;
          }
        }
        return result;
      }),
  );
}
