import { ShareDocumentSheet } from '@/components/documents/ShareDocumentSheet';
import { queueAction } from '@/services/recordService';
import { buildCoverMessage } from '@soleboard/core/money/messages';
import type { ReactElement } from 'react';
import type { InvoiceActionName } from './invoiceActions';
import { PaymentSheet } from './PaymentSheet';
import { ReminderSheet } from './ReminderSheet';
import { useInvoiceView } from './useInvoiceView';

interface InvoiceActionSheetProps {
  action: InvoiceActionName;
  invoiceId: string;
  onClose(): void;
}

export function InvoiceActionSheet({ action, invoiceId, onClose }: InvoiceActionSheetProps): ReactElement | null {
  const view = useInvoiceView(invoiceId);
  if (!view) return null;
  if (action === 'pay') return <PaymentSheet view={view} onClose={onClose} />;
  if (action === 'remind') return <ReminderSheet view={view} onClose={onClose} />;

  const markSent = (): Promise<unknown> =>
    queueAction('invoices', invoiceId, {
      action: 'mark-sent',
      label: 'Invoice shared',
      preview: { sentAt: new Date().toISOString() },
    });
  return (
    <ShareDocumentSheet
      address={{ collection: 'invoices', id: invoiceId }}
      initialMessage={view.entry.invoice.number === null ? '' : buildCoverMessage(view.entry, view.parties)}
      onFileShared={markSent}
      onClose={onClose}
    />
  );
}
