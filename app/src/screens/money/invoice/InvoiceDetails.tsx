import { AppText, FactRow, ListRow, RowCard, Section, Stack } from '@/components/common';
import { useRecord } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { space } from '@/theme';
import { getIssueDate, listInvoiceFacts } from '@soleboard/core/money/particulars';
import { formatQuoteReference } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InvoiceView } from './useInvoiceView';

export function InvoiceDetails({ view }: { view: InvoiceView }): ReactElement {
  const navigation = useAppNavigation();
  const { invoice } = view.entry;
  const quote = useRecord('quotes', invoice.quoteId);
  const facts = listInvoiceFacts({ ...invoice, issueDate: getIssueDate(invoice) }, view.parties);
  return (
    <Section title="Details">
      <RowCard>
        <Stack gap="sm" style={styles.row}>
          {facts.map(([label, value]) => (
            <FactRow key={label} label={label} value={value} />
          ))}
        </Stack>
        {invoice.notes.trim() !== '' && <AppText style={styles.row}>{invoice.notes}</AppText>}
        {quote && (
          <ListRow
            title={`From quote ${formatQuoteReference(quote.number)}`}
            onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
          />
        )}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
