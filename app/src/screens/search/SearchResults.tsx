import { AppText, Columns, EmptyState, ListRow, RowCard, Section, StatusTag } from '@/components/common';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { useAppNavigation } from '@/navigation/hooks';
import { sizes } from '@/theme';
import { formatPence } from '@soleboard/core/rules/money';
import {
  formatInvoiceReference,
  formatJobReference,
  formatQuoteReference,
  joinParts,
} from '@soleboard/core/rules/text';
import { calculateTotals, type PricedDocument } from '@soleboard/core/rules/totals';
import type { ReactElement } from 'react';
import type { JobRow } from '../jobs/useJobRows';
import { MAX_HIT_COUNT, useSearchHits } from './useSearchHits';

function describeSite({ job, clientName }: JobRow): string {
  return joinParts([job.siteAddress, clientName]);
}

function renderTotal(document: PricedDocument): ReactElement {
  return (
    <AppText variant="strong" isNumeric>
      {formatPence(calculateTotals(document).totalPence)}
    </AppText>
  );
}

export function SearchResults({ query }: { query: string }): ReactElement {
  const navigation = useAppNavigation();
  const hits = useSearchHits(query);
  // The rows hold no state, so index keys let a keystroke update them instead of mounting new ones.
  const groups = Object.entries({
    Jobs: hits.jobs.map(({ job, clientName }, index) => (
      <ListRow
        key={index}
        icon="briefcase-outline"
        tone="info"
        title={job.siteAddress}
        subtitle={joinParts([formatJobReference(job.number), clientName, job.postcode])}
        trailing={<StatusTag {...jobStatuses[job.status]} />}
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
      />
    )),
    Quotes: hits.quotes.map(({ record, row }, index) => (
      <ListRow
        key={index}
        icon="file-sign"
        tone="good"
        title={formatQuoteReference(record.number)}
        subtitle={describeSite(row)}
        trailing={renderTotal(record)}
        onPress={() => navigation.navigate('Quote', { quoteId: record.id })}
      />
    )),
    Invoices: hits.invoices.map(({ record, row }, index) => (
      <ListRow
        key={index}
        icon="receipt-text-outline"
        tone="warning"
        title={formatInvoiceReference(record.number)}
        subtitle={describeSite(row)}
        trailing={renderTotal(record)}
        onPress={() => navigation.navigate('Invoice', { invoiceId: record.id })}
      />
    )),
    Tags: hits.scaffolds.map(({ record, row }, index) => (
      <ListRow
        key={index}
        icon="tag-outline"
        tone="hire"
        title={joinParts([record.description, record.tagCode])}
        subtitle={describeSite(row)}
        onPress={() => navigation.navigate('Scaffold', { scaffoldId: record.id })}
      />
    )),
  }).filter(([, rows]) => rows.length > 0);

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="Nothing matches"
        message="Search by client, address, postcode, document number or tag code."
      />
    );
  }
  return (
    <Columns gap="xl" minWidth={sizes.dialog}>
      {groups.map(([title, rows]) => (
        <Section key={title} title={rows.length === MAX_HIT_COUNT ? `${title} · newest ${MAX_HIT_COUNT}` : title}>
          <RowCard>{rows}</RowCard>
        </Section>
      ))}
    </Columns>
  );
}
