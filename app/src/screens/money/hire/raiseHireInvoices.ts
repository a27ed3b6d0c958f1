import { openSection } from '@/navigation/hooks';
import type { AppNavigation } from '@/navigation/types';
import { createId } from '@/services/ids';
import { saveRecord, waitForDelivery } from '@/services/recordService';
import { askToConfirm, showToast } from '@/stores/overlayStore';
import type { QueueItem } from '@/stores/queueStore';
import type { InputOf } from '@soleboard/core/records/registry';
import type { HireDue } from '@soleboard/core/money/newInvoice';
import { formatPence } from '@soleboard/core/rules/money';
import { formatCount } from '@soleboard/core/rules/text';
import { calculateTotals } from '@soleboard/core/rules/totals';
import { sumBy } from 'lodash-es';

/** Resolves with the new ids. Rejects if the server refuses one, as it does when another device invoiced the same weeks. */
async function saveInvoices(invoices: readonly InputOf<'invoices'>[]): Promise<string[]> {
  const ids = invoices.map(() => createId());
  const items: (QueueItem | null)[] = [];
  for (const [index, invoice] of invoices.entries()) items.push(await saveRecord('invoices', ids[index], invoice));
  await Promise.all(items.map(waitForDelivery));
  showToast(`${formatCount(invoices.length, 'invoice')} raised`);
  return ids;
}

export async function invoiceJobHire(navigation: AppNavigation, hire: HireDue): Promise<void> {
  const ids = await saveInvoices(hire.invoices);
  if (ids.length === 1) navigation.navigate('Invoice', { invoiceId: ids[0] });
  else navigation.navigate('Job', { jobId: hire.job.id, tab: 'invoices' });
}

export async function invoiceAllHire(navigation: AppNavigation, hires: readonly HireDue[]): Promise<void> {
  const invoices = hires.flatMap((hire) => hire.invoices);
  const totalPence = sumBy(invoices, (invoice) => calculateTotals(invoice).totalPence);
  const isConfirmed = await askToConfirm({
    title: `Raise ${formatCount(invoices.length, 'invoice')}?`,
    message: `${formatCount(sumBy(hires, 'weekCount'), 'week')} of hire on ${formatCount(hires.length, 'job')}, ${formatPence(totalPence)} in all. Nothing is sent until you send it.`,
    confirmLabel: 'Raise invoices',
  });
  if (!isConfirmed) return;
  await saveInvoices(invoices);
  openSection(navigation, 'Money', { view: 'todo' });
}
