import { askToConfirm } from '@/stores/overlayStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatQuoteReference } from '@soleboard/core/rules/text';

/** Resolves with true at once unless changing `quote` would retire a link that the client holds. */
export async function confirmRevision(quote: RecordOf<'quotes'> | undefined): Promise<boolean> {
  if (quote?.status !== 'sent') return true;
  return askToConfirm({
    title: `Revise ${formatQuoteReference(quote.number)}?`,
    message: `The link you sent stops working. Send the client revision ${quote.revision + 1} in its place.`,
    confirmLabel: 'Revise',
  });
}
