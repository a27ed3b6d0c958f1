import { ListRow, RowCard, Section } from '@/components/common';
import { useAppNavigation } from '@/navigation/hooks';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { formatPence } from '@soleboard/core/rules/money';
import { calculateTotals } from '@soleboard/core/rules/totals';
import type { ReactElement } from 'react';

type InvoiceCollection = 'invoices' | 'cancelledInvoices';

export function EarlierVersions({
  collection,
  invoice,
}: {
  collection: InvoiceCollection;
  invoice: RecordOf<InvoiceCollection>;
}): ReactElement | null {
  const navigation = useAppNavigation();
  if (invoice.earlierVersions.length === 0) return null;
  return (
    <Section title="Earlier versions">
      <RowCard>
        {invoice.earlierVersions.map((version, index) => (
          <ListRow
            key={index}
            title={`Version ${index + 1} · ${formatPence(calculateTotals(version).totalPence)}`}
            subtitle={`Replaced ${formatInstant(version.replacedAt)}`}
            icon="history"
            onPress={() => navigation.navigate('Document', { collection, id: invoice.id, version: String(index + 1) })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
