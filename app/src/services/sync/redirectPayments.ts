import type { QueueItem } from '@/stores/queueStore';
import type { ErrorBody } from '@soleboard/core/records/protocol';
import { get } from 'lodash-es';
import type { WriteQueue } from './WriteQueue';

/**
 * If `refused` is the conversion of a quote that another device converted first, points the payments queued for its
 * invoice id at `error.invoiceId`. Queued edits and deletions are not redirected: the user has not seen that invoice.
 */
export async function redirectPayments(queue: WriteQueue, refused: QueueItem, error: ErrorBody): Promise<void> {
  const { code, invoiceId } = error;
  const unusedId: unknown = get(refused.body, 'invoiceId');
  if (code !== 'alreadyConverted' || !unusedId) return;
  for (const { id, body, effects } of queue.items) {
    if (effects[0]?.collection !== 'payments' || get(body, 'invoiceId') !== unusedId) continue;
    await queue.update(id, {
      body: { ...body, invoiceId },
      effects: effects.map((effect) => ({ ...effect, patch: { ...effect.patch, invoiceId } })),
    });
  }
}
