import type { Action } from '@/hooks/useAction';
import { useAppNavigation } from '@/navigation/hooks';
import { convertQuoteToInvoice } from '@/services/quoteConversionService';
import { listMissingParticulars } from '@soleboard/core/money/particulars';
import { useState, type ReactElement } from 'react';
import { invoiceJobHire } from '../hire/raiseHireInvoices';
import { getNextInvoiceAction, invoiceActions, type InvoiceActionName } from '../invoice/invoiceActions';
import { InvoiceActionSheet } from '../invoice/InvoiceActionSheet';
import type { MoneyItem } from './moneyItems';

export interface MoneyActions {
  openItem(item: MoneyItem): void;
  /** Returns the item's next step, or null if nothing is left to do. */
  getAction(item: MoneyItem): { label: string; onPress: Action } | null;
  /** Render it outside the list, because an action can remove its own row. */
  sheet: ReactElement | null;
}

export function useMoneyActions(): MoneyActions {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<{ action: InvoiceActionName; invoiceId: string } | null>(null);
  const openInvoice = (invoiceId: string): void => navigation.navigate('Invoice', { invoiceId });

  const openItem = (item: MoneyItem): void => {
    if (item.kind === 'quote') navigation.navigate('Quote', { quoteId: item.id });
    else if (item.kind === 'hire') navigation.navigate('Job', { jobId: item.id, tab: 'invoices' });
    else openInvoice(item.id);
  };

  const getAction: MoneyActions['getAction'] = (item) => {
    if (item.kind === 'quote') {
      return { label: 'Convert to invoice', onPress: async () => openInvoice(await convertQuoteToInvoice(item.quote)) };
    }
    if (item.kind === 'hire') {
      return { label: 'Invoice hire weeks', onPress: () => invoiceJobHire(navigation, item.hire) };
    }
    if (item.kind === 'cancelled') return null;
    const action = getNextInvoiceAction(item.entry);
    if (!action) return null;
    const { label } = invoiceActions[action];
    const { parties } = item.entry.invoice;
    // The invoice screen names the missing particulars before anything is sent.
    if (action === 'send' && parties && listMissingParticulars(parties).length > 0) {
      return { label, onPress: () => openInvoice(item.id) };
    }
    return { label, onPress: () => setOpenSheet({ action, invoiceId: item.id }) };
  };

  return {
    openItem,
    getAction,
    sheet: openSheet && <InvoiceActionSheet {...openSheet} onClose={() => setOpenSheet(null)} />,
  };
}
