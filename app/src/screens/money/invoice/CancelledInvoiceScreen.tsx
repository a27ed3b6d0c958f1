import { Notice, Section } from '@/components/common';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { PricedLinesCard } from '@/components/pricing/PricedLinesCard';
import { useRecord } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { formatInvoiceReference } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { EarlierVersions } from './EarlierVersions';

export function CancelledInvoiceScreen({ invoiceId }: { invoiceId: string }): ReactElement {
  const navigation = useAppNavigation();
  const invoice = useRecord('cancelledInvoices', invoiceId);
  if (!invoice) return <MissingRecordScreen label="invoice" />;
  const { parties } = invoice.content;
  const openPdf = (): void => navigation.navigate('Document', { collection: 'cancelledInvoices', id: invoiceId });
  return (
    <Screen
      title={`Invoice ${formatInvoiceReference(invoice.number)}`}
      layout="form"
      actions={[{ label: 'View PDF', icon: 'file-pdf-box', onPress: openPdf }]}
    >
      <Notice
        tone="danger"
        icon="cancel"
        title="Cancelled"
        message={`Deleted on ${formatInstant(invoice.createdAt)}. This copy is kept to explain the gap in your invoice numbers.`}
      />
      <Section title={parties.job?.siteAddress ?? 'Charges'} hint={parties.client?.name}>
        <PricedLinesCard document={invoice.content} showsVat={parties.company.vatRegistered} />
      </Section>
      <EarlierVersions collection="cancelledInvoices" invoice={invoice} />
    </Screen>
  );
}
