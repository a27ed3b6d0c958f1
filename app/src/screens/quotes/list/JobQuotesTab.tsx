import { EmptyState, Section, Table } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { useRecordsWhere } from '@/hooks/useRecords';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import type { ReactElement } from 'react';
import { listQuoteColumns, QuoteCard } from './QuoteListItems';
import { useQuoteRows, type QuoteRow } from './quoteRows';

const getTitle = ({ quote }: QuoteRow): string => quote.lines[0]?.desc ?? 'Nothing priced yet';
const columns = listQuoteColumns('Quote', getTitle);

export function JobQuotesTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const rows = useQuoteRows(useRecordsWhere('quotes', 'jobId', job.id));
  const addAction = { label: 'New quote', onPress: () => navigation.navigate('NewQuote', { jobId: job.id }) };
  const openQuote = ({ quote }: QuoteRow): void => navigation.navigate('Quote', { quoteId: quote.id });

  if (rows.length === 0) {
    const message = 'Price this job from its drawing or your rates, then send it to be accepted.';
    return <EmptyState icon="file-sign" tone="good" title="No quotes yet" message={message} action={addAction} />;
  }
  return (
    <Section title="Quotes" link={addAction}>
      {isWide ? (
        <Table columns={columns} items={rows} getKey={({ quote }) => quote.id} onPress={openQuote} />
      ) : (
        rows.map((row) => (
          <QuoteCard key={row.quote.id} row={row} title={getTitle(row)} onPress={() => openQuote(row)} />
        ))
      )}
    </Section>
  );
}
